import type { ServerContext } from '../../context.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { attachReceipt, detachReceipt } from '../receipts/attach-receipt.ts';
import { getOwnReceipt } from './inbox-items.ts';
import { prefillReceiptVat, prefillRemainingVat } from './prefill-vat.ts';

/** Even an admin attaches inbox receipts only to their own transactions. Repeating the call changes nothing. */
export async function attachManually(
  context: ServerContext,
  actor: Actor,
  receiptId: string,
  transactionId: string,
): Promise<void> {
  const receipt = await getOwnReceipt(context, actor, receiptId);
  const { status } = await context.database
    .selectFrom('transactions')
    .select('status')
    .where('id', '=', transactionId)
    .where('holderId', '=', actor.userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Transaction', transactionId));
  if (receipt.transactionId === transactionId) return;
  if (status === 'declined') throw new DomainError('conflict', `Transaction ${transactionId} was declined`);
  await attachReceipt(context, { receiptId, transactionId });
  await prefillReceiptVat(context.database, receiptId);
}

/** Undoes an automatic or a manual attachment. The receipt never attaches itself to that transaction again. */
export async function undoAttachment(context: ServerContext, actor: Actor, receiptId: string): Promise<void> {
  const { transactionId } = await getOwnReceipt(context, actor, receiptId);
  if (!transactionId) return;
  const now = context.clock.now();
  await detachReceipt(context, {
    receiptId,
    transactionId,
    async beforeCommit(database) {
      await database
        .insertInto('automaticMatches')
        .values({ receiptId, transactionId, ownerId: actor.userId, matchedAt: now, undoneAt: now })
        .onConflict((conflict) =>
          conflict.columns(['receiptId', 'transactionId']).doUpdateSet({ undoneAt: now }),
        )
        .execute();
      await prefillRemainingVat(database, transactionId);
    },
  });
}
