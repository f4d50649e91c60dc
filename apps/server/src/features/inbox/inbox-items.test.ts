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
} from '@corporate-card/test/support/inbox';
import { useTestServer } from '@corporate-card/test/support/server';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

const server = useTestServer();
let company;

beforeEach(async () => {
  company = await createInboxCompany(server);
});

describe('listing', () => {
  test.each(['0000-01-01', '9999-12-31'])(
    'shows an invoice with the placeholder date %s as undated',
    async (date) => {
      const item = await processReceipt(company, createUblInvoice({ date }));

      expect(item).toMatchObject({ state: 'unmatched', fields: { date: null } });
    },
  );

  test('shows a receipt as processing until its job has run', async () => {
    await storeInboxReceipt(server, company.holder, await createReceiptPdf());

    const { body } = await company.holder.get('/inbox');

    expect(body.items).toMatchObject([{ state: 'processing', fields: null, suggestions: [] }]);
  });

  test('shows the extracted fields', async () => {
    const item = await processReceipt(company, createUblInvoice());

    expect(item.fields).toEqual({
      totalMinor: 119_00,
      currency: 'EUR',
      date: '2026-03-12',
      merchantName: 'Nordwolke Software GmbH',
      vatLines: [{ rateBasisPoints: 19_00, grossMinor: 119_00 }],
    });
  });

  test('keeps an unreadable file with its reason', async () => {
    await processReceipt(company, createReceiptImage([]));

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

describe('suggestions', () => {
  async function createPurchaseOn(date, payment = {}) {
    const receiptTime = server.clock.now();
    server.clock.set(`${date}T12:00:00Z`);
    const purchase = await createPurchase(company, payment);
    server.clock.set(receiptTime);
    return purchase;
  }

  test('belong to each receipt of a page', async () => {
    const smallPurchase = await createPurchaseOn('2026-03-01', { amountMinor: 10_00 });
    const largePurchase = await createPurchaseOn('2026-03-01', { amountMinor: 90_00 });
    await processReceipt(company, await createReceiptPdf({ totalMinor: 10_00 }));
    await processReceipt(company, await createReceiptPdf({ totalMinor: 90_00 }));

    const { body } = await company.holder.get('/inbox');

    expect(body.items).toMatchObject([
      { suggestions: [{ transaction: { id: largePurchase.id } }] },
      { suggestions: [{ transaction: { id: smallPurchase.id } }] },
    ]);
  });

  test.each([
    ['2026-01-26', 1],
    ['2026-01-20', 0],
  ])('for 12 March and an equal payment on %s have the length %i', async (date, suggestionCount) => {
    await createPurchaseOn(date);

    const item = await processReceipt(company);

    expect(item.suggestions).toHaveLength(suggestionCount);
  });
});

describe('duplicates', () => {
  test('marks only the copy among the receipts of a page', async () => {
    await processReceipt(company);
    await processReceipt(company);
    await processReceipt(company, await createReceiptPdf({ totalMinor: 10_00 }));

    const { body } = await company.holder.get('/inbox');

    expect(body.items.map(({ state }) => state)).toEqual(['unmatched', 'duplicate', 'unmatched']);
  });

  test('recognizes the same file as an attached receipt', async () => {
    const purchase = await createPurchase(company);
    const original = await processReceipt(company);

    const copy = await processReceipt(company);

    expect(copy).toMatchObject({
      state: 'duplicate',
      duplicateOf: { receiptId: original.receipt.id, transactionId: purchase.id },
    });
  });

  test('recognizes a second photo of the same receipt', async () => {
    const original = await processReceipt(company, createReceiptImage());
    const secondPhoto = await sharp(createReceiptImage()).rotate(7, { background: 'gray' }).jpeg().toBuffer();

    const copy = await processReceipt(company, secondPhoto);

    expect(copy).toMatchObject({ state: 'duplicate', duplicateOf: { receiptId: original.receipt.id } });
  });

  test('attaches only the original when the payment arrives', async () => {
    const items = [await processReceipt(company), await processReceipt(company)];
    await createPurchase(company);

    await server.runJobs();

    const states = await Promise.all(
      items.map(async ({ receipt }) => (await getInboxItem(company, receipt.id)).state),
    );
    expect(states).toEqual(['attached', 'duplicate']);
  });

  test('stops being a duplicate when the original is deleted', async () => {
    const original = await processReceipt(company);
    const copy = await processReceipt(company);

    await company.holder.delete(`/receipts/${original.receipt.id}`);

    expect((await getInboxItem(company, copy.receipt.id)).state).toBe('unmatched');
  });

  test("does not compare with another user's receipts", async () => {
    await storeInboxReceipt(server, company.admin, await createReceiptPdf());

    const item = await processReceipt(company);

    expect(item.duplicateOf).toBeNull();
  });
});
