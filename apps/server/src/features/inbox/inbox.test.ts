import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import {
  createReceiptImage,
  createReceiptPdf,
  createUblInvoice,
  storeInboxReceipt,
} from '@corporate-card/test/support/generated-receipts';
import { createTestReceipt, exportTestTransaction } from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

// The generated receipts default to 46.00 EUR at Trattoria Luna on this day.
const PAYMENT_TIME = new Date('2026-03-12T12:40:00+01:00');

const server = useTestServer();
let company;
let card;

beforeEach(async () => {
  server.clock.set(PAYMENT_TIME);
  company = await createTestCompany(server);
  card = await createTestCard(company);
});

function createPurchase(payment = {}) {
  return createTestPurchase(company, card, {
    amountMinor: 46_00,
    merchantName: 'TRATTORIA LUNA',
    ...payment,
  });
}

async function getItem(receiptId) {
  return (await company.holder.get(`/inbox/${receiptId}`)).body;
}

/** Stores a receipt in the holder's inbox, runs the jobs and returns its item. */
async function processReceipt(content?) {
  const receiptId = await storeInboxReceipt(server, company.holder, content ?? (await createReceiptPdf()));
  await server.runJobs();
  return getItem(receiptId);
}

function getSuggestedIds(item) {
  return item.suggestions.map(({ transaction }) => transaction.id);
}

describe('automatic attachment', () => {
  test('attaches a photo to the payment with its total and date', async () => {
    const purchase = await createPurchase();

    const item = await processReceipt(createReceiptImage());

    expect(item).toMatchObject({ state: 'attached', receipt: { transactionId: purchase.id } });
  });

  test('attaches a waiting receipt when its payment arrives', async () => {
    const { receipt } = await processReceipt();
    const purchase = await createPurchase();

    await server.runJobs();

    expect((await getItem(receipt.id)).receipt.transactionId).toBe(purchase.id);
  });

  test('attaches an XML invoice dated two days before its charge', async () => {
    const purchase = await createPurchase({ amountMinor: 119_00, merchantName: 'NORDWOLKE.DE' });

    const item = await processReceipt(createUblInvoice({ totalMinor: 119_00, date: '2026-03-10' }));

    expect(item.receipt.transactionId).toBe(purchase.id);
  });

  test('attaches a credit note to its refund', async () => {
    await server.issuer.simulateRefund(card, { amountMinor: 119_00, merchantName: 'NORDWOLKE.DE' });

    await processReceipt(createUblInvoice({ totalMinor: 119_00, isCreditNote: true }));

    const { body } = await company.holder.get('/inbox/summary');
    expect(body.recentMatches).toMatchObject([{ transaction: { kind: 'refund', amountMinor: -119_00 } }]);
  });

  test('matches the original amount of a payment in another currency', async () => {
    company = await createTestCompany(server, { currency: 'GBP' });
    card = await createTestCard(company);
    const purchase = await createPurchase({
      amountMinor: 39_71,
      originalAmountMinor: 46_00,
      originalCurrency: 'EUR',
    });

    const item = await processReceipt();

    expect(item.receipt.transactionId).toBe(purchase.id);
  });

  test('sends a push that names the payment', async () => {
    await company.holder.put('/devices/push-token', { platform: 'ios', token: company.holder.id });
    await createPurchase();

    await processReceipt();

    expect(server.pushSender.listPushes(company.holder.id)).toContainEqual(
      expect.objectContaining({ title: 'Receipt attached', body: 'TRATTORIA LUNA · €46.00' }),
    );
  });

  test('publishes the transaction with its new receipt', async () => {
    const purchase = await createPurchase();
    const stream = await openEventStream(server, company.holder);

    await processReceipt();

    const event = await stream.waitForEvent(({ transaction }) => transaction?.receiptCount === 1);
    expect(event.transaction).toMatchObject({ id: purchase.id, isReceiptMissing: false });
  });

  test('suggests a payment with a tip and leaves the receipt in the inbox', async () => {
    const purchase = await createPurchase({ amountMinor: 50_00 });

    const item = await processReceipt(await createReceiptPdf({ totalMinor: 46_00 }));

    expect(item).toMatchObject({
      state: 'unmatched',
      suggestions: [{ transaction: { id: purchase.id }, signals: ['tip', 'date', 'merchant'] }],
    });
  });

  test('suggests both of two equal payments', async () => {
    const purchases = [await createPurchase(), await createPurchase()];

    const item = await processReceipt();

    expect(getSuggestedIds(item).toSorted()).toEqual(purchases.map(({ id }) => id).toSorted());
  });

  test('does not attach to the same purchase of a week earlier', async () => {
    await createPurchase();
    server.clock.set(new Date('2026-03-19T12:40:00+01:00'));

    const item = await processReceipt(await createReceiptPdf({ date: '2026-03-19' }));

    expect(item.state).toBe('unmatched');
  });

  test('attaches neither of two waiting receipts that fit a new payment', async () => {
    await processReceipt(await createReceiptPdf({ time: '09:10' }));
    await processReceipt(await createReceiptPdf({ time: '12:40' }));
    await createPurchase();

    await server.runJobs();

    expect((await company.holder.get('/inbox/summary')).body).toEqual({ itemCount: 2, recentMatches: [] });
  });

  test('ignores a declined attempt before the payment', async () => {
    await company.holder.post(`/cards/${card.id}/lock`);
    await server.issuer.simulateAuthorization(card, { amountMinor: 46_00, merchantName: 'TRATTORIA LUNA' });
    await company.holder.post(`/cards/${card.id}/unlock`);
    const purchase = await createPurchase();

    const item = await processReceipt();

    expect(item.receipt.transactionId).toBe(purchase.id);
  });

  test('neither attaches to nor suggests an exported payment', async () => {
    const purchase = await createPurchase();
    await exportTestTransaction(server, purchase);

    const item = await processReceipt();

    expect(item).toMatchObject({ state: 'unmatched', suggestions: [] });
  });

  test("does not consider an employee's payment for an admin's receipt", async () => {
    await createPurchase();
    const receiptId = await storeInboxReceipt(server, company.admin, await createReceiptPdf());

    await server.runJobs();

    const { body } = await company.admin.get(`/inbox/${receiptId}`);
    expect(body).toMatchObject({ state: 'unmatched', suggestions: [] });
  });
});

describe('a receipt whose hold is released', () => {
  async function attachToHold() {
    const payment = { amountMinor: 46_00, merchantName: 'TRATTORIA LUNA' };
    const { issuerRef } = await server.issuer.simulateAuthorization(card, payment);
    const { receipt } = await processReceipt();
    return { issuerRef, receipt };
  }

  test('returns to the inbox', async () => {
    const { issuerRef, receipt } = await attachToHold();

    await server.issuer.simulateReversal(issuerRef);
    await server.runJobs();

    expect((await getItem(receipt.id)).state).toBe('unmatched');
  });

  test('moves to the payment that replaces the hold', async () => {
    const { issuerRef, receipt } = await attachToHold();
    const purchase = await createPurchase();
    await server.runJobs();

    await server.issuer.simulateReversal(issuerRef);
    await server.runJobs();

    expect((await getItem(receipt.id)).receipt.transactionId).toBe(purchase.id);
  });

  test('attaches again after a late capture', async () => {
    const { issuerRef, receipt } = await attachToHold();
    await server.issuer.simulateExpiry(issuerRef);
    await server.runJobs();

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 46_00 });
    await server.runJobs();

    expect((await getItem(receipt.id)).state).toBe('attached');
  });
});

describe('undo', () => {
  test('returns the receipt to the inbox and makes it missing again', async () => {
    const purchase = await createPurchase();
    const { receipt } = await processReceipt();

    const { body } = await company.holder.delete(`/inbox/${receipt.id}/transaction`);

    expect(body).toMatchObject({
      state: 'unmatched',
      suggestions: [{ transaction: { id: purchase.id, isReceiptMissing: true } }],
    });
  });

  test('prevents the same match when the payment settles', async () => {
    const { issuerRef } = await server.issuer.simulateAuthorization(card, {
      amountMinor: 46_00,
      merchantName: 'TRATTORIA LUNA',
    });
    const { receipt } = await processReceipt();
    await company.holder.delete(`/inbox/${receipt.id}/transaction`);

    await server.issuer.simulateCapture(issuerRef);
    await server.runJobs();

    expect((await getItem(receipt.id)).state).toBe('unmatched');
  });

  test('is refused after the export', async () => {
    const purchase = await createPurchase();
    const { receipt } = await processReceipt();
    await exportTestTransaction(server, purchase);

    const { body } = await company.holder.delete(`/inbox/${receipt.id}/transaction`);

    expect(body.code).toBe('transaction_exported');
  });
});

describe('manual attachment', () => {
  test('moves the receipt to the chosen transaction, also when the request is repeated', async () => {
    const { id: transactionId } = await createPurchase({ amountMinor: 50_00 });
    const { receipt } = await processReceipt();

    await company.holder.put(`/inbox/${receipt.id}/transaction`, { transactionId });
    const { body } = await company.holder.put(`/inbox/${receipt.id}/transaction`, { transactionId });

    expect(body).toMatchObject({ state: 'attached', receipt: { transactionId } });
  });

  test("answers 404 for another user's transaction, even to an admin", async () => {
    const { id: transactionId } = await createPurchase();
    const receiptId = await storeInboxReceipt(server, company.admin, await createReceiptPdf());

    const response = await company.admin.put(`/inbox/${receiptId}/transaction`, { transactionId });

    expect(response.status).toBe(404);
  });
});

describe('VAT lines', () => {
  const EXPECTED_CODING = { vatSource: 'receipt', vatLines: [{ rateBasisPoints: 19_00, grossMinor: 46_00 }] };

  async function getCoding() {
    return (await company.admin.get('/accounting/transactions?month=2026-03')).body.items[0];
  }

  test('prefill the booking of an automatic match', async () => {
    await createPurchase();

    await processReceipt();

    expect(await getCoding()).toMatchObject(EXPECTED_CODING);
  });

  test('prefill the booking of a manual match', async () => {
    const { id: transactionId } = await createPurchase({ merchantName: 'ROSSI' });
    const { receipt } = await processReceipt(await createReceiptPdf({ date: '2026-03-01' }));

    await company.holder.put(`/inbox/${receipt.id}/transaction`, { transactionId });

    expect(await getCoding()).toMatchObject(EXPECTED_CODING);
  });

  test('prefill the booking of a receipt that was uploaded to its transaction', async () => {
    const transaction = await createPurchase();
    await createTestReceipt(company.holder, { transaction, content: await createReceiptPdf() });

    await server.runJobs();

    expect(await getCoding()).toMatchObject(EXPECTED_CODING);
  });

  test('leave the booking with an undo', async () => {
    await createPurchase();
    const { receipt } = await processReceipt();

    await company.holder.delete(`/inbox/${receipt.id}/transaction`);

    expect((await getCoding()).vatLines).toEqual([]);
  });
});

describe('duplicates', () => {
  test('recognizes the same file as an attached receipt', async () => {
    const purchase = await createPurchase();
    const original = await processReceipt();

    const copy = await processReceipt();

    expect(copy).toMatchObject({
      state: 'duplicate',
      duplicateOf: { receiptId: original.receipt.id, transactionId: purchase.id },
    });
  });

  test('recognizes a second photo of the same receipt', async () => {
    const original = await processReceipt(createReceiptImage());
    const secondPhoto = await sharp(createReceiptImage()).rotate(7, { background: 'gray' }).jpeg().toBuffer();

    const copy = await processReceipt(secondPhoto);

    expect(copy).toMatchObject({ state: 'duplicate', duplicateOf: { receiptId: original.receipt.id } });
  });

  test('attaches only the original when the payment arrives', async () => {
    const items = [await processReceipt(), await processReceipt()];
    await createPurchase();

    await server.runJobs();

    const states = await Promise.all(items.map(async ({ receipt }) => (await getItem(receipt.id)).state));
    expect(states).toEqual(['attached', 'duplicate']);
  });

  test('stops being a duplicate when the original is deleted', async () => {
    const original = await processReceipt();
    const copy = await processReceipt();

    await company.holder.delete(`/receipts/${original.receipt.id}`);

    expect((await getItem(copy.receipt.id)).state).toBe('unmatched');
  });

  test("does not compare with another user's receipts", async () => {
    await storeInboxReceipt(server, company.admin, await createReceiptPdf());

    const item = await processReceipt();

    expect(item.duplicateOf).toBeNull();
  });
});

describe('listing', () => {
  test.each(['0000-01-01', '9999-12-31'])(
    'shows an invoice with the placeholder date %s as undated',
    async (date) => {
      const item = await processReceipt(createUblInvoice({ date }));

      expect(item).toMatchObject({ state: 'unmatched', fields: { date: null } });
    },
  );

  test('shows a receipt as processing until its job has run', async () => {
    await storeInboxReceipt(server, company.holder, await createReceiptPdf());

    const { body } = await company.holder.get('/inbox');

    expect(body.items).toMatchObject([{ state: 'processing', fields: null, suggestions: [] }]);
  });

  test('shows the extracted fields', async () => {
    const item = await processReceipt(createUblInvoice());

    expect(item.fields).toEqual({
      totalMinor: 119_00,
      currency: 'EUR',
      date: '2026-03-12',
      merchantName: 'Nordwolke Software GmbH',
      vatLines: [{ rateBasisPoints: 19_00, grossMinor: 119_00 }],
    });
  });

  test('keeps an unreadable file with its reason', async () => {
    await processReceipt(createReceiptImage([]));

    const { body } = await company.holder.get('/inbox');

    expect(body.items).toMatchObject([{ state: 'unreadable', unreadableReason: 'no_text' }]);
  });

  test('pages from the newest receipt to the oldest', async () => {
    const olderId = await storeInboxReceipt(
      server,
      company.holder,
      await createReceiptPdf({ totalMinor: 10_00 }),
    );
    const newerId = await storeInboxReceipt(
      server,
      company.holder,
      await createReceiptPdf({ totalMinor: 20_00 }),
    );

    const firstPage = (await company.holder.get('/inbox?pageSize=1')).body;
    const secondPage = (await company.holder.get(`/inbox?pageSize=1&cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items].map(({ receipt }) => receipt.id)).toEqual([
      newerId,
      olderId,
    ]);
  });
});
