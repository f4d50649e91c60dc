import {
  createCompanyWithPurchase,
  getTransactionDetail,
  createTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';
import { listTransactionReceipts } from './receipt-queries.ts';

const server = useTestServer();
let holder, transaction;

beforeEach(async () => {
  ({ holder, transaction } = await createCompanyWithPurchase(server));
});

describe('deleting a receipt', () => {
  test('makes the receipt missing again', async () => {
    const { id } = await createTestReceipt(holder, { transaction });

    await holder.delete(`/receipts/${id}`);

    expect(await getTransactionDetail(holder, transaction)).toMatchObject({
      isReceiptMissing: true,
      receipts: [],
    });
  });

  test('stops serving the file', async () => {
    const { id } = await createTestReceipt(holder, { transaction });

    await holder.delete(`/receipts/${id}`);

    expect((await holder.get(`/receipts/${id}/file`)).status).toBe(404);
  });

  test('keeps the file in the storage', async () => {
    const { id, sizeBytes } = await createTestReceipt(holder, { transaction });
    const [{ storagePath }] = await listTransactionReceipts(server.context.database, transaction.id);

    await holder.delete(`/receipts/${id}`);

    expect(await server.context.fileStorage.readFile(storagePath)).toHaveLength(sizeBytes);
  });

  test('succeeds when it is repeated', async () => {
    const { id } = await createTestReceipt(holder, { transaction });
    await holder.delete(`/receipts/${id}`);

    expect((await holder.delete(`/receipts/${id}`)).status).toBe(204);
  });
});
