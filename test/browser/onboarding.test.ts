import { startDevConsole } from '@corporate-card/dev/console/dev-console';
import { createFixtureSession } from '@corporate-card/dev/fixtures';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createCompletePurchase } from '../support/accounting/accounting-company.ts';
import { readExtf, readZip } from '../support/accounting/export-readers.ts';
import { createTestCard } from '../support/fixtures.ts';
import { createHttpClient } from '../support/http-client.ts';
import { createUniqueEmail, getUserId, NEW_PASSWORD, receiveLink } from '../support/onboarding.ts';
import {
  clickButton,
  downloadFile,
  fillAdminStep,
  fillCompanyStep,
  fillFields,
  signInUser,
  useWebApp,
  waitForHeading,
  waitForText,
} from '../support/web-app.ts';

const { server, openPage } = await useWebApp();

/** Returns an API client for the part that the user does on the phone. */
async function createPhoneClient(email) {
  const id = await getUserId(server, email);
  const { accessToken } = await createFixtureSession(server, id);
  return { id, ...createHttpClient(server.apiUrl, accessToken) };
}

async function registerCompany(page, email) {
  await fillCompanyStep(page);
  await fillAdminStep(page, email);
  await waitForHeading(page, 'Check your email');
  await page.goto(await receiveLink(server, email));
  await fillFields(page, { Password: NEW_PASSWORD });
  await clickButton(page, 'Finish registration');
  await page.getByRole('link', { name: 'Sign in' }).click();
  await signInUser(server, page, { email, password: NEW_PASSWORD });
  await waitForHeading(page, 'Your company is under review');
}

async function approveInDevConsole() {
  const devConsole = await startDevConsole(server, 0);
  onTestFinished(devConsole.close);
  const page = await openPage(devConsole.url);
  await clickButton(page, 'Approve');
  await waitForText(page, 'Approved');
  await page.close();
}

async function inviteAndAccept(page, email) {
  await page.getByRole('link', { name: 'Team' }).click();
  await clickButton(page, 'Invite people');
  await fillFields(page, { 'Email addresses': `Tom Neumann <${email}>` });
  await clickButton(page, 'Send invitation');
  await clickButton(page, 'Done');

  const inviteePage = await openPage(await receiveLink(server, email));
  await fillFields(inviteePage, { 'Mobile number': '0171 / 234 56 78', Password: NEW_PASSWORD });
  await clickButton(inviteePage, 'Create account');
  await waitForHeading(inviteePage, 'Welcome, Tom');
}

async function exportToDatev(page) {
  await page.getByRole('link', { name: 'Accounting', exact: true }).click();
  await fillFields(page, { 'Consultant number': '29 098', 'Client number': '55003' });
  await clickButton(page, 'Save');
  await waitForText(page, 'All changes are saved.');
  await page.getByRole('link', { name: 'Month end' }).click();
  await clickButton(page, 'Export now');
  await clickButton(page, 'Export 1 booking');
  await page.getByRole('progressbar').waitFor();
  await server.runJobs();
}

test('a company goes from registration through approval and an invitation to a DATEV export', async () => {
  const [adminEmail, employeeEmail] = [createUniqueEmail(), createUniqueEmail()];
  const page = await openPage('/register');
  await registerCompany(page, adminEmail);
  await approveInDevConsole();
  await inviteAndAccept(page, employeeEmail);
  const company = {
    server,
    admin: await createPhoneClient(adminEmail),
    holder: await createPhoneClient(employeeEmail),
  };
  const purchase = await createCompletePurchase(
    { ...company, card: await createTestCard(company) },
    { amountMinor: 46_80 },
  );

  await exportToDatev(page);

  const { rows } = readExtf((await downloadFile(page, /^Bookings/)).content);
  const documents = await readZip((await downloadFile(page, /^Receipts/)).content);
  expect(rows).toMatchObject([{ 'Umsatz (ohne Soll/Haben-Kz)': '46,80', 'Belegfeld 1': purchase.id }]);
  expect([...documents.keys()].toSorted()).toEqual(
    expect.arrayContaining(['document.xml', expect.stringMatching(/\.pdf$/)]),
  );
});

describe('registration', () => {
  test('shows a rejected mobile number at its field', async () => {
    const page = await openPage('/register');
    await fillCompanyStep(page);

    await fillAdminStep(page, createUniqueEmail(), '0151');

    await waitForText(page, 'Check the number.');
    expect(await page.getByLabel('Mobile number').getAttribute('aria-invalid')).toBe('true');
  });

  test('asks a US company for its state', async () => {
    const page = await openPage('/register');
    await page.getByLabel('Country').selectOption('United States');
    await fillCompanyStep(page);
    await page.locator('[aria-invalid=true]').waitFor();

    await page.getByLabel('State', { exact: true }).selectOption('Texas');
    await clickButton(page, 'Continue');

    await waitForHeading(page, 'About you');
  });

  test('keeps the entries when going back a step', async () => {
    const page = await openPage('/register');
    await fillCompanyStep(page);

    await clickButton(page, 'Back');

    expect(await page.getByLabel('Company name').inputValue()).toBe('Südwind GmbH');
  });
});
