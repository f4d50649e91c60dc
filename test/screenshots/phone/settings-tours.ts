import { createTestCompany } from '../../support/fixtures.ts';
import { signInUser } from '../../support/sign-in.ts';
import { signInWithCode } from './sign-in-steps.ts';

async function openSettings(startApp, user) {
  const phone = await startApp(user);
  await phone.press('settings:title');
  return phone;
}

export async function tourSettings({ server, startApp }) {
  const { holder, admin } = await createTestCompany(server);
  let phone = await openSettings(startApp, holder);
  await phone.captureScreen('Settings');
  await phone.press('settings:language');
  await phone.captureScreen('Prompt', 'language');
  await phone.dismissSheet();
  await phone.press('push:title');
  await phone.captureScreen('NotificationSettings');
  await phone.setOffline(true);
  await phone.press('push:kinds.payments', 'switch');
  await phone.captureScreen('NotificationSettings', 'offline');
  await phone.setOffline(false);
  await phone.page.evaluate('services.push.permission = "denied"');
  await phone.page.evaluate('services.appLifecycle.setState("background")');
  await phone.page.evaluate('services.appLifecycle.setState("active")');
  await phone.captureScreen('NotificationSettings', 'permission denied');
  await phone.goBack();
  await phone.scrollContent();
  await phone.captureScreen('Settings', 'end');
  await phone.press('settings:signOut.action');
  await phone.captureScreen('Prompt', 'sign out');

  await admin.patch('/me', { firstName: 'Maximiliane-Theodora', lastName: 'von Hohenstein-Wittelsbach' });
  phone = await startApp(admin);
  await phone.page.evaluate('services.biometrics.method = null');
  await phone.press('settings:title');
  await phone.captureScreen('Settings', 'long name, no biometrics');
}

export async function tourEditProfile({ server, startApp }) {
  const phone = await openSettings(startApp, (await createTestCompany(server)).holder);
  await phone.press('settings:profile.title');
  await phone.captureScreen('EditProfile');
  await phone.fill('settings:profile.firstName', '');
  await phone.press('general:save');
  await phone.captureScreen('EditProfile', 'field error');
  await phone.close();
  await phone.captureScreen('Prompt', 'discard');
  await phone.press('forms:discard.cancel');
  await phone.fill('settings:profile.firstName', 'Magdalena');
  await phone.fill('settings:profile.phoneNumber', '0151');
  await phone.press('general:save');
  await phone.captureScreen('EditProfile', 'invalid number');
  await phone.fill('settings:profile.phoneNumber', '0151 23456789');
  await phone.captureWithKeyboard('EditProfile');
  await phone.captureSubmitStates('EditProfile', /\/me$/, () => phone.press('general:save'));
  await phone.press('general:save');
  await phone.captureScreen('Settings', 'details saved');
}

export async function tourChangePassword({ server, startApp }) {
  const { holder } = await createTestCompany(server);
  const phone = await openSettings(startApp, holder);
  const submitForm = () => phone.press('settings:password.title');
  await phone.press('settings:password.title');
  await phone.captureScreen('ChangePassword');
  await submitForm();
  await phone.captureScreen('ChangePassword', 'field errors');
  await phone.fill('settings:password.current', 'wrong password');
  await phone.fill('settings:password.new', 'correct horse battery');
  await phone.captureWithKeyboard('ChangePassword');
  await submitForm();
  await phone.captureScreen('ChangePassword', 'wrong password');
  await phone.fill('settings:password.current', holder.password);
  await phone.captureSubmitStates('ChangePassword', /\/me\/password$/, submitForm);
  await submitForm();
  await phone.captureScreen('Settings', 'password changed');
}

export async function tourDevices({ server, devConsole, startApp }) {
  // Fixture sessions have no device name, so each session of this tour comes from a sign-in.
  const { holder } = await devConsole.createCompany();
  await signInUser(server, holder, { deviceName: 'Pixel 9 Pro', platform: 'android' });
  await signInUser(server, holder, { platform: 'web' });
  const phone = await startApp();
  await phone.waitForText('signIn:subtitle');
  await phone.page.evaluate('services.device.name = "iPhone 17"');
  await signInWithCode(phone, devConsole, holder);
  await phone.press('appLock:optIn.skip');
  await phone.waitForText('general:tabs.home');
  await phone.captureLoadStates('Devices', /\/devices$/, async () => {
    await phone.press('settings:title');
    await phone.press('settings:devices.title');
  });
  await phone.captureScreen('Devices');
  await phone.press(/Pixel 9 Pro/);
  await phone.captureScreen('Prompt', 'sign out a device');
  await phone.press('settings:signOut.action');
  await phone.waitForText('settings:devices.signedOut');
  await phone.captureScreen('Devices', 'signed out');
}
