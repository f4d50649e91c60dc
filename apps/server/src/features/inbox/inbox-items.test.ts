import {
  createReceiptImage,
  createReceiptPdf,
  createUblInvoice,
  storeInboxReceipt,
} from '@corporate-card/test/support/generated-receipts';
import { createInboxCompany, createPurchase, processReceipt } from '@corporate-card/test/support/inbox';
import { useTestServer } from '@corporate-card/test/support/server';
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
    const { holder } = company;
    const olderId = await storeInboxReceipt(server, holder, await createReceiptPdf({ totalMinor: 10_00 }));
    const newerId = await storeInboxReceipt(server, holder, await createReceiptPdf({ totalMinor: 20_00 }));

    const firstPage = (await holder.get('/inbox?pageSize=1')).body;
    const secondPage = (await holder.get(`/inbox?pageSize=1&cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.items).toMatchObject([{ receipt: { id: newerId } }]);
    expect(secondPage.items).toMatchObject([{ receipt: { id: olderId } }]);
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

  test('include an equal payment 45 days before the receipt of 12 March', async () => {
    await createPurchaseOn('2026-01-26');

    expect((await processReceipt(company)).suggestions).toHaveLength(1);
  });

  test('omit an equal payment 51 days before the receipt of 12 March', async () => {
    await createPurchaseOn('2026-01-20');

    expect((await processReceipt(company)).suggestions).toHaveLength(0);
  });
});
