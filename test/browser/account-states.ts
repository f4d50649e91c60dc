import { createTestCompany } from '../support/fixtures.ts';
import { createUniqueEmail, inviteTestEmployee, NEW_PASSWORD, receiveLink } from '../support/onboarding.ts';
import {
  clickButton,
  fillAdminStep,
  fillCompanyStep,
  fillFields,
  signInUser,
  submitPassword,
  waitForHeading,
  waitForText,
} from '../support/web-app.ts';

// Each tour walks through related states of the app, and calls `inspectState(page, name)` in each of them.

async function tourRegistration({ server, openPage }, inspectState) {
  const email = createUniqueEmail();
  const page = await openPage('/register');
  await clickButton(page, 'Continue');
  await inspectState(page, 'register-field-errors');
  await fillCompanyStep(page);
  await fillAdminStep(page, email, '0151');
  await waitForText(page, 'Check the number.');
  await inspectState(page, 'register-admin');
  await fillAdminStep(page, email);
  await waitForHeading(page, 'Check your email');
  await inspectState(page, 'register-sent');

  await page.goto(await receiveLink(server, email));
  await fillFields(page, { Password: NEW_PASSWORD });
  await inspectState(page, 'confirm-registration');
  await clickButton(page, 'Finish registration');
  await waitForHeading(page, 'Your company is under review');
  await inspectState(page, 'under-review');
  await page.reload();
  await waitForHeading(page, 'This link is no longer valid');
  await inspectState(page, 'invalid-link');
}

async function tourSignIn({ server, openPage }, inspectState) {
  const { holder } = await createTestCompany(server);
  const page = await openPage('/sign-in');
  await waitForHeading(page, 'Sign in');
  await inspectState(page, 'sign-in');
  await submitPassword(page, { ...holder, password: 'wrong' });
  await waitForText(page, 'That password isn’t right.');
  await inspectState(page, 'sign-in-error');
  await submitPassword(page, holder);
  await fillFields(page, { 'Six-digit code': '407' });
  await inspectState(page, 'sign-in-code');
  await clickButton(page, 'Back');
  await signInUser(server, page, holder);
  await waitForHeading(page, 'Your cards are on your phone');
  await inspectState(page, 'cardholder');
}

async function tourPasswordReset({ server, openPage }, inspectState) {
  const { holder } = await createTestCompany(server);
  const page = await openPage('/reset-password');
  await fillFields(page, { Email: holder.email });
  await inspectState(page, 'reset-password');
  await clickButton(page, 'Send link');
  await waitForHeading(page, 'Check your email');
  await inspectState(page, 'reset-password-sent');
  await page.goto(await receiveLink(server, holder.email));
  await fillFields(page, { 'New password': 'short' });
  await clickButton(page, 'Save password');
  await inspectState(page, 'new-password-error');
  await fillFields(page, { 'New password': NEW_PASSWORD });
  await clickButton(page, 'Save password');
  await waitForHeading(page, 'Password changed');
  await inspectState(page, 'new-password-done');
}

async function tourInvitation({ server, openPage }, inspectState) {
  const { email } = await inviteTestEmployee(await createTestCompany(server), {
    firstName: 'Tom',
    lastName: 'Neumann',
  });
  const page = await openPage(await receiveLink(server, email));
  await fillFields(page, { 'Mobile number': '0171 2345678', Password: NEW_PASSWORD });
  await inspectState(page, 'accept-invitation');
  await clickButton(page, 'Create account');
  await waitForHeading(page, 'Welcome, Tom');
  await inspectState(page, 'accept-invitation-done');
}

async function tourTeam({ server, openPage }, inspectState) {
  const company = await createTestCompany(server, { cardholderCount: 3 });
  const [, leaver] = company.cardholders;
  await company.admin.patch(`/employees/${leaver.id}`, { status: 'disabled' });
  const page = await openPage('/team', { user: company.admin });
  await clickButton(page, 'Invite people');
  await fillFields(page, {
    'Email addresses': `Tom Neumann <tom@suedwind.example>\nida@suedwind.example; ${company.holder.email}`,
  });
  await inspectState(page, 'team-invite');
  await clickButton(page, 'Send 3 invitations');
  await waitForHeading(page, '2 invitations sent');
  await inspectState(page, 'team-invite-results');
  await clickButton(page, 'Done');
  await inspectState(page, 'team');
  await clickButton(page.getByRole('row', { name: 'Tom Neumann' }), 'Revoke');
  await inspectState(page, 'team-revoke');
}

async function tourFailures({ server, createPage }, inspectState) {
  const { admin } = await createTestCompany(server);
  const page = await createPage({ user: admin });
  await page.goto('/no-such-page');
  await waitForHeading(page, 'This page doesn’t exist');
  await inspectState(page, 'not-found');

  await page.route('**/employees*', (route) => route.fulfill({ json: { items: [{}], nextCursor: null } }));
  await page.goto('/team');
  await waitForHeading(page, 'Something went wrong');
  await inspectState(page, 'recovery');

  await page.route('**/auth/web/refresh', (route) => route.abort());
  await page.reload();
  await waitForText(page, 'Can’t reach the server.');
  await inspectState(page, 'server-unreachable');
}

export const ACCOUNT_TOURS = [
  tourRegistration,
  tourSignIn,
  tourPasswordReset,
  tourInvitation,
  tourTeam,
  tourFailures,
];
