import { expect } from 'vitest';
import { createTestCard, createTestCompany, createTestPurchase } from './fixtures.ts';
import { createReceiptPdf, storeInboxReceipt } from './generated-receipts.ts';

/** The payment that a generated receipt describes by default. */
export const RECEIPT_PAYMENT = { amountMinor: 46_00, merchantName: 'TRATTORIA LUNA' };
const RECEIPT_TIME = '2026-03-12T12:40:00+01:00';

/** Sets the clock to the default time of a generated receipt and creates a company with one card. */
export async function createInboxCompany(server, companyOptions = {}) {
  server.clock.set(RECEIPT_TIME);
  const company = await createTestCompany(server, companyOptions);
  return { ...company, card: await createTestCard(company) };
}

export function createPurchase(company, payment = {}) {
  return createTestPurchase(company, company.card, { ...RECEIPT_PAYMENT, ...payment });
}

export async function listInboxItems(user) {
  return (await user.get('/inbox?pageSize=100')).body.items;
}

export async function getInboxItem({ holder }, receiptId) {
  return (await holder.get(`/inbox/${receiptId}`)).body;
}

/** Stores a receipt in the holder's inbox, runs the jobs and returns its item. */
export async function processReceipt(company, content?) {
  const { server, holder } = company;
  const receiptId = await storeInboxReceipt(server, holder, content ?? (await createReceiptPdf()));
  await server.runJobs();
  return getInboxItem(company, receiptId);
}

/** Processes the default receipt, which must attach automatically, and returns the Receipt. */
export async function createAttachedReceipt(company) {
  const item = await processReceipt(company);
  expect(item.state).toBe('attached');
  return item.receipt;
}
