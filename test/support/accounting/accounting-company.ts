import { randomUUID } from 'node:crypto';
import { storeReceipt } from '@corporate-card/server/features/receipts/store-receipt';
import { receiptStoredTopic } from '@corporate-card/server/features/receipts/topics';
import { expect } from 'vitest';
import { createTestCard, createTestCompany, createTestPurchase } from '../fixtures.ts';
import { createTextPdf } from './export-fixtures.ts';
import { readExtf } from './export-readers.ts';

export const MONTH = '2027-01';
export const DATEV_SETTINGS = {
  exportTarget: 'datev',
  schedule: 'manual',
  consultantNumber: 29098,
  clientNumber: 55003,
};

export async function saveSettings({ admin }, settings) {
  const response = await admin.put('/accounting/settings', settings);
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

/** Sets the clock to 14 January 2027 and creates a company with one card, no cashback and manual DATEV exports. */
export async function createAccountingCompany(server, { settings = DATEV_SETTINGS, ...companyOptions } = {}) {
  server.clock.set('2027-01-14T10:00:00Z');
  const company = await createTestCompany(server, { cashbackBasisPoints: 0, ...companyOptions });
  if (settings) await saveSettings(company, settings);
  return { ...company, card: await createTestCard(company) };
}

export async function addReceipt({ server, holder }, transaction, fields = {}) {
  const content = await createTextPdf(`Receipt ${transaction.id}`);
  const receipt = { id: randomUUID(), ownerId: holder.id, transactionId: transaction.id, content, ...fields };
  const storedReceipt = await storeReceipt(server.context, receipt);
  // Text recognition would take most of each test's time.
  await server.context.database.deleteFrom('outbox').where('topic', '=', receiptStoredTopic.name).execute();
  return storedReceipt;
}

export async function createPurchaseWithoutReceipt(company, payment = {}) {
  return createTestPurchase(company, company.card, payment);
}

export async function createCompletePurchase(company, payment = {}) {
  const purchase = await createPurchaseWithoutReceipt(company, payment);
  await addReceipt(company, purchase);
  return purchase;
}

export async function updateCoding({ admin }, transaction, coding) {
  const body = { account: null, costCentre: null, vatLines: [], ...coding };
  return admin.put(`/accounting/transactions/${transaction.id}/coding`, body);
}

export async function startExport({ admin }, request = {}) {
  const response = await admin.post('/accounting/exports', { month: MONTH, ...request });
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

export async function getExport({ admin }, { id }) {
  return (await admin.get(`/accounting/exports/${id}`)).body;
}

/** Starts an export, runs the jobs once and returns the export's state. */
export async function runExport(company, request = {}) {
  const startedExport = await startExport(company, request);
  await company.server.runJobs();
  return getExport(company, startedExport);
}

export async function listMonthItems({ admin }, query = '') {
  return (await admin.get(`/accounting/transactions?month=${MONTH}${query}`)).body.items;
}

export async function downloadFiles({ admin }, { files }, extension) {
  const matchingFiles = files.filter(({ name }) => name.endsWith(extension));
  return Promise.all(matchingFiles.map(async ({ downloadPath }) => (await admin.get(downloadPath)).body));
}

export async function downloadExtfRows(company, accountingExport) {
  const files = await downloadFiles(company, accountingExport, '.csv');
  return files.flatMap((file) => readExtf(file).rows);
}

/** The ids in the DATEV files of all the company's exports. */
export async function listExportedIds(company) {
  const { body } = await company.admin.get('/accounting/exports');
  const rows = await Promise.all(body.items.map((item) => downloadExtfRows(company, item)));
  return rows.flat().map((row) => row['Belegfeld 1']);
}

export async function runJobsAt(server, now) {
  server.clock.set(now);
  await server.runJobs();
}
