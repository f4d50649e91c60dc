import { type InferResult, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import {
  matchReceipt,
  type MatchResult,
  MAX_INVOICE_DAY_DISTANCE,
} from '../extraction/matching/match-receipt.ts';
import type { ReceiptWithExtraction } from './extraction-queries.ts';

const SEARCH_DAY_DISTANCE = 45;
const MAX_CANDIDATE_COUNT = 200;

// Declined payments and released holds cost nothing, so they have no receipt.
const IS_CHARGED = sql<boolean>`(status = 'pending' or settled_at is not null)`;
const HAS_STATED_AMOUNT = sql<boolean>`(
  abs(amount_minor) = any(searches.amounts) or abs(original_amount_minor) = any(searches.amounts)
) is true`;
const IS_UNDONE = sql<boolean>`id in (
  select transaction_id from automatic_matches where receipt_id = searches.receipt_id and undone_at is not null
)`;

function isNearDate(midnightColumn: 'receiptMidnight' | 'uploadMidnight', dayDistance: number) {
  const midnight = sql.ref(`searches.${midnightColumn}`);
  const toInterval = (dayCount: number) => sql`make_interval(hours => ${24 * dayCount})`;
  // The extra days cover every time zone.
  return sql<boolean>`occurred_at between ${midnight} - ${toInterval(dayDistance + 1)} and ${midnight} + ${toInterval(dayDistance + 2)}`;
}

function toSearchRow({
  id,
  ownerId,
  companyId,
  createdAt,
  extraction,
}: ReceiptWithExtraction): RawBuilder<unknown> {
  const uploadDate = createdAt.toISOString().slice(0, 10);
  const date = extraction?.date ?? uploadDate;
  const amounts = [extraction?.totalMinor ?? 0, ...(extraction?.alternativeTotalsMinor ?? [])].map(Math.abs);
  return sql`(
    ${id}::uuid, ${ownerId}::uuid, ${companyId}::uuid, ${date}::date,
    ${new Date(date)}::timestamptz, ${new Date(uploadDate)}::timestamptz, ${amounts}::bigint[]
  )`;
}

/**
 * For each receipt, the owner's payments of the days around its date, and those of an equal amount in the weeks
 * around that date or the upload. Exported ones are included: one of them may be the receipt's true match.
 */
function selectCandidates(database: Database, receipts: ReceiptWithExtraction[]) {
  const searchRows = sql.join(receipts.map(toSearchRow));
  const searches = sql<{ receiptId: string; companyId: string }>`(values ${searchRows})`.as<'searches'>(
    sql`searches (receipt_id, owner_id, company_id, date, receipt_midnight, upload_midnight, amounts)`,
  );
  const candidates = database
    .selectFrom('transactions')
    .select(['id', 'merchantName', 'amountMinor', 'currency', 'originalAmountMinor', 'originalCurrency'])
    .select(['receiptCount', 'exportedAt', 'spendDate as localDate', IS_UNDONE.as('isUndone')])
    .select(sql<string>`to_char(occurred_at at time zone companies.time_zone, 'HH24:MI')`.as('localTime'))
    .select('occurredAt')
    .where('holderId', '=', sql.ref<string>('searches.ownerId'))
    .where(IS_CHARGED)
    .where((row) =>
      row.or([
        isNearDate('receiptMidnight', SEARCH_DAY_DISTANCE),
        isNearDate('uploadMidnight', SEARCH_DAY_DISTANCE),
      ]),
    )
    .where((row) => row.or([HAS_STATED_AMOUNT, isNearDate('receiptMidnight', MAX_INVOICE_DAY_DISTANCE)]))
    .orderBy(HAS_STATED_AMOUNT, 'desc')
    .orderBy(sql`abs(spend_date - searches.date)`)
    .orderBy('occurredAt', 'desc')
    .limit(MAX_CANDIDATE_COUNT);
  return database
    .selectFrom(searches)
    .innerJoin('companies', 'companies.id', 'searches.companyId')
    .crossJoinLateral(candidates.as('candidates'))
    .select('searches.receiptId')
    .selectAll('candidates')
    .orderBy('candidates.occurredAt', 'desc');
}

export type CandidateTransaction = InferResult<ReturnType<typeof selectCandidates>>[number];

function matchCandidates(
  { extraction }: ReceiptWithExtraction,
  candidates: CandidateTransaction[] = [],
): MatchResult<CandidateTransaction> {
  if (!extraction) return { certainMatch: null, suggestions: [] };
  const { certainMatch, suggestions } = matchReceipt(extraction, candidates);
  return {
    certainMatch: certainMatch?.exportedAt || certainMatch?.isUndone ? null : certainMatch,
    suggestions: suggestions.filter(({ candidate }) => candidate.exportedAt === null),
  };
}

/**
 * Matches each receipt with its owner's transactions, in one query, and returns the results by receipt id.
 * An undone match remains a suggestion but is never certain.
 */
export async function matchTransactions(
  database: Database,
  receipts: ReceiptWithExtraction[],
): Promise<Map<string, MatchResult<CandidateTransaction>>> {
  const extractedReceipts = receipts.filter((receipt) => receipt.extraction);
  if (extractedReceipts.length === 0) return new Map();
  const rows = await selectCandidates(database, extractedReceipts).execute();
  const candidates = Map.groupBy(rows, (row) => row.receiptId);
  return new Map(
    extractedReceipts.map((receipt) => [receipt.id, matchCandidates(receipt, candidates.get(receipt.id))]),
  );
}
