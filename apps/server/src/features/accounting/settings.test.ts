import {
  createAccountingCompany,
  DATEV_SETTINGS,
  saveSettings,
} from '@corporate-card/test/support/accounting/accounting-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test('fills in the SKR04 accounts and a monthly schedule', async () => {
  const company = await createAccountingCompany(server, { settings: null });

  const settings = await saveSettings(company, {
    exportTarget: 'datev',
    chartOfAccounts: 'SKR04',
    consultantNumber: 29098,
    clientNumber: 1,
  });

  expect(settings).toMatchObject({
    cardAccount: '3610',
    categoryAccounts: { office: '6815' },
    schedule: 'monthly',
    nextExportOn: '2027-02-05',
  });
});

test('extends the default accounts to the account length', async () => {
  const company = await createAccountingCompany(server);

  const settings = await saveSettings(company, { ...DATEV_SETTINGS, accountLength: 6 });

  expect(settings.categoryAccounts.office).toBe('493000');
});

test('accepts a consultant number typed with spaces', async () => {
  const company = await createAccountingCompany(server);

  const settings = await saveSettings(company, { ...DATEV_SETTINGS, consultantNumber: ' 29 098' });

  expect(settings.consultantNumber).toBe(29098);
});

test('accepts its own response unchanged', async () => {
  const company = await createAccountingCompany(server);
  const { body: settings } = await company.admin.get('/accounting/settings');

  expect(await saveSettings(company, settings)).toEqual(settings);
});

test.each([
  { field: 'clientNumber', change: { clientNumber: null } },
  { field: 'cardAccount', change: { cardAccount: 'CARD' } },
])('names $field when DATEV would reject its value', async ({ field, change }) => {
  const { admin } = await createAccountingCompany(server);

  const response = await admin.put('/accounting/settings', { ...DATEV_SETTINGS, ...change });

  expect(response.body).toEqual({ code: 'validation_failed', message: expect.stringContaining(field) });
});

test('does not offer DATEV to a company that pays in pounds', async () => {
  const { admin } = await createAccountingCompany(server, { settings: null, currency: 'GBP' });

  const response = await admin.put('/accounting/settings', DATEV_SETTINGS);

  expect(response.body.code).toBe('datev_requires_eur');
});
