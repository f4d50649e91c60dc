import { addDays } from '@corporate-card/core/periods';
import { type ExpressionBuilder, type InferResult, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/types.ts';
import type { ExtractedReceipt } from '../extraction/extracted-receipt.ts';
import {
  matchReceipt,
  type MatchResult,
  MAX_INVOICE_DAY_DISTANCE,
} from '../extraction/matching/match-receipt.ts';
import type { ReceiptWithExtraction } from './extraction-queries.ts';

const SEARCH_DAY_DISTANCE = 45;
const MAX_CANDIDATE_COUNT = 200;

type TransactionExpressions = ExpressionBuilder<DB, 'transactions'>;

/** Declined payments and released holds cost nothing, so they have no receipt. */
function isChargedTransaction(row: TransactionExpressions) {
  return row('transactions.status', '=', 'pending').or('transactions.settledAt', 'is not', null);
}

function occursNear(row: TransactionExpressions, date: string, dayDistance: number) {
  // The extra days cover every time zone.
  const start = new Date(addDays(date, -dayDistance - 1));
  return row.between('transactions.occurredAt', start, new Date(addDays(date, dayDistance + 2)));
}

function hasStatedAmount(
  row: TransactionExpressions,
  { totalMinor, alternativeTotalsMinor }: ExtractedReceipt,
) {
  const amounts = [totalMinor ?? 0, ...alternativeTotalsMinor].map(Math.abs);
  return row.or([
    row(row.fn<number>('abs', ['transactions.amountMinor']), 'in', amounts),
    row(
      row.fn<number>('abs', [
        row.fn.coalesce('transactions.originalAmountMinor', 'transactions.amountMinor'),
      ]),
      'in',
      amounts,
    ),
  ]);
}

/**
 * The owner's payments of the days around the receipt's date, and those of an equal amount in the weeks around
 * that date or the upload. Exported ones are included: one of them may be the receipt's true match.
 */
function selectCandidates(database: Database, receipt: ReceiptWithExtraction, extraction: ExtractedReceipt) {
  const uploadDate = receipt.createdAt.toISOString().slice(0, 10);
  const date = extraction.date ?? uploadDate;
  const timeZone = database.selectFrom('companies').select('timeZone').where('id', '=', receipt.companyId);
  const undoneTransactionIds = database
    .selectFrom('automaticMatches')
    .select('transactionId')
    .where('receiptId', '=', receipt.id)
    .where('undoneAt', 'is not', null);
  return database
    .selectFrom('transactions')
    .select(['id', 'merchantName', 'amountMinor', 'currency', 'originalAmountMinor', 'originalCurrency'])
    .select(['receiptCount', 'exportedAt', 'spendDate as localDate'])
    .select(sql<string>`to_char(occurred_at at time zone ${timeZone}, 'HH24:MI')`.as('localTime'))
    .select((row) => row('id', 'in', undoneTransactionIds).as('isUndone'))
    .where('holderId', '=', receipt.ownerId)
    .where(isChargedTransaction)
    .where((row) =>
      occursNear(row, date, SEARCH_DAY_DISTANCE).or(occursNear(row, uploadDate, SEARCH_DAY_DISTANCE)),
    )
    .where((row) => hasStatedAmount(row, extraction).or(occursNear(row, date, MAX_INVOICE_DAY_DISTANCE)))
    .orderBy((row) => hasStatedAmount(row, extraction), 'desc')
    .orderBy(sql`abs(spend_date - ${date}::date)`)
    .orderBy('occurredAt', 'desc')
    .limit(MAX_CANDIDATE_COUNT);
}

export type CandidateTransaction = InferResult<ReturnType<typeof selectCandidates>>[number];

/** Matches a receipt with its owner's transactions. An undone match remains a suggestion but is never certain. */
export async function matchTransactions(
  database: Database,
  receipt: ReceiptWithExtraction,
): Promise<MatchResult<CandidateTransaction>> {
  if (!receipt.extraction) return { certainMatch: null, suggestions: [] };
  const candidates = await selectCandidates(database, receipt, receipt.extraction).execute();
  const { certainMatch, suggestions } = matchReceipt(receipt.extraction, candidates);
  return {
    certainMatch: certainMatch?.exportedAt || certainMatch?.isUndone ? null : certainMatch,
    suggestions: suggestions.filter(({ candidate }) => candidate.exportedAt === null),
  };
}
