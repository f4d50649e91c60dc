import { createReceiptPdf } from '@corporate-card/test/support/generated-receipts';
import { createInboxCompany, createPurchase, RECEIPT_PAYMENT } from '@corporate-card/test/support/inbox';
import { createTestReceipt } from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';
import { up } from './migrations/102-vat-lines-of-remaining-receipt.ts';

const server = useTestServer();
let company;
let transaction;

beforeEach(async () => {
  company = await createInboxCompany(server);
  transaction = await createPurchase(company);
});

async function attachReceipt(fields?) {
  const content = await createReceiptPdf(fields);
  const receipt = await createTestReceipt(company.holder, { transaction, content });
  await server.runJobs();
  return receipt;
}

/** Leaves vat_receipt_id pointing at the deleted receipt, which is the state that the migration repairs. */
async function markReceiptDeleted({ id }) {
  await server.context.database
    .updateTable('receipts')
    .set({ deletedAt: server.context.clock.now() })
    .where('id', '=', id)
    .execute();
}

async function markExported(kind) {
  await server.context.database
    .updateTable('transactions')
    .set({ exportedAt: server.context.clock.now() })
    .where('cardId', '=', company.card.id)
    .where('kind', '=', kind)
    .execute();
}

async function getVatLines() {
  const { items } = (await company.admin.get('/accounting/transactions?month=2026-03')).body;
  return items.find((item) => item.transaction.id === transaction.id).vatLines;
}

test('restores the VAT lines of a booking whose second copy of a receipt was deleted', async () => {
  await attachReceipt();
  await markReceiptDeleted(await attachReceipt());

  await up(server.context.database);

  expect(await getVatLines()).toEqual([{ rateBasisPoints: 19_00, grossMinor: 46_00 }]);
});

test('restores no VAT lines that the remaining receipt does not have', async () => {
  await attachReceipt({ totalMinor: 12_00 });
  await markReceiptDeleted(await attachReceipt());

  await up(server.context.database);

  expect(await getVatLines()).toEqual([]);
});

test('leaves an exported booking unchanged', async () => {
  await attachReceipt();
  await markReceiptDeleted(await attachReceipt());
  await markExported('purchase');

  await up(server.context.database);

  expect(await getVatLines()).toEqual([]);
});

test('leaves a booking unchanged whose refund is exported', async () => {
  await attachReceipt();
  await markReceiptDeleted(await attachReceipt());
  await server.issuer.simulateRefund(company.card, {
    ...RECEIPT_PAYMENT,
    authorizationRef: transaction.issuerRef,
  });
  await markExported('refund');

  await up(server.context.database);

  expect(await getVatLines()).toEqual([]);
});
