import type { ServerContext } from '../../context.ts';
import { createNotFoundError } from '../../errors.ts';
import { canAccess, type Actor } from '../access/actor.ts';
import { publishTransactionChange } from '../transactions/publish-transaction-change.ts';
import { assertNotExported, lockTransaction } from './transaction-edits.ts';

export async function updateComment(
  context: ServerContext,
  actor: Actor,
  transactionId: string,
  text: string | null,
): Promise<void> {
  const comment = text === '' ? null : text;
  const changedTransaction = await context.database.transaction().execute(async (database) => {
    const transaction = await lockTransaction(database, transactionId);
    if (!canAccess(actor, transaction)) throw createNotFoundError('Transaction', transactionId);
    // A retry whose first response was lost succeeds even if the export happened in between.
    if (transaction.comment === comment) return null;

    assertNotExported(transaction);
    await database
      .updateTable('transactions')
      .set({ comment, lastEditedAt: context.clock.now() })
      .where('id', '=', transactionId)
      .execute();
    return transaction;
  });
  if (changedTransaction) publishTransactionChange(context, changedTransaction);
}
