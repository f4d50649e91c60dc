import {
  createCompanyWithPurchase,
  getTransactionDetail,
  createTestReceipt,
  exportTestTransaction,
  uploadTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';
import { listTransactionReceipts } from './receipt-queries.ts';
import { markTransactionsExported } from './transaction-edits.ts';

const server = useTestServer();
let holder, transaction;

beforeEach(async () => {
  ({ holder, transaction } = await createCompanyWithPurchase(server));
});

function putComment(comment) {
  return holder.put(`/transactions/${transaction.id}/comment`, { comment });
}

describe('comments', () => {
  test.each([
    ['500 emoji', '🍝'.repeat(500), '🍝'.repeat(500)],
    ['markup and quotes as text', `<b>"Müller"</b>'; --`, `<b>"Müller"</b>'; --`],
    ['Windows line breaks as line feeds', ' Lunch\r\nwith Mara ', 'Lunch\nwith Mara'],
    ['blank text as no comment', '  ', null],
  ])('stores %s', async (_description, text, storedComment) => {
    await putComment('Earlier comment');

    await putComment(text);

    expect((await getTransactionDetail(holder, transaction)).comment).toBe(storedComment);
  });

  test.each([
    ['501 characters', 'a'.repeat(501)],
    ['a NUL character', 'a\0b'],
  ])('rejects %s', async (_description, text) => {
    expect((await putComment(text)).body.code).toBe('validation_failed');
  });
});

describe('an exported transaction', () => {
  test.each([
    ['a comment', () => putComment('Too late')],
    ['an upload', () => uploadTestReceipt(holder, { transaction })],
    ['a deletion', (receipt) => holder.delete(`/receipts/${receipt.id}`)],
  ])('rejects %s', async (_description, sendRequest) => {
    const receipt = await createTestReceipt(holder, { transaction });
    await exportTestTransaction(server, transaction);

    expect(await sendRequest(receipt)).toMatchObject({ status: 409, body: { code: 'transaction_exported' } });
  });

  test('confirms the retry of an upload that preceded the export', async () => {
    const { id } = await createTestReceipt(holder, { transaction });
    await exportTestTransaction(server, transaction);

    expect((await uploadTestReceipt(holder, { transaction, id })).status).toBe(200);
  });

  test('confirms the retry of a comment that preceded the export', async () => {
    await putComment('Team lunch');
    await exportTestTransaction(server, transaction);

    expect((await putComment('Team lunch')).status).toBe(200);
  });

  test('cannot be marked as exported twice', async () => {
    await exportTestTransaction(server, transaction);

    expect(await exportTestTransaction(server, transaction)).toEqual([]);
  });

  test('contains exactly the uploads that succeeded while the export raced them', async () => {
    const uploads = Array.from({ length: 5 }, () => uploadTestReceipt(holder, { transaction }));
    await Promise.race(uploads);

    const exportedReceipts = await server.context.database.transaction().execute(async (database) => {
      await markTransactionsExported(database, [transaction.id], server.clock.now());
      return listTransactionReceipts(database, transaction.id);
    });

    const acceptedIds = (await Promise.all(uploads))
      .filter(({ status }) => status === 200)
      .map(({ body }) => body.id);
    expect(exportedReceipts.map(({ id }) => id).toSorted()).toEqual(acceptedIds.toSorted());
  });
});
