import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { copyAppConfiguration, runExpoCommand } from './expo-cli.ts';

const USAGE_KEYS = ['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'];

let projectDirectory;

beforeAll(async () => {
  projectDirectory = await copyAppConfiguration();
  await runExpoCommand(['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

function readProjectFile(relativePath) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

describe('iOS', () => {
  test('Info.plist has usage texts for the camera, Face ID and photos only', async () => {
    const infoPlist = await readProjectFile('ios/CorporateCard/Info.plist');

    // expo-dev-launcher adds the local network key, and a build phase removes it from release builds.
    const usageKeys = listMatches(infoPlist, /<key>(?!NSLocalNetwork)(\w+UsageDescription)<\/key>/g);
    expect(usageKeys).toEqual(USAGE_KEYS);
  });

  test.each([
    { locale: 'en', expectedText: 'Photograph receipts' },
    { locale: 'de', expectedText: 'Fotografiere Belege' },
  ])('each usage text exists in $locale', async ({ locale, expectedText }) => {
    const strings = await readProjectFile(`ios/CorporateCard/Supporting/${locale}.lproj/InfoPlist.strings`);

    expect(listMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual(USAGE_KEYS);
    expect(strings).toContain(expectedText);
  });

  test('Info.plist forbids unencrypted connections', async () => {
    const infoPlist = await readProjectFile('ios/CorporateCard/Info.plist');

    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('the only entitlement is push', async () => {
    const entitlements = await readProjectFile('ios/CorporateCard/CorporateCard.entitlements');

    expect(listMatches(entitlements, /<key>(.+)<\/key>/g)).toEqual(['aps-environment']);
  });

  test('the app excludes its document directory from backups at launch', async () => {
    const appDelegate = await readProjectFile('ios/CorporateCard/AppDelegate.swift');

    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });
});

describe('Android', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('the manifest requests only the permissions that the app uses', async () => {
    const permissions = listMatches(
      await readManifest(),
      /android\.permission\.(\w+)"(?! tools:node="remove")/g,
    );

    expect(permissions).toEqual([
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("the manifest removes the libraries' unused permissions", async () => {
    const permissions = listMatches(await readManifest(), /android\.permission\.(\w+)" tools:node="remove"/g);

    expect(permissions).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('the activity disables its screenshot in the app switcher', async () => {
    const activity = await readProjectFile(
      'android/app/src/main/java/com/example/corporatecard/MainActivity.kt',
    );

    expect(activity).toMatch(/super\.onCreate\(null\)\n.*\n.*setRecentsScreenshotEnabled\(false\)/);
  });

  test("the build does not require Google's private wallet SDK", async () => {
    expect(await readProjectFile('android/app/build.gradle')).not.toContain('tapandpay');
    expect(await readProjectFile('android/build.gradle')).toMatch(/exclude .*'play-services-tapandpay'/);
  });

  test('the manifest forbids backups', async () => {
    expect(await readManifest()).toContain('android:allowBackup="false"');
  });

  test('a device transfer copies no app data', async () => {
    const rules = await readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(await readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(rules).toMatch(/<device-transfer>\s*<exclude domain="root" path="\." \/>/);
  });
});
