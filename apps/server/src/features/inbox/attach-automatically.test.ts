import { openEventStream } from '@corporate-card/test/support/event-stream';
import {
  createReceiptImage,
  createReceiptPdf,
  createUblInvoice,
  storeInboxReceipt,
} from '@corporate-card/test/support/generated-receipts';
import {
  createInboxCompany,
  createPurchase,
  getInboxItem,
  processReceipt,
  RECEIPT_PAYMENT,
} from '@corporate-card/test/support/inbox';
import { exportTestTransaction } from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let company;

beforeEach(async () => {
  company = await createInboxCompany(server);
});

test('attaches a photo to the payment with its total and date', async () => {
  const purchase = await createPurchase(company);

  const item = await processReceipt(company, createReceiptImage());

  expect(item).toMatchObject({ state: 'attached', receipt: { transactionId: purchase.id } });
});

test('attaches a waiting receipt when its payment arrives', async () => {
  const { receipt } = await processReceipt(company);
  const purchase = await createPurchase(company);

  await server.runJobs();

  expect((await getInboxItem(company, receipt.id)).receipt.transactionId).toBe(purchase.id);
});

test('attaches an XML invoice dated two days before its charge', async () => {
  const purchase = await createPurchase(company, { amountMinor: 119_00, merchantName: 'NORDWOLKE.DE' });

  const item = await processReceipt(company, createUblInvoice({ totalMinor: 119_00, date: '2026-03-10' }));

  expect(item.receipt.transactionId).toBe(purchase.id);
});

test('attaches a credit note to its refund', async () => {
  await server.issuer.simulateRefund(company.card, { amountMinor: 119_00, merchantName: 'NORDWOLKE.DE' });

  await processReceipt(company, createUblInvoice({ totalMinor: 119_00, isCreditNote: true }));

  const { body } = await company.holder.get('/inbox/summary');
  expect(body.recentMatches).toMatchObject([{ transaction: { kind: 'refund', amountMinor: -119_00 } }]);
});

test('matches the original amount of a payment in another currency', async () => {
  company = await createInboxCompany(server, { currency: 'GBP' });
  const purchase = await createPurchase(company, {
    amountMinor: 39_71,
    originalAmountMinor: 46_00,
    originalCurrency: 'EUR',
  });

  const item = await processReceipt(company);

  expect(item.receipt.transactionId).toBe(purchase.id);
});

test('sends a push that names the payment', async () => {
  await company.holder.put('/devices/push-token', { platform: 'ios', token: company.holder.id });
  await createPurchase(company);

  await processReceipt(company);

  expect(server.pushSender.listPushes(company.holder.id)).toContainEqual(
    expect.objectContaining({ title: 'Receipt attached', body: 'TRATTORIA LUNA · €46.00' }),
  );
});

test('publishes the transaction with its new receipt', async () => {
  const purchase = await createPurchase(company);
  const stream = await openEventStream(server, company.holder);

  await processReceipt(company);

  const event = await stream.waitForEvent(({ transaction }) => transaction?.receiptCount === 1);
  expect(event.transaction).toMatchObject({ id: purchase.id, isReceiptMissing: false });
});

test('suggests a payment with a tip and leaves the receipt in the inbox', async () => {
  const purchase = await createPurchase(company, { amountMinor: 50_00 });

  const item = await processReceipt(company, await createReceiptPdf({ totalMinor: 46_00 }));

  expect(item).toMatchObject({
    state: 'unmatched',
    suggestions: [{ transaction: { id: purchase.id }, signals: ['tip', 'date', 'merchant'] }],
  });
});

test('suggests both of two equal payments', async () => {
  const purchases = [await createPurchase(company), await createPurchase(company)];

  const item = await processReceipt(company);

  const suggestedIds = item.suggestions.map(({ transaction }) => transaction.id);
  expect(suggestedIds.toSorted()).toEqual(purchases.map(({ id }) => id).toSorted());
});

test('does not attach to the same purchase of a week earlier', async () => {
  await createPurchase(company);
  server.clock.set(new Date('2026-03-19T12:40:00+01:00'));

  const item = await processReceipt(company, await createReceiptPdf({ date: '2026-03-19' }));

  expect(item.state).toBe('unmatched');
});

test('attaches neither of two waiting receipts that fit a new payment', async () => {
  await processReceipt(company, await createReceiptPdf({ time: '09:10' }));
  await processReceipt(company, await createReceiptPdf({ time: '12:40' }));
  await createPurchase(company);

  await server.runJobs();

  expect((await company.holder.get('/inbox/summary')).body).toEqual({ itemCount: 2, recentMatches: [] });
});

test('ignores a declined attempt before the payment', async () => {
  await company.holder.post(`/cards/${company.card.id}/lock`);
  await server.issuer.simulateAuthorization(company.card, RECEIPT_PAYMENT);
  await company.holder.post(`/cards/${company.card.id}/unlock`);
  const purchase = await createPurchase(company);

  const item = await processReceipt(company);

  expect(item.receipt.transactionId).toBe(purchase.id);
});

test('neither attaches to nor suggests an exported payment', async () => {
  const purchase = await createPurchase(company);
  await exportTestTransaction(server, purchase);

  const item = await processReceipt(company);

  expect(item).toMatchObject({ state: 'unmatched', suggestions: [] });
});

test("does not consider an employee's payment for an admin's receipt", async () => {
  await createPurchase(company);
  const receiptId = await storeInboxReceipt(server, company.admin, await createReceiptPdf());

  await server.runJobs();

  const { body } = await company.admin.get(`/inbox/${receiptId}`);
  expect(body).toMatchObject({ state: 'unmatched', suggestions: [] });
});
