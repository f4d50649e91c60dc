import { createTestCompany } from '../../support/fixtures.ts';
import { signInWithCode, submitCredentials } from './sign-in-steps.ts';

const MINUTE_MS = 60_000;

async function advanceClock(phone, durationMs) {
  await phone.page.clock.setSystemTime((await phone.page.evaluate('Date.now()')) + durationMs);
}

export async function tourSignIn({ server, startApp }) {
  const { holder, admin } = await createTestCompany(server);
  let phone = await startApp();
  await phone.waitForText('signIn:subtitle');
  await phone.captureScreen('SignIn');
  await phone.press('general:continue');
  await phone.captureScreen('SignIn', 'field errors');
  await submitCredentials(phone, { ...holder, email: `unknown.${holder.email}` });
  await phone.captureScreen('SignIn', 'unknown email');
  await submitCredentials(phone, { ...holder, password: 'wrong password' });
  await phone.captureScreen('SignIn', 'wrong password');
  await phone.fill('signIn:password', holder.password);
  await phone.captureWithKeyboard('SignIn');
  await phone.setOffline(true);
  await phone.press('general:continue');
  await phone.waitForText('signIn:unreachable');
  await phone.captureScreen('SignIn', 'offline');
  await phone.setOffline(false);
  await phone.stallRequests(/\/auth\/login$/);
  await phone.press('general:continue');
  await phone.captureScreen('SignIn', 'submitting');

  phone = await startApp(holder);
  await phone.waitUntilIdle();
  await admin.patch(`/employees/${holder.id}`, { status: 'disabled' });
  await phone.waitForText('signIn:sessionExpired');
  await phone.captureScreen('SignIn', 'session ended');
  await submitCredentials(phone, holder);
  await phone.captureScreen('SignIn', 'account disabled');
}

export async function tourSignInCode({ server, devConsole, startApp }) {
  const { holder } = await createTestCompany(server);
  const phone = await startApp();
  await submitCredentials(phone, holder);
  await phone.fill('signIn:code.label', '407');
  await phone.captureScreen('Code');
  await phone.captureWithKeyboard('Code');
  await phone.fill('signIn:code.label', '000000');
  await phone.captureScreen('Code', 'wrong code');
  await advanceClock(phone, MINUTE_MS);
  await phone.press('signIn:code.resend');
  await phone.captureScreen('Code', 'sent again');
  const code = await devConsole.readSignInCode(holder);
  await phone.setOffline(true);
  await phone.fill('signIn:code.label', code);
  await phone.waitForText('signIn:unreachable');
  await phone.captureScreen('Code', 'offline');
  await phone.setOffline(false);
  await phone.stallRequests(/\/auth\/verify$/);
  await phone.press('signIn:code.recheck');
  await phone.captureScreen('Code', 'submitting');
}

export async function tourPasswordReset({ server, startApp }) {
  const { holder } = await createTestCompany(server);
  const phone = await startApp();
  await phone.press('signIn:forgotPassword');
  await phone.press('signIn:reset.submit');
  await phone.captureScreen('ResetPassword', 'field error');
  await phone.fill('signIn:email', holder.email);
  await phone.captureWithKeyboard('ResetPassword');
  await phone.captureSubmitStates('ResetPassword', /\/password-resets$/, () =>
    phone.press('signIn:reset.submit'),
  );
  await phone.press('signIn:reset.submit');
  await phone.captureScreen('ResetPassword', 'sent');
}

export async function tourAppLock({ server, devConsole, startApp }) {
  const { holder } = await createTestCompany(server);
  const phone = await startApp();
  const addPromptResult = (result) =>
    phone.page.evaluate(`services.biometrics.nextResults.push('${result}')`);
  await signInWithCode(phone, devConsole, holder);
  await phone.waitForText('appLock:optIn.message');
  await phone.captureScreen('BiometricOptIn');
  await addPromptResult('failure');
  await phone.press('appLock:optIn.enable');
  await phone.captureScreen('BiometricOptIn', 'not recognised');
  await phone.press('appLock:optIn.enable');
  await phone.waitForText('general:tabs.home');

  await phone.page.evaluate('services.appLifecycle.setState("background")');
  await phone.captureScreen('AppSwitcher');
  await advanceClock(phone, 10 * MINUTE_MS);
  await addPromptResult('cancelled');
  await phone.page.evaluate('services.appLifecycle.setState("active")');
  await phone.captureScreen('AppLock');
  await addPromptResult('failure');
  await phone.press('appLock:lock.unlock');
  await phone.captureScreen('AppLock', 'not recognised');
  await phone.press('appLock:usePassword');
  await phone.captureWithKeyboard('AppLock');
  await phone.fill('signIn:password', 'wrong password');
  await phone.press('appLock:lock.unlock');
  await phone.captureScreen('AppLock', 'wrong password');
  await phone.press('signIn:forgotPassword');
  await phone.captureScreen('AppLock', 'reset link sent');
  await phone.setOffline(true);
  await phone.press('appLock:lock.unlock');
  await phone.captureScreen('AppLock', 'offline');
  await phone.setOffline(false);
  await phone.stallRequests(/\/password\/verify$/);
  await phone.press('appLock:lock.unlock');
  await phone.captureScreen('AppLock', 'submitting');
}
