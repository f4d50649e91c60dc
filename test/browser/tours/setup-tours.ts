import { createMockOrganisation } from '@corporate-card/dev/xero/mock-organisation';
import { createAccountingCompany } from '../../support/accounting/accounting-company.ts';
import { authorizeXero } from '../../support/accounting/xero-company.ts';
import { createTestCompany } from '../../support/fixtures.ts';
import { clickButton, fillFields, waitForHeading, waitForText } from '../../support/web-app.ts';
import {
  holdRequests,
  inspectLoadStates,
  inspectOutdatedState,
  inspectSubmitStates,
} from './request-states.ts';

async function tourDatevSetup({ server, createPage }, inspectState) {
  const { admin } = await createTestCompany(server);
  const page = await createPage({ user: admin });
  await inspectLoadStates(page, inspectState, {
    name: 'setup',
    path: '/accounting/settings',
    open: () => page.goto('/accounting-setup'),
  });
  await waitForText(page, 'Not saved yet.');
  await inspectState(page, 'setup');
  await fillFields(page, { 'Consultant number': '12', Restaurants: 'abc' });
  await clickButton(page, 'Save');
  await waitForText(page, 'Enter up to 5 digits.');
  await inspectState(page, 'setup-field-errors');
  await page.getByRole('link', { name: 'Team' }).click();
  await waitForHeading(page, 'Discard your changes?');
  await inspectState(page, 'setup-discard');
  await clickButton(page, 'Keep editing');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await fillFields(page, { 'Consultant number': '29098', 'Client number': '55003', Restaurants: '4654' });
  await inspectSubmitStates(page, inspectState, {
    name: 'setup',
    path: '/accounting/settings',
    submit: () => clickButton(page, 'Save'),
  });
  await clickButton(page, 'Save');
  await waitForText(page, 'All changes are saved.');
  await inspectState(page, 'setup-saved');
  await inspectOutdatedState(page, inspectState, 'setup');
}

async function tourXeroSetup({ server, openPage }, inspectState) {
  const company = await createAccountingCompany(server, { settings: null, currency: 'GBP' });
  const page = await openPage('/accounting-setup/xero?error=access_denied', { user: company.admin });
  await waitForHeading(page, 'Xero isn’t connected');
  await inspectState(page, 'xero-declined');
  await page.getByRole('link', { name: 'Back to setup' }).click();
  await page.getByRole('button', { name: 'Connect Xero' }).waitFor();
  await inspectState(page, 'xero-with-datev-disabled');
  await inspectSubmitStates(page, inspectState, {
    name: 'xero-connect',
    path: '/accounting/xero/authorization',
    submit: () => clickButton(page, 'Connect Xero'),
  });

  const { callback, grant } = await authorizeXero(company);
  grant.organisations.push(createMockOrganisation('Nordlicht Holding Ltd'));
  const handleConnection = await holdRequests(page, '/accounting/xero/connection');
  await page.goto(`/accounting-setup/xero?${new URLSearchParams(callback)}`);
  await waitForText(page, 'Connecting to Xero');
  await inspectState(page, 'xero-connecting');
  handleConnection((route) => route.continue());
  await waitForText(page, 'Which organisation receives the bookings?');
  await inspectState(page, 'xero-organisations');

  await inspectLoadStates(page, inspectState, {
    name: 'xero-accounts',
    path: '/accounting/xero/accounts',
    open: () => clickButton(page, 'Nordlicht Holding Ltd'),
  });
  await page.getByLabel('Bank account in Xero').waitFor();
  await inspectState(page, 'xero-connected');
  await clickButton(page, 'Disconnect');
  await inspectState(page, 'xero-disconnect');

  Object.assign(grant, { accessToken: null, refreshToken: null });
  await page.reload();
  await waitForText(page, 'The connection to Xero has ended.');
  await inspectState(page, 'xero-expired');
}

export const SETUP_TOURS = [tourDatevSetup, tourXeroSetup];
