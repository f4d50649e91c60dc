import { updateCodingSchema, type VatLine } from '@corporate-card/core/schemas/accounting';
import type { Database } from '../../database/connection.ts';
import { lockTransaction } from '../receipts/transaction-edits.ts';
import { sumVatLines } from './effective-coding.ts';

interface ReceiptVat {
  transactionId: string;
  receiptId: string;
  currency: string;
  vatLines: VatLine[];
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
