import {
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  DATEV_SETTINGS,
  listMonthItems,
  runExport,
  saveSettings,
  updateCoding,
} from '@corporate-card/test/support/accounting/accounting-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test("uses the account of the merchant's category", async () => {
  const company = await createAccountingCompany(server, {
    settings: { ...DATEV_SETTINGS, categoryAccounts: { hotels: '4676' } },
  });
  await createPurchaseWithoutReceipt(company, { mcc: '7011' });

  expect(await listMonthItems(company)).toMatchObject([{ account: '4676', isDefaultAccount: true }]);
});

test('rejects VAT lines that do not add up to the amount', async () => {
  const company = await createAccountingCompany(server);
  const purchase = await createPurchaseWithoutReceipt(company, { amountMinor: 130_81 });
  const vatLines = [
    { rateBasisPoints: 7_00, grossMinor: 107_00 },
    { rateBasisPoints: 19_00, grossMinor: 23_80 },
  ];

  const response = await updateCoding(company, purchase, { vatLines });

  expect(response.body.code).toBe('vat_sum_mismatch');
});

test('rejects an account that is too long for DATEV', async () => {
  const company = await createAccountingCompany(server);
  const purchase = await createPurchaseWithoutReceipt(company);

  const response = await updateCoding(company, purchase, { account: '493000' });

  expect(response.body.code).toBe('account_invalid');
});

test('keeps showing the exported account after the mapping changes', async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company, { mcc: '5943' });
  await runExport(company);

  await saveSettings(company, { ...DATEV_SETTINGS, chartOfAccounts: 'SKR04' });

  expect(await listMonthItems(company)).toMatchObject([{ account: '4930' }]);
});

test('accepts unchanged values after the export', async () => {
  const company = await createAccountingCompany(server);
  const purchase = await createCompletePurchase(company);
  await updateCoding(company, purchase, { costCentre: 'Sales' });
  await runExport(company);

  expect(await updateCoding(company, purchase, { costCentre: 'Sales' })).toMatchObject({ status: 200 });
});

test('rejects a change after the export', async () => {
  const company = await createAccountingCompany(server);
  const purchase = await createCompletePurchase(company);
  await runExport(company);

  const response = await updateCoding(company, purchase, { costCentre: 'Sales' });

  expect(response.body.code).toBe('transaction_exported');
});
