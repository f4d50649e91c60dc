import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { type InferResult, sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError } from '../../errors.ts';
import { canAccess, type Actor } from '../access/actor.ts';

// Not `exists`, which the planner may evaluate by hashing the whole receipts table.
const HAS_LOST_RECEIPT_DECLARATION = sql<boolean>`(transactions.receipt_count > 0 and (
  select count(*) > 0 from receipts
  where transaction_id = transactions.id and kind = 'lost_receipt_declaration' and deleted_at is null
))`;

/** Selects the columns that toTransaction needs. */
export function selectTransactions(database: Database) {
  return database
    .selectFrom('transactions')
    .innerJoin('cards', 'cards.id', 'transactions.cardId')
    .innerJoin('users', 'users.id', 'transactions.holderId')
    .select([
      'transactions.id',
      'transactions.companyId',
      'transactions.cardId',
      'cards.type as cardType',
      'cards.last4 as cardLast4',
      'transactions.holderId',
      'users.fullName as holderName',
      'transactions.issuerRef',
      'transactions.kind',
      'transactions.status',
      'transactions.declineReason',
      'transactions.shortfallMinor',
      'transactions.merchantName',
      'transactions.merchantCategory',
      'transactions.amountMinor',
      'transactions.currency',
      'transactions.originalAmountMinor',
      'transactions.originalCurrency',
      'transactions.authorizedMinor',
      'transactions.heldMinor',
      'transactions.refundedMinor',
      'transactions.linkedPurchaseId',
      'transactions.cashbackMinor',
      'transactions.comment',
      'transactions.receiptCount',
      HAS_LOST_RECEIPT_DECLARATION.as('hasLostReceiptDeclaration'),
      'transactions.isReceiptMissing',
      'transactions.occurredAt',
      'transactions.settledAt',
      'transactions.exportedAt',
    ]);
}

type TransactionRow = InferResult<ReturnType<typeof selectTransactions>>[number];

export function toTransaction({ companyId, ...row }: TransactionRow): Transaction {
  return {
    ...row,
    receiptRequired: row.kind === 'purchase' && row.status === 'settled',
    occurredAt: row.occurredAt.toISOString(),
    settledAt: row.settledAt?.toISOString() ?? null,
    exportedAt: row.exportedAt?.toISOString() ?? null,
  };
}

export async function getTransaction(context: ServerContext, actor: Actor, id: string): Promise<Transaction> {
  const row = await selectTransactions(context.database).where('transactions.id', '=', id).executeTakeFirst();
  if (!row || !canAccess(actor, row)) throw createNotFoundError('Transaction', id);
  return toTransaction(row);
}
