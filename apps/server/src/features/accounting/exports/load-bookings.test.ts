import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  downloadExtfRows,
  downloadFiles,
  runExport,
  runJobsAt,
  updateCoding,
} from '@corporate-card/test/support/accounting/accounting-company';
import { readCsv, readZip } from '@corporate-card/test/support/accounting/export-readers';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

const AMOUNT = 'Umsatz (ohne Soll/Haben-Kz)';
const DIRECTION = 'Soll/Haben-Kennzeichen';
const ACCOUNT = 'Gegenkonto (ohne BU-Schlüssel)';

test('books a purchase with its account, cost centre and VAT lines', async () => {
  const company = await createAccountingCompany(server);
  const purchase = await createCompletePurchase(company, { amountMinor: 130_80 });
  const vatLines = [
    { rateBasisPoints: 7_00, grossMinor: 107_00 },
    { rateBasisPoints: 19_00, grossMinor: 23_80 },
  ];
  await updateCoding(company, purchase, { account: '4676', costCentre: 'Sales', vatLines });

  const rows = await downloadExtfRows(company, await runExport(company));

  const coding = { [ACCOUNT]: '4676', 'KOST1 - Kostenstelle': 'Sales' };
  expect(rows).toMatchObject([
    { ...coding, [AMOUNT]: '107,00', 'BU-Schlüssel': '8' },
    { ...coding, [AMOUNT]: '23,80', 'BU-Schlüssel': '9' },
  ]);
});

test("includes the meal record of a purchase that is exported without the restaurant's bill", async () => {
  const company = await createAccountingCompany(server);
  const purchase = await createPurchaseWithoutReceipt(company);
  await addReceipt(company, purchase, { kind: 'business_meal_record' });

  const accountingExport = await runExport(company, { includeIncomplete: true });

  const [archive] = await downloadFiles(company, accountingExport, '.zip');
  expect([...(await readZip(archive)).keys()]).toContainEqual(expect.stringContaining(purchase.id));
});

test('books a fully refunded purchase and its refund without a receipt', async () => {
  const company = await createAccountingCompany(server);
  const { issuerRef } = await createPurchaseWithoutReceipt(company, { amountMinor: 50_00 });
  await server.issuer.simulateRefund(company.card, { amountMinor: 50_00, authorizationRef: issuerRef });

  const rows = await downloadExtfRows(company, await runExport(company));

  expect(rows).toMatchObject([
    { [AMOUNT]: '50,00', [DIRECTION]: 'H' },
    { [AMOUNT]: '50,00', [DIRECTION]: 'S' },
  ]);
});

test('books cashback in the month of its credit', async () => {
  const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
  await createPurchaseWithoutReceipt(company, { amountMinor: 200_00 });
  await runJobsAt(server, '2027-02-05T10:00:00Z');

  const rows = await downloadExtfRows(company, await runExport(company, { month: '2027-02' }));

  expect(rows).toMatchObject([
    { Buchungstext: 'Cashback 2027-01', [AMOUNT]: '2,00', [DIRECTION]: 'S', [ACCOUNT]: '2700' },
  ]);
});

test('marks a lost receipt declaration', async () => {
  const company = await createAccountingCompany(server);
  const purchase = await createPurchaseWithoutReceipt(company, { merchantName: 'Taxi Nord' });
  await addReceipt(company, purchase, { kind: 'lost_receipt_declaration' });

  const rows = await downloadExtfRows(company, await runExport(company));

  expect(rows).toMatchObject([{ Buchungstext: 'Eigenbeleg: Taxi Nord, Lena Brandt' }]);
});

test('writes a CSV file and a ZIP of receipts for other software', async () => {
  const company = await createAccountingCompany(server, {
    currency: 'GBP',
    settings: { exportTarget: 'csv' },
  });
  await createCompletePurchase(company, { amountMinor: 12_50 });

  const completedExport = await runExport(company);

  const [csv] = await downloadFiles(company, completedExport, '.csv');
  const [zip] = await downloadFiles(company, completedExport, '.zip');
  const [fileName] = (await readZip(zip)).keys();
  expect(readCsv(csv)).toMatchObject([{ Amount: '12.50', Currency: 'GBP', 'Receipt files': fileName }]);
});
