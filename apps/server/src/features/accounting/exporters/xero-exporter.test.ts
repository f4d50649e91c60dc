import {
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  listMonthItems,
  runExport,
  updateCoding,
} from '@corporate-card/test/support/accounting/accounting-company';
import { createXeroCompany } from '@corporate-card/test/support/accounting/xero-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

async function createCompanyWithPurchase(payment = {}) {
  const company = await createXeroCompany(server);
  return { ...company, purchase: await createCompletePurchase(company, payment) };
}

test('books a purchase as spent money with its receipt', async () => {
  const company = await createCompanyWithPurchase({
    amountMinor: 26_87,
    merchantName: 'Papeterie Lang',
    mcc: '5943',
  });

  await runExport(company);

  expect(company.organisation.bankTransactions).toMatchObject([
    {
      Type: 'SPEND',
      Date: '2027-01-14',
      Reference: company.purchase.id,
      Contact: { Name: 'Papeterie Lang' },
      LineAmountTypes: 'NoTax',
      LineItems: [{ UnitAmount: 26.87, AccountCode: '461' }],
      HasAttachments: true,
    },
  ]);
});

test('books a refund as received money', async () => {
  const company = await createXeroCompany(server);
  await server.issuer.simulateRefund(company.card, { amountMinor: 30_00 });

  await runExport(company);

  expect(company.organisation.bankTransactions).toMatchObject([
    { Type: 'RECEIVE', LineItems: [{ UnitAmount: 30 }] },
  ]);
});

test("books each VAT line with the organisation's input tax rate", async () => {
  const company = await createCompanyWithPurchase({ amountMinor: 30_00 });
  const vatLines = [
    { rateBasisPoints: 7_00, grossMinor: 10_00 },
    { rateBasisPoints: 19_00, grossMinor: 20_00 },
  ];
  await updateCoding(company, company.purchase, { vatLines });

  await runExport(company);

  expect(company.organisation.bankTransactions).toMatchObject([
    { LineAmountTypes: 'Inclusive', LineItems: [{ TaxType: 'RRINPUT' }, { TaxType: 'INPUT2' }] },
  ]);
});

test('fails a transaction whose VAT rate the organisation lacks', async () => {
  const company = await createCompanyWithPurchase({ amountMinor: 20_00 });
  await updateCoding(company, company.purchase, {
    vatLines: [{ rateBasisPoints: 8_10, grossMinor: 20_00 }],
  });

  await runExport(company);

  expect(await listMonthItems(company)).toMatchObject([
    { failure: { code: 'tax_rate_missing', detail: '8.1%' } },
  ]);
});

test('books the other transactions when Xero rejects one', async () => {
  const company = await createCompanyWithPurchase();
  await updateCoding(company, await createCompletePurchase(company), { account: '999' });

  await runExport(company);

  expect(await listMonthItems(company)).toMatchObject([
    { status: 'failed', failure: { code: 'booking_rejected', detail: expect.stringContaining("'999'") } },
    { status: 'exported', transaction: { id: company.purchase.id } },
  ]);
});

test('retries a rejected purchase that the admin exported without a receipt', async () => {
  const company = await createXeroCompany(server);
  const purchase = await createPurchaseWithoutReceipt(company);
  await updateCoding(company, purchase, { account: '999' });
  await runExport(company, { includeIncomplete: true });
  await updateCoding(company, purchase, { account: '429' });

  await runExport(company, { itemIds: [purchase.id] });

  expect(company.organisation.bankTransactions).toMatchObject([{ Reference: purchase.id }]);
});

test('books 41 transactions, one more than a batch holds', async () => {
  const company = await createXeroCompany(server);
  for (let index = 0; index < 41; index++) {
    await server.issuer.simulateRefund(company.card, { amountMinor: 1_00 });
  }

  const completedExport = await runExport(company);

  expect(completedExport).toMatchObject({ status: 'completed', processedCount: 41 });
  expect(company.organisation.bankTransactions).toHaveLength(41);
});

test('runs daily by default', async () => {
  const company = await createXeroCompany(server, { settings: { schedule: undefined } });
  await createCompletePurchase(company);
  server.clock.set('2027-01-17T11:00:00Z');

  await server.runJobs();

  expect(company.organisation.bankTransactions).toHaveLength(1);
});
