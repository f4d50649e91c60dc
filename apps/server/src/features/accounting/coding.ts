import { isDeepStrictEqual } from 'node:util';
import { isValidAccount } from '@corporate-card/core/ledger-accounts';
import type {
  AccountingTransaction,
  ExportSettings,
  UpdateCodingInput,
} from '@corporate-card/core/schemas/accounting';
import type { ServerContext } from '../../context.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { assertNotExported, lockTransaction } from '../receipts/transaction-edits.ts';
import { selectAccountingTransactions, toAccountingTransaction } from './accounting-transactions.ts';
import { sumVatLines } from './effective-coding.ts';
import { getAccountingSettings } from './settings.ts';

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
