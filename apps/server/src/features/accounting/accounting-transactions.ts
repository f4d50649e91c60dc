import { getCalendarDate } from '@corporate-card/core/periods';
import type {
  AccountingStatus,
  AccountingTransaction,
  ExportSettings,
} from '@corporate-card/core/schemas/accounting';
import { type InferResult, type NotNull, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { selectTransactions, toTransaction } from '../transactions/transaction-queries.ts';
import { getEffectiveCoding, selectStoredCoding } from './effective-coding.ts';

/** The category's account when the item was exported. The settings may have changed since. */
const EXPORTED_CATEGORY_ACCOUNT = sql<string | null>`(
  select settings -> 'categoryAccounts' ->> transactions.merchant_category
  from accounting_exports where id = export_items.export_id and export_items.status <> 'failed'
)`;

/** Selects posted transactions with their coding and export state. Holds and declines are never booked. */
export function selectAccountingTransactions(database: Database) {
  return selectTransactions(database)
    .leftJoin('exportItems', 'exportItems.id', 'transactions.id')
    .select(['exportItems.exportId', 'exportItems.status as itemStatus', 'exportItems.failure'])
    .select((row) => {
      const mealRecords = row
        .selectFrom('receipts')
        .select('receipts.id')
        .whereRef('receipts.transactionId', '=', 'transactions.id')
        .where('receipts.kind', '=', 'business_meal_record')
        .where('receipts.deletedAt', 'is', null);
      return [
        selectStoredCoding('transactions.id').as('coding'),
        selectStoredCoding('transactions.linkedPurchaseId').as('purchaseCoding'),
        EXPORTED_CATEGORY_ACCOUNT.as('exportedCategoryAccount'),
        row.exists(mealRecords).as('hasMealRecord'),
      ];
    })
    .where('transactions.settledAt', 'is not', null)
    .$narrowType<{ settledAt: NotNull }>();
}

type AccountingRow = InferResult<ReturnType<typeof selectAccountingTransactions>>[number];

export function getAccountingStatus(state: {
  isFailed: boolean;
  isPending: boolean;
  isExported: boolean;
  isReceiptMissing: boolean;
}): AccountingStatus {
  if (state.isFailed) return 'failed';
  if (state.isPending) return 'exporting';
  if (state.isExported) return 'exported';
  return state.isReceiptMissing ? 'missing_receipt' : 'ready';
}

export function toAccountingTransaction(
  row: AccountingRow,
  settings: ExportSettings,
  timeZone: string,
): AccountingTransaction {
  const {
    exportId,
    itemStatus,
    failure,
    coding,
    purchaseCoding,
    exportedCategoryAccount,
    hasMealRecord,
    ...transaction
  } = row;
  const { account, costCentre, vatLines, vatSource } = getEffectiveCoding(
    row.amountMinor,
    coding,
    purchaseCoding,
  );
  return {
    transaction: toTransaction(transaction),
    status: getAccountingStatus({
      isFailed: failure !== null,
      isPending: itemStatus === 'pending',
      isExported: row.exportedAt !== null,
      isReceiptMissing: row.isReceiptMissing,
    }),
    failure,
    exportId,
    postedOn: getCalendarDate(row.settledAt, timeZone),
    hasBusinessMealRecord: Boolean(hasMealRecord),
    account: account ?? exportedCategoryAccount ?? settings.categoryAccounts[row.merchantCategory],
    isDefaultAccount: account === null,
    costCentre,
    vatLines,
    vatSource,
  };
}
