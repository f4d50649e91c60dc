import { isDeepStrictEqual } from 'node:util';
import { isValidAccount } from '@corporate-card/core/ledger-accounts';
import {
  type AccountingTransaction,
  type ExportSettings,
  type UpdateCodingInput,
  updateCodingSchema,
  type VatLine,
} from '@corporate-card/core/schemas/accounting';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { assertNotExported, lockTransaction } from '../receipts/transaction-edits.ts';
import { selectAccountingTransactions, toAccountingTransaction } from './accounting-transactions.ts';
import { sumVatLines } from './effective-coding.ts';
import { getAccountingSettings } from './settings.ts';

interface ReceiptVat {
  transactionId: string;
  receiptId: string;
  currency: string;
  vatLines: VatLine[];
}

function assertValidCoding(
  { account, vatLines }: UpdateCodingInput,
  amountMinor: number,
  settings: ExportSettings,
): void {
  if (account !== null && !isValidAccount(account, settings)) {
    throw new DomainError(
      'account_invalid',
      `account must have at most ${settings.accountLength + 1} digits, received "${account}"`,
    );
  }
  const sumMinor = sumVatLines(vatLines);
  if (vatLines.length > 0 && sumMinor !== Math.abs(amountMinor)) {
    throw new DomainError(
      'vat_sum_mismatch',
      `vatLines must add up to ${Math.abs(amountMinor)}, received ${sumMinor}`,
    );
  }
}

function isSameCoding(input: UpdateCodingInput, current: AccountingTransaction): boolean {
  const isSameAccount = input.account === null ? current.isDefaultAccount : input.account === current.account;
  return (
    isSameAccount &&
    input.costCentre === current.costCentre &&
    isDeepStrictEqual(input.vatLines, current.vatLines)
  );
}

export async function updateCoding(
  context: ServerContext,
  actor: Actor,
  transactionId: string,
  input: UpdateCodingInput,
): Promise<AccountingTransaction> {
  const settings = await getAccountingSettings(context.database, actor);
  return context.database.transaction().execute(async (database) => {
    async function getCodedTransaction(): Promise<AccountingTransaction> {
      const row = await selectAccountingTransactions(database)
        .where('transactions.id', '=', transactionId)
        .where('transactions.companyId', '=', actor.companyId)
        .executeTakeFirstOrThrow(() => createNotFoundError('Transaction', transactionId));
      return toAccountingTransaction(row, settings, actor.timeZone);
    }

    await lockTransaction(database, transactionId);
    const current = await getCodedTransaction();
    const { transaction, vatSource } = current;
    // Saving the same values succeeds on a locked transaction, as it precedes the retry of a failed export.
    if (transaction.exportedAt && isSameCoding(input, current)) return current;
    assertNotExported(transaction);
    assertValidCoding(input, transaction.amountMinor, settings);

    // Saving only an account or a cost centre leaves the VAT lines open for a later receipt.
    const hasDecidedVat = input.vatLines.length > 0 || vatSource !== null;
    const values = {
      ...input,
      vatLines: JSON.stringify(input.vatLines),
      vatSource: hasDecidedVat ? ('admin' as const) : null,
      vatReceiptId: null,
      editedAt: context.clock.now(),
    };
    await database
      .insertInto('transactionCodings')
      .values({ transactionId, ...values })
      .onConflict((conflict) => conflict.column('transactionId').doUpdateSet(values))
      .execute();
    return getCodedTransaction();
  });
}

/**
 * Stores the VAT lines that were read from a receipt. They apply while that receipt is attached and they
 * add up to the transaction's amount. They never replace an admin's lines or change an exported transaction.
 */
export async function prefillVatLines(database: Database, receiptVat: ReceiptVat): Promise<void> {
  if (!database.isTransaction) {
    await database.transaction().execute((transaction) => prefillVatLines(transaction, receiptVat));
    return;
  }
  const { transactionId, receiptId, currency, vatLines } = receiptVat;
  if (vatLines.length === 0 || !updateCodingSchema.shape.vatLines.safeParse(vatLines).success) return;

  const { exportedAt } = await lockTransaction(database, transactionId);
  const transaction = await database
    .selectFrom('transactions')
    .select(['currency', 'amountMinor', 'settledAt'])
    .where('id', '=', transactionId)
    .executeTakeFirstOrThrow();
  // The amount of a pending transaction can still change.
  const fitsAmount =
    transaction.settledAt === null || sumVatLines(vatLines) === Math.abs(transaction.amountMinor);
  if (exportedAt || currency !== transaction.currency || !fitsAmount) return;

  const values = {
    vatLines: JSON.stringify(vatLines),
    vatSource: 'receipt',
    vatReceiptId: receiptId,
  } as const;
  await database
    .insertInto('transactionCodings')
    .values({ transactionId, ...values })
    .onConflict((conflict) =>
      conflict
        .column('transactionId')
        .doUpdateSet(values)
        .where('transactionCodings.vatSource', 'is distinct from', 'admin'),
    )
    .execute();
}
