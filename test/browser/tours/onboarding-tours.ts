import { createTestCompany } from '../../support/fixtures.ts';
import {
  createUniqueEmail,
  inviteTestEmployee,
  NEW_PASSWORD,
  receiveLink,
} from '../../support/onboarding.ts';
import {
  clickButton,
  fillAdminStep,
  fillCompanyStep,
  fillFields,
  signInUser,
  waitForHeading,
  waitForText,
} from '../../support/web-app.ts';
import { LONG_COMPANY_NAME } from './long-names.ts';
import { inspectLoadStates, inspectSubmitStates } from './request-states.ts';

async function tourRegistration({ server, openPage }, inspectState) {
  const email = createUniqueEmail();
  const page = await openPage('/register');
  await waitForHeading(page, 'Register your company');
  await inspectState(page, 'register');
  await page.getByLabel('Country').selectOption('United States');
  await clickButton(page, 'Continue');
  await waitForText(page, 'Fill in this field.');
  await inspectState(page, 'register-field-errors');
  await page.getByLabel('Country').selectOption('Germany');
  await fillCompanyStep(page);
  await fillAdminStep(page, email, '0151');
  await waitForText(page, 'Check the number.');
  await inspectState(page, 'register-admin-field-error');
  await inspectSubmitStates(page, inspectState, {
    name: 'register-admin',
    path: '/registrations',
    submit: () => fillAdminStep(page, email),
  });
  await clickButton(page, 'Register');
  await waitForHeading(page, 'Check your email');
  await inspectState(page, 'register-sent');

  const link = await receiveLink(server, email);
  await page.goto(link);
  await fillFields(page, { Password: NEW_PASSWORD });
  await inspectState(page, 'confirm-registration');
  await inspectSubmitStates(page, inspectState, {
    name: 'confirm-registration',
    path: '/registrations/confirm',
    submit: () => clickButton(page, 'Finish registration'),
  });
  await clickButton(page, 'Finish registration');
  await page.getByRole('link', { name: 'Sign in' }).click();
  await signInUser(server, page, { email, password: NEW_PASSWORD });
  await waitForHeading(page, 'Your company is under review');
  await inspectState(page, 'under-review');
  await page.goto(link);
  await waitForHeading(page, 'This link is no longer valid');
  await inspectState(page, 'confirm-registration-invalid-link');
}

async function tourInvitation({ server, createPage }, inspectState) {
  const company = await createTestCompany(server, { name: LONG_COMPANY_NAME });
  const { email } = await inviteTestEmployee(company, { firstName: 'Tom', lastName: 'Neumann' });
  const link = await receiveLink(server, email);
  const page = await createPage();
  await inspectLoadStates(page, inspectState, {
    name: 'email-link',
    path: '/invitations/preview',
    open: () => page.goto(link),
  });
  await clickButton(page, 'Create account');
  await waitForText(page, 'Fill in this field.');
  await inspectState(page, 'accept-invitation-field-errors');
  await fillFields(page, { 'Mobile number': '0171 2345678', Password: NEW_PASSWORD });
  await inspectSubmitStates(page, inspectState, {
    name: 'accept-invitation',
    path: '/invitations/accept',
    submit: () => clickButton(page, 'Create account'),
  });
  await clickButton(page, 'Create account');
  await waitForHeading(page, 'Welcome, Tom');
  await inspectState(page, 'accept-invitation-done');
  await page.reload();
  await waitForHeading(page, 'This link is no longer valid');
  await inspectState(page, 'accept-invitation-invalid-link');
}

export const ONBOARDING_TOURS = [tourRegistration, tourInvitation];
