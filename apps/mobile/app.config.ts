import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.corporatecard';
const IS_PRODUCTION = process.env.EAS_BUILD_PROFILE === 'production';
/** Set after Apple has granted the entitlement. Signing fails with an entitlement that was not granted. */
const HAS_WALLET_ENTITLEMENT = process.env.APPLE_WALLET_PROVISIONING === 'true';

const FOREST_COLOR = '#0E3B2E';
const LIGHT_BACKGROUND_COLOR = '#F5F5F1';
const DARK_BACKGROUND_COLOR = '#0B0F0D';

const USAGE_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Photograph receipts for your card payments.',
    NSPhotoLibraryUsageDescription: 'Choose photos of receipts for your card payments.',
    NSFaceIDUsageDescription: 'Unlock the app and show your card details with Face ID.',
  },
  de: {
    NSCameraUsageDescription: 'Fotografiere Belege für deine Kartenzahlungen.',
    NSPhotoLibraryUsageDescription: 'Wähle Fotos von Belegen für deine Kartenzahlungen aus.',
    NSFaceIDUsageDescription: 'Entsperre die App und zeige deine Kartendaten mit Face ID an.',
  },
};

if (IS_PRODUCTION && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// address in a production build');
}

const config: ExpoConfig = {
  name: 'Corporate Card',
  slug: 'corporate-card',
  // Must equal APP_SCHEME in packages/core/src/deep-links.ts.
  scheme: 'corporatecard',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: USAGE_TEXTS.en }, de: { ios: USAGE_TEXTS.de } },
  extra: { hasAppleWalletEntitlement: HAS_WALLET_ENTITLEMENT },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: USAGE_TEXTS.en,
    entitlements: HAS_WALLET_ENTITLEMENT ? { 'com.apple.developer.payment-pass-provisioning': true } : {},
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: FOREST_COLOR,
    },
    permissions: ['android.permission.CAMERA'],
    // The template and libraries add these. The system's photo and file pickers need none of them.
    // Two others must stay: expo-screen-capture fails to start without DETECT_SCREEN_CAPTURE, and the
    // crop picker needs WRITE_EXTERNAL_STORAGE up to Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        // Stripe's iOS SDK is a Swift package, which needs dynamic frameworks.
        ios: { useFrameworks: 'dynamic' },
        // Stripe finds these classes by name, and its own rules keep only their members.
        android: { extraProguardRules: '-keep class com.google.android.gms.tapandpay.** { *; }' },
      },
    ],
    ['@stripe/stripe-react-native', { enableGooglePay: false }],
    ['expo-localization', { supportedLocales: Object.keys(USAGE_TEXTS) }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: FOREST_COLOR,
        mode: IS_PRODUCTION ? 'production' : 'development',
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    './plugins/exclude-from-backup.js',
    './plugins/exclude-tap-and-pay-from-lint.js',
    [
      './plugins/google-wallet.js',
      {
        repositoryDirectory: process.env.GOOGLE_TAP_AND_PAY_REPOSITORY,
        buttonDirectory: process.env.GOOGLE_WALLET_BUTTON_DIRECTORY,
        locales: Object.keys(USAGE_TEXTS),
      },
    ],
    './plugins/hide-from-recents.js',
  ],
};

export default config;
