import { createFixtureSession } from '@corporate-card/dev/fixtures';
import { createTestCompany } from '../../support/fixtures.ts';
import { readSignInCode } from '../../support/sign-in.ts';

export async function tourSignIn({ server, startApp }) {
  const { holder } = await createTestCompany(server);
  const phone = await startApp();
  await phone.waitForText('signIn:subtitle');
  await phone.captureScreen('SignIn');
  await phone.press('general:continue');
  await phone.captureScreen('SignIn', 'field errors');
  await phone.fill('signIn:email', holder.email);
  await phone.fill('signIn:password', 'wrong password');
  await phone.captureWithKeyboard('SignIn');
  await phone.press('general:continue');
  await phone.captureScreen('SignIn', 'wrong password');
  await phone.fill('signIn:password', holder.password);
  await phone.press('general:continue');
  await phone.fill('signIn:code.label', '407');
  await phone.captureScreen('Code');
  await phone.fill('signIn:code.label', '000000');
  await phone.captureScreen('Code', 'wrong code');
  await phone.fill('signIn:code.label', readSignInCode(server, holder.email));
  await phone.waitForText('appLock:optIn.message');
  await phone.captureScreen('BiometricOptIn');
  await phone.press('appLock:optIn.enable');
  await phone.waitForText('general:tabs.home');

  await phone.page.evaluate(() => {
    const { appLifecycle, biometrics } = globalThis.services;
    biometrics.nextResults.push('failure');
    appLifecycle.setState('background');
  });
  await phone.captureScreen('AppSwitcher');
  await phone.page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await phone.page.evaluate('services.appLifecycle.setState("active")');
  await phone.captureScreen('AppLock', 'not recognised');
  await phone.press('appLock:usePassword');
  await phone.captureScreen('AppLock', 'password');
}

export async function tourSettings({ server, startApp }) {
  const { holder } = await createTestCompany(server);
  await createFixtureSession(server, holder.id);
  const phone = await startApp(holder);
  await phone.waitUntilIdle();
  await phone.page.evaluate('services.push.permission = "denied"');
  await phone.page.evaluate('services.appLifecycle.setState("background")');
  await phone.page.evaluate('services.appLifecycle.setState("active")');
  await phone.press(/settings|Einstellungen/i);
  await phone.captureScreen('Settings');
  await phone.press('settings:language');
  await phone.captureScreen('Prompt', 'language');
  await phone.dismissSheet();
  await phone.press('settings:profile.title');
  await phone.captureScreen('EditProfile');
  await phone.fill('settings:profile.firstName', '');
  await phone.fill('settings:profile.phoneNumber', '0151');
  await phone.press('general:save');
  await phone.captureScreen('EditProfile', 'field errors');
  await phone.close();
  await phone.captureScreen('Prompt', 'discard');
  await phone.press('forms:discard.confirm');
  await phone.press('push:title');
  await phone.captureScreen('NotificationSettings', 'permission denied');
  await phone.goBack();
  await phone.press('settings:password.title');
  await phone.captureScreen('ChangePassword');
  await phone.close();
  await phone.press('settings:devices.title');
  await phone.captureScreen('Devices');
  await phone.goBack();
  await phone.scrollContent();
  await phone.captureScreen('Settings', 'end');
  await phone.press('settings:signOut.action');
  await phone.captureScreen('Prompt', 'sign out');
}
