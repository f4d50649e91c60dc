import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { copyAppConfiguration, runExpoCommand } from './expo-cli.ts';

const WALLET_SETTINGS = {
  APPLE_WALLET_PROVISIONING: 'true',
  GOOGLE_TAP_AND_PAY_REPOSITORY: 'private sdk',
  GOOGLE_WALLET_BUTTON_DIRECTORY: 'buttons',
};
const SDK_MODULE_PATH = 'private sdk/com/google/android/gms/play-services-tapandpay';

let projectDirectory;

const resolveProjectPath = (relativePath) => path.join(projectDirectory, relativePath);
const readProjectFile = (relativePath) => readFile(resolveProjectPath(relativePath), 'utf8');

function writeButtonImage(relativePath, width, height) {
  const image = sharp({ create: { width, height, channels: 3, background: 'black' } });
  return image.toFile(resolveProjectPath(relativePath));
}

async function readAppConfig(settings) {
  return JSON.parse(
    await runExpoCommand(['config', '--type', 'public', '--json'], projectDirectory, settings),
  );
}

// Empty version directories represent Google's SDK: no test compiles the project.
beforeAll(async () => {
  projectDirectory = await copyAppConfiguration();
  for (const directory of [`${SDK_MODULE_PATH}/18.8.0`, `${SDK_MODULE_PATH}/18.10.0`, 'buttons']) {
    await mkdir(resolveProjectPath(directory), { recursive: true });
  }
  await writeButtonImage('buttons/en.png', 500, 100);
  await writeButtonImage('buttons/de.png', 600, 100);
  await runExpoCommand(['prebuild', '--no-install'], projectDirectory, WALLET_SETTINGS);
});

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('a build with the wallet settings', () => {
  test("has Apple's entitlement", async () => {
    const entitlements = await readProjectFile('ios/CorporateCard/CorporateCard.entitlements');

    expect(entitlements).toMatch(/payment-pass-provisioning<\/key>\s*<true\/>/);
  });

  test("depends on the newest SDK in Google's repository", async () => {
    const buildFile = await readProjectFile('android/app/build.gradle');

    expect(buildFile).toMatch(/maven \{ url = uri\('file:\/\/\/.+\/private%20sdk'\) \}/);
    expect(buildFile).toContain("implementation('com.google.android.gms:play-services-tapandpay:18.10.0')");
  });

  test("depends on the library version that Stripe's SDK compiles against", async () => {
    const stripeBuildFile = await readProjectFile(
      'node_modules/@stripe/stripe-react-native/android/build.gradle',
    );
    const [library] = stripeBuildFile.match(/com\.stripe:stripe-android-issuing-push-provisioning:[\d.]+/);

    expect(await readProjectFile('android/app/build.gradle')).toContain(`implementation('${library}')`);
  });

  test("keeps the SDK's class names when it is minified", async () => {
    const rules = await readProjectFile('android/app/proguard-rules.pro');

    expect(rules).toContain('-keep class com.google.android.gms.tapandpay.**');
  });

  test.each(['en', 'de'])('has the %s button as a drawable', async (locale) => {
    const drawablePath = `android/app/src/main/res/drawable-nodpi/google_wallet_button_${locale}.png`;

    expect(await readProjectFile(drawablePath)).toBe(await readProjectFile(`buttons/${locale}.png`));
  });

  test('passes the entitlement and the buttons to the wallet service', async () => {
    const { extra } = await readAppConfig(WALLET_SETTINGS);

    expect(extra).toEqual({
      hasAppleWalletEntitlement: true,
      googleWalletButtons: {
        en: { resourceName: 'google_wallet_button_en', aspectRatio: 5 },
        de: { resourceName: 'google_wallet_button_de', aspectRatio: 6 },
      },
    });
  });
});

test.each([
  {
    name: 'a repository without the SDK',
    settings: { GOOGLE_TAP_AND_PAY_REPOSITORY: 'private sdk/com' },
    expectedError: /REPOSITORY must contain com\/google.+, received .+private sdk\/com/,
  },
  {
    name: 'a directory without the buttons',
    settings: { GOOGLE_WALLET_BUTTON_DIRECTORY: 'assets' },
    expectedError: /DIRECTORY must contain the PNG image en\.png, received .+assets/,
  },
  {
    name: 'the SDK without the buttons',
    settings: { GOOGLE_WALLET_BUTTON_DIRECTORY: '' },
    expectedError: /must be set together/,
  },
])('rejects $name', async ({ settings, expectedError }) => {
  await expect(readAppConfig({ ...WALLET_SETTINGS, ...settings })).rejects.toThrow(expectedError);
});
