const { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { CodeGenerator, withAppBuildGradle, withDangerousMod, withPlugins } = require('expo/config-plugins');

// The version that @stripe/stripe-react-native compiles against.
const STRIPE_LIBRARY = 'com.stripe:stripe-android-issuing-push-provisioning:1.3.0';
const SDK_MODULE_PATH = 'com/google/android/gms/play-services-tapandpay';
const PNG_HEADER = { signature: 'PNG', widthOffset: 16, heightOffset: 20 };

// Only JavaScript names the buttons, so resource shrinking would remove them.
const KEEP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/google_wallet_button_*" />
`;

function findSdkVersion(repositoryDirectory) {
  const moduleDirectory = path.join(repositoryDirectory, SDK_MODULE_PATH);
  const names = existsSync(moduleDirectory) ? readdirSync(moduleDirectory) : [];
  const versions = names.filter((name) => /^\d+(\.\d+)+$/.test(name));
  if (versions.length === 0) {
    throw new Error(
      `GOOGLE_TAP_AND_PAY_REPOSITORY must contain ${SDK_MODULE_PATH}/<version>, received ${repositoryDirectory}`,
    );
  }
  return versions.sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))[0];
}

function readButton(buttonDirectory, locale) {
  const filePath = path.join(buttonDirectory, `${locale}.png`);
  const image = existsSync(filePath) ? readFileSync(filePath) : null;
  if (image?.toString('ascii', 1, 4) !== PNG_HEADER.signature) {
    throw new Error(
      `GOOGLE_WALLET_BUTTON_DIRECTORY must contain the PNG image ${locale}.png, received ${buttonDirectory}`,
    );
  }
  const aspectRatio =
    image.readUInt32BE(PNG_HEADER.widthOffset) / image.readUInt32BE(PNG_HEADER.heightOffset);
  return { locale, filePath, resourceName: `google_wallet_button_${locale}`, aspectRatio };
}

function withDependencies(config, repositoryDirectory) {
  const repositoryUrl = pathToFileURL(repositoryDirectory).href.replaceAll("'", '%27');
  const gradleStatements = `repositories {
    maven { url = uri('${repositoryUrl}') }
}
dependencies {
    implementation('${STRIPE_LIBRARY}')
    implementation('com.google.android.gms:play-services-tapandpay:${findSdkVersion(repositoryDirectory)}')
}`;
  return withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: gradleStatements,
      tag: 'google-wallet',
      anchor: /^android \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

function withButtons(config, buttons) {
  function writeResources(modConfig) {
    const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
    for (const name of ['drawable-nodpi', 'raw']) {
      mkdirSync(path.join(resourceDirectory, name), { recursive: true });
    }
    for (const { filePath, resourceName } of buttons) {
      copyFileSync(filePath, path.join(resourceDirectory, 'drawable-nodpi', `${resourceName}.png`));
    }
    writeFileSync(path.join(resourceDirectory, 'raw/google_wallet_keep.xml'), KEEP_RULES);
    return modConfig;
  }

  // Read by src/native/wallet.tsx. Stripe's view crops an image whose aspect ratio differs from its own.
  const googleWalletButtons = Object.fromEntries(
    buttons.map(({ locale, resourceName, aspectRatio }) => [locale, { resourceName, aspectRatio }]),
  );
  config.extra = { ...config.extra, googleWalletButtons };
  return withDangerousMod(config, ['android', writeResources]);
}

/** Adds Google's private TapAndPay SDK, Stripe's wrapper of it and Google's button images to the Android app. */
module.exports = function withGoogleWallet(config, { repositoryDirectory, buttonDirectory, locales }) {
  if (!repositoryDirectory && !buttonDirectory) return config;
  if (!repositoryDirectory || !buttonDirectory) {
    throw new Error('GOOGLE_TAP_AND_PAY_REPOSITORY and GOOGLE_WALLET_BUTTON_DIRECTORY must be set together');
  }
  const resolvePath = (directory) => path.resolve(__dirname, '..', directory);
  return withPlugins(config, [
    [withDependencies, resolvePath(repositoryDirectory)],
    [withButtons, locales.map((locale) => readButton(resolvePath(buttonDirectory), locale))],
  ]);
};
