import { getCalendarDate } from '@corporate-card/core/periods';
import type {
  AccountingStatus,
  AccountingTransaction,
  ExportSettings,
  VatLine,
} from '@corporate-card/core/schemas/accounting';
import type { InferResult, NotNull } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { selectTransactions, toTransaction } from '../transactions/transaction-queries.ts';

/** Selects posted transactions with their coding and export state. Holds and declines are never booked. */
export function selectAccountingTransactions(database: Database) {
  return selectTransactions(database)
    .leftJoin('transactionCodings as codings', 'codings.transactionId', 'transactions.id')
    .leftJoin('exportItems', 'exportItems.id', 'transactions.id')
    .select(['codings.account', 'codings.costCentre', 'codings.vatLines', 'codings.vatSource'])
    .select(['exportItems.exportId', 'exportItems.failure'])
    .select((builder) => {
      const receipts = builder
        .selectFrom('receipts')
        .select('receipts.id')
        .whereRef('receipts.transactionId', '=', 'transactions.id')
        .where('receipts.deletedAt', 'is', null);
      return [
        builder.exists(receipts.where('receipts.kind', '=', 'lost_receipt_declaration')).as('hasDeclaration'),
        builder
          .exists(receipts.whereRef('receipts.id', '=', 'codings.vatReceiptId'))
          .as('isVatReceiptAttached'),
      ];
    })
    .where('transactions.settledAt', 'is not', null)
    .$narrowType<{ settledAt: NotNull }>();
}

type AccountingRow = InferResult<ReturnType<typeof selectAccountingTransactions>>[number];

export function sumVatLines(vatLines: VatLine[]): number {
  return vatLines.reduce((sum, line) => sum + line.grossMinor, 0);
}

export function getAccountingStatus(state: {
  isFailed: boolean;
  isExported: boolean;
  isReceiptMissing: boolean;
}): AccountingStatus {
  if (state.isFailed) return 'failed';
  if (state.isExported) return 'exported';
  return state.isReceiptMissing ? 'missing_receipt' : 'ready';
}

export function toAccountingTransaction(
  row: AccountingRow,
  settings: ExportSettings,
  timeZone: string,
): AccountingTransaction {
  const {
    account,
    costCentre,
    vatSource,
    exportId,
    failure,
    hasDeclaration,
    isVatReceiptAttached,
    vatLines: storedLines,
    ...transaction
  } = row;
  const vatLines = storedLines ?? [];
  // Since the lines were read, the receipt may have been removed or the hold captured for another amount.
  const isVatOutdated =
    vatSource === 'receipt' && (!isVatReceiptAttached || sumVatLines(vatLines) !== Math.abs(row.amountMinor));
  return {
    transaction: toTransaction(transaction),
    status: getAccountingStatus({
      isFailed: failure !== null,
      isExported: row.exportedAt !== null,
      isReceiptMissing: row.isReceiptMissing,
    }),
    failure,
    exportId,
    postedOn: getCalendarDate(row.settledAt, timeZone),
    hasLostReceiptDeclaration: Boolean(hasDeclaration),
    account: account ?? settings.categoryAccounts[row.merchantCategory],
    isDefaultAccount: account === null,
    costCentre,
    vatLines: isVatOutdated ? [] : vatLines,
    vatSource: isVatOutdated ? null : vatSource,
  };
}
