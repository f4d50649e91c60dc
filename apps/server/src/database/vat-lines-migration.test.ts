import { createReceiptPdf } from '@corporate-card/test/support/generated-receipts';
import { createInboxCompany, createPurchase } from '@corporate-card/test/support/inbox';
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

async function getVatLines() {
  return (await company.admin.get('/accounting/transactions?month=2026-03')).body.items[0].vatLines;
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
  await server.context.database
    .updateTable('transactions')
    .set({ exportedAt: server.context.clock.now() })
    .where('id', '=', transaction.id)
    .execute();

  await up(server.context.database);

  expect(await getVatLines()).toEqual([]);
});
