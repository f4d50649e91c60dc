import { createMockOrganisation } from '@corporate-card/dev/xero/mock-organisation';
import { describe, expect, test } from 'vitest';
import { createAccountingCompany } from '../support/accounting/accounting-company.ts';
import { authorizeXero, createXeroCompany } from '../support/accounting/xero-company.ts';
import { clickButton, fillFields, useWebApp, waitForHeading, waitForText } from '../support/web-app.ts';

const { server, openPage } = await useWebApp();

async function openSetupWithTwoOrganisations() {
  const company = await createAccountingCompany(server, { settings: null });
  const { callback, grant } = await authorizeXero(company);
  grant.organisations.push(createMockOrganisation('Another client'));
  return openPage(`/accounting-setup/xero?${new URLSearchParams(callback)}`, { user: company.admin });
}

async function disconnectXero(page) {
  await clickButton(page, 'Disconnect');
  await clickButton(page.getByRole('dialog', { name: 'Disconnect Xero?' }), 'Disconnect');
  await page.getByRole('button', { name: 'Connect Xero' }).waitFor();
}

async function getSettings({ admin }) {
  return (await admin.get('/accounting/settings')).body;
}

async function saveSetup(page) {
  await clickButton(page, 'Save');
  await waitForText(page, 'All changes are saved.');
}

describe('DATEV', () => {
  test('choosing SKR04 fills in its accounts, which the admin can change', async () => {
    const company = await createAccountingCompany(server);
    const page = await openPage('/accounting-setup', { user: company.admin });
    await page.getByLabel('Chart of accounts').selectOption('SKR04');
    await fillFields(page, { Software: '6838' });

    await saveSetup(page);

    expect(await getSettings(company)).toMatchObject({
      chartOfAccounts: 'SKR04',
      categoryAccounts: { office: '6815', software: '6838' },
    });
  });

  test('asks before leaving with unsaved changes', async () => {
    const company = await createAccountingCompany(server);
    const page = await openPage('/accounting-setup', { user: company.admin });
    await fillFields(page, { Software: '4965' });

    await page.getByRole('link', { name: 'Team' }).click();

    await waitForHeading(page, 'Discard your changes?');
  });

  test('does not offer DATEV to a company that pays in pounds', async () => {
    const company = await createAccountingCompany(server, { currency: 'GBP', settings: null });

    const page = await openPage('/accounting-setup', { user: company.admin });

    expect(await page.getByRole('radio', { name: /^DATEV/ }).isDisabled()).toBe(true);
  });
});

describe('Xero', () => {
  test('connects Xero and saves its bank account', async () => {
    const company = await createAccountingCompany(server, { settings: null });
    const page = await openPage('/accounting-setup', { user: company.admin });
    await page.getByRole('radio', { name: /^Xero/ }).check();
    await clickButton(page, 'Connect Xero');
    await page.getByLabel('Bank account in Xero').selectOption('Corporate Card EUR');

    await saveSetup(page);

    expect(await getSettings(company)).toMatchObject({
      exportTarget: 'xero',
      schedule: 'daily',
      xeroBankAccountId: expect.any(String),
    });
  });

  test('lets the admin choose among several organisations', async () => {
    const page = await openSetupWithTwoOrganisations();

    await clickButton(page, 'Another client');

    await waitForText(page, 'Connected to Another client');
    await page.getByLabel('Bank account in Xero').waitFor();
  });

  test('offers to start over when none of the organisations is the right one', async () => {
    const page = await openSetupWithTwoOrganisations();
    await waitForText(page, 'If yours isn’t listed');

    await disconnectXero(page);

    expect(await page.getByRole('button', { name: 'Another client' }).count()).toBe(0);
  });

  test('connects again after Xero has ended the connection', async () => {
    const { admin, grant } = await createXeroCompany(server);
    Object.assign(grant, { accessToken: null, refreshToken: null });
    const page = await openPage('/accounting-setup', { user: admin });
    await waitForText(page, 'The connection to Xero has ended.');

    await clickButton(page, 'Connect Xero');

    await waitForText(page, 'Connected to Demo Company');
  });

  test('asks for another bank account when the organisation lacks the saved one', async () => {
    const { admin, organisation } = await createXeroCompany(server);
    organisation.accounts[0].AccountID = crypto.randomUUID();

    const page = await openPage('/accounting-setup', { user: admin });

    await waitForText(page, 'The saved bank account isn’t in this organisation.');
  });

  test('disconnects after a confirmation', async () => {
    const { admin, grant } = await createXeroCompany(server);
    const page = await openPage('/accounting-setup', { user: admin });

    await disconnectXero(page);

    expect(grant.organisations).toEqual([]);
  });
});
