import type { Locale } from '@corporate-card/core/locales';
import { formatMoney } from '@corporate-card/core/money';
import { defineTexts } from '@corporate-card/core/texts/define-texts';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import { MAX_INVOICE_DAY_DISTANCE } from '../extraction/matching/match-receipt.ts';
import type { TransactionChange } from '../ledger/topics.ts';
import { type NotificationText, notifyUser } from '../notifications/notify-user.ts';
import { attachReceipt } from '../receipts/attach-receipt.ts';
import { publishInboxChange } from '../receipts/receipt-changes.ts';
import { type ReceiptWithExtraction, selectInboxReceipts } from './extraction-queries.ts';
import { findOriginals } from './find-originals.ts';
import { type CandidateTransaction, matchTransactions } from './match-transactions.ts';
import { prefillReceiptVat } from './prefill-vat.ts';

const TEXTS = defineTexts({ en: { title: 'Receipt attached' }, de: { title: 'Beleg zugeordnet' } });

function getNotificationText(transaction: CandidateTransaction, locale: Locale): NotificationText {
  const payment = `${transaction.merchantName} · ${formatMoney(transaction.amountMinor, transaction.currency, locale)}`;
  return { title: TEXTS[locale].title, body: payment };
}

async function findCertainMatch(
  database: Database,
  receipt: ReceiptWithExtraction,
): Promise<CandidateTransaction | null> {
  const certainMatch = (await matchTransactions(database, [receipt])).get(receipt.id)?.certainMatch;
  if (!certainMatch) return null;
  const isDuplicate = (await findOriginals(database, [receipt])).has(receipt.id);
  return isDuplicate ? null : certainMatch;
}

/** Runs under the transaction's row lock, and rejects a match that a concurrent change made obsolete. */
async function recordMatch(
  database: Database,
  receipt: ReceiptWithExtraction,
  transaction: CandidateTransaction,
  matchedAt: Date,
): Promise<void> {
  const { receiptCount } = await database
    .selectFrom('transactions')
    .select('receiptCount')
    .where('id', '=', transaction.id)
    .executeTakeFirstOrThrow();
  const insertedMatch = await database
    .insertInto('automaticMatches')
    .values({ receiptId: receipt.id, transactionId: transaction.id, ownerId: receipt.ownerId, matchedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('receiptId')
    .executeTakeFirst();
  if (receiptCount > 0 || !insertedMatch) {
    throw new DomainError('conflict', `Transaction ${transaction.id} no longer needs receipt ${receipt.id}`);
  }
  await prefillReceiptVat(database, receipt.id);
  await notifyUser(database, {
    userId: receipt.ownerId,
    kind: 'receipts',
    target: { type: 'inbox' },
    getText: (locale) => getNotificationText(transaction, locale),
  });
}

async function attachMatch(
  context: ServerContext,
  receipt: ReceiptWithExtraction,
  transaction: CandidateTransaction,
): Promise<void> {
  try {
    await attachReceipt(context, {
      receiptId: receipt.id,
      transactionId: transaction.id,
      beforeCommit: (database) => recordMatch(database, receipt, transaction, context.clock.now()),
    });
  } catch (error) {
    // A user or an export changed the receipt or the transaction first, and that change takes precedence.
    if (!(error instanceof DomainError)) throw error;
  }
}

export async function attachIfCertain(context: ServerContext, receipt: ReceiptWithExtraction): Promise<void> {
  const transaction = await findCertainMatch(context.database, receipt);
  if (transaction) await attachMatch(context, receipt, transaction);
}

async function listReceiptsNearPayment(database: Database, { holderId, transactionId }: TransactionChange) {
  const receiptDate = sql<string>`(receipt_extractions.result ->> 'date')::date`;
  return selectInboxReceipts(database, holderId)
    .innerJoin('transactions', (join) => join.on('transactions.id', '=', transactionId))
    .select(['transactions.amountMinor', 'transactions.originalAmountMinor'])
    .where(sql<number>`abs(${receiptDate} - transactions.spend_date)`, '<=', MAX_INVOICE_DAY_DISTANCE)
    .execute();
}

function statesPaymentAmount({
  extraction,
  amountMinor,
  originalAmountMinor,
}: ReceiptWithExtraction & Pick<CandidateTransaction, 'amountMinor' | 'originalAmountMinor'>): boolean {
  const totals = extraction ? [extraction.totalMinor, ...extraction.alternativeTotalsMinor] : [];
  return totals.includes(amountMinor) || totals.includes(originalAmountMinor ?? amountMinor);
}

/** Attaches the receipt that was waiting for a payment. If two different receipts fit it, the user decides. */
export async function attachWaitingReceipt(context: ServerContext, change: TransactionChange): Promise<void> {
  const receipts = await listReceiptsNearPayment(context.database, change);
  const matches: { receipt: ReceiptWithExtraction; transaction: CandidateTransaction }[] = [];
  for (const receipt of receipts.filter(statesPaymentAmount)) {
    const transaction = await findCertainMatch(context.database, receipt);
    if (transaction?.id === change.transactionId) matches.push({ receipt, transaction });
  }
  const [match, secondMatch] = matches;
  if (match && !secondMatch) {
    await attachMatch(context, match.receipt, match.transaction);
  } else if (receipts[0]) {
    // The payment may be a new suggestion.
    publishInboxChange(context, receipts[0]);
  }
}
