import { createTestCompany } from '../../support/fixtures.ts';
import { NEW_PASSWORD, receiveLink } from '../../support/onboarding.ts';
import { readSignInCode } from '../../support/sign-in.ts';
import {
  clickButton,
  fillFields,
  submitPassword,
  waitForHeading,
  waitForText,
} from '../../support/web-app.ts';
import { inspectSubmitStates } from './request-states.ts';

async function tourSignIn({ server, openPage }, inspectState) {
  const { holder } = await createTestCompany(server);
  const page = await openPage('/sign-in');
  const enterCode = (code) => fillFields(page, { 'Six-digit code': code });
  await waitForHeading(page, 'Sign in');
  await inspectState(page, 'sign-in');
  await submitPassword(page, { email: 'lena@', password: '' });
  await waitForText(page, 'Fill in this field.');
  await inspectState(page, 'sign-in-field-errors');
  await submitPassword(page, { ...holder, password: 'wrong' });
  await waitForText(page, 'That password isn’t right.');
  await inspectState(page, 'sign-in-wrong-password');
  await inspectSubmitStates(page, inspectState, {
    name: 'sign-in',
    path: '/auth/login',
    submit: () => submitPassword(page, holder),
  });

  await submitPassword(page, holder);
  await enterCode('407');
  await inspectState(page, 'code');
  await inspectSubmitStates(page, inspectState, {
    name: 'code',
    path: '/auth/web/verify',
    submit: () => enterCode('407193'),
  });
  await enterCode('');
  await enterCode(readSignInCode(server, holder.email) === '000000' ? '111111' : '000000');
  await waitForText(page, 'That code isn’t right.');
  await inspectState(page, 'code-wrong');
  await clickButton(page, 'Send a new code');
  await waitForText(page, 'A new code is on its way.');
  await inspectState(page, 'code-resent');
  await enterCode(readSignInCode(server, holder.email));
  await waitForHeading(page, 'Your cards are on your phone');
  await inspectState(page, 'cardholder-without-permission');
}

async function tourPasswordReset({ server, openPage }, inspectState) {
  const { holder } = await createTestCompany(server);
  const page = await openPage('/reset-password');
  await fillFields(page, { Email: 'lena@' });
  await clickButton(page, 'Send link');
  await waitForText(page, 'Enter an address such as');
  await inspectState(page, 'reset-password-field-error');
  await fillFields(page, { Email: holder.email });
  await inspectSubmitStates(page, inspectState, {
    name: 'reset-password',
    path: '/password-resets',
    submit: () => clickButton(page, 'Send link'),
  });
  await clickButton(page, 'Send link');
  await waitForHeading(page, 'Check your email');
  await inspectState(page, 'reset-password-sent');

  await page.goto(await receiveLink(server, holder.email));
  await fillFields(page, { 'New password': 'short' });
  await clickButton(page, 'Save password');
  await waitForText(page, 'Use at least');
  await inspectState(page, 'new-password-field-error');
  await fillFields(page, { 'New password': NEW_PASSWORD });
  await inspectSubmitStates(page, inspectState, {
    name: 'new-password',
    path: '/password-resets/confirm',
    submit: () => clickButton(page, 'Save password'),
  });
  await clickButton(page, 'Save password');
  await waitForHeading(page, 'Password changed');
  await inspectState(page, 'new-password-done');
  await page.reload();
  await waitForHeading(page, 'This link is no longer valid');
  await inspectState(page, 'new-password-invalid-link');
}

export const SIGN_IN_TOURS = [tourSignIn, tourPasswordReset];
