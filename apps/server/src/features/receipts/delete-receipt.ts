import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { prefillRemainingVat } from '../inbox/prefill-vat.ts';
import { changeTransactionReceipts, publishInboxChange } from './receipt-changes.ts';
import { getAccessibleReceipt } from './receipt-queries.ts';

/** A soft delete: the row and the files stay. Repeating it succeeds. */
export async function deleteReceipt(context: ServerContext, actor: Actor, id: string): Promise<void> {
  const receipt = await getAccessibleReceipt(context, actor, id, { includeDeleted: true });
  if (receipt.deletedAt) return;

  async function markDeleted(database: Database): Promise<void> {
    await database
      .updateTable('receipts')
      .set({ deletedAt: context.clock.now() })
      .where('id', '=', id)
      .where('transactionId', 'is not distinct from', receipt.transactionId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new DomainError('conflict', `Receipt ${id} moved during the deletion`));
  }

  const { transactionId } = receipt;
  if (transactionId) {
    await changeTransactionReceipts(context, transactionId, async (database) => {
      await markDeleted(database);
      await prefillRemainingVat(database, transactionId);
    });
  } else {
    await markDeleted(context.database);
  }
  publishInboxChange(context, receipt);
}
