import {
  createCompanyWithPurchase,
  getTransactionDetail,
  createTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';
import { attachReceipt, detachReceipt } from './attach-receipt.ts';

const server = useTestServer();
let admin, cardholders, holder, transaction;

beforeEach(async () => {
  ({ admin, cardholders, holder, transaction } = await createCompanyWithPurchase(server));
});

test('an inbox receipt is visible to its owner, but not to the admin or a colleague', async () => {
  const { id } = await createTestReceipt(holder);

  const users = [holder, admin, cardholders[1]];
  const responses = await Promise.all(users.map((user) => user.get(`/receipts/${id}/file`)));

  expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
});

test('attaching an inbox receipt completes the transaction', async () => {
  const { id } = await createTestReceipt(holder);

  await attachReceipt(server.context, { receiptId: id, transactionId: transaction.id });

  expect(await getTransactionDetail(holder, transaction)).toMatchObject({
    isReceiptMissing: false,
    receipts: [{ id }],
  });
});

describe('detaching a receipt', () => {
  async function createDetachedReceipt() {
    const { id } = await createTestReceipt(holder, { transaction });
    return detachReceipt(server.context, { receiptId: id, transactionId: transaction.id });
  }

  test('moves it to the inbox', async () => {
    const { id } = await createDetachedReceipt();

    expect((await holder.get(`/receipts/${id}`)).body.transactionId).toBeNull();
  });

  test("makes the transaction's receipt missing again", async () => {
    await createDetachedReceipt();

    expect((await getTransactionDetail(holder, transaction)).isReceiptMissing).toBe(true);
  });
});
