import type { AccountingTransaction, VatLine } from '@corporate-card/core/schemas/accounting';
import { sql } from 'kysely';

/** A null account stands for the account of the transaction's category. */
type Coding = Pick<AccountingTransaction, 'costCentre' | 'vatLines' | 'vatSource'> & {
  account: string | null;
};

interface StoredCoding extends Coding {
  /** Of the coded transaction, without its sign. */
  amountMinor: number;
  isEditedByAdmin: boolean;
  isVatReceiptAttached: boolean;
}

const EMPTY_CODING: Coding = { account: null, costCentre: null, vatLines: [], vatSource: null };

export function selectStoredCoding(idColumn: 'transactions.id' | 'transactions.linkedPurchaseId') {
  return sql<StoredCoding | null>`(
    select json_build_object(
      'account', account, 'costCentre', cost_centre, 'vatLines', vat_lines, 'vatSource', vat_source,
      'amountMinor', abs(coded.amount_minor), 'isEditedByAdmin', edited_at is not null,
      'isVatReceiptAttached', exists(
        select from receipts where id = vat_receipt_id and transaction_id = coded.id and deleted_at is null))
    from transaction_codings join transactions as coded on coded.id = transaction_id
    where transaction_id = ${sql.ref(idColumn)}
  )`;
}

export function sumVatLines(vatLines: VatLine[]): number {
  return vatLines.reduce((sum, line) => sum + line.grossMinor, 0);
}

/** Since the lines were read, the receipt may have been removed or the hold captured for another amount. */
function removeOutdatedVat(stored: StoredCoding): Coding {
  const { account, costCentre, vatLines, vatSource, isVatReceiptAttached, amountMinor } = stored;
  const isOutdated =
    vatSource === 'receipt' && (!isVatReceiptAttached || sumVatLines(vatLines) !== amountMinor);
  return isOutdated ? { ...EMPTY_CODING, account, costCentre } : { account, costCentre, vatLines, vatSource };
}

/** A partial refund of a bill with several rates gets no lines: only its credit note tells the split. */
function deriveRefundVatLines(purchaseLines: VatLine[], refundedMinor: number): VatLine[] {
  if (sumVatLines(purchaseLines) === refundedMinor) return purchaseLines;
  const rates = new Set(purchaseLines.map((line) => line.rateBasisPoints));
  if (rates.size !== 1) return [];
  return [...rates].map((rateBasisPoints) => ({ rateBasisPoints, grossMinor: refundedMinor }));
}

/** Until an admin edits it, a linked refund reverses the account, cost centre and input VAT of its purchase. */
export function getEffectiveCoding(
  amountMinor: number,
  storedCoding: StoredCoding | null,
  storedPurchaseCoding: StoredCoding | null,
): Coding {
  const coding = storedCoding ? removeOutdatedVat(storedCoding) : EMPTY_CODING;
  if (!storedPurchaseCoding || storedCoding?.isEditedByAdmin) return coding;

  const { account, costCentre, vatLines } = removeOutdatedVat(storedPurchaseCoding);
  if (coding.vatLines.length > 0) return { ...coding, account, costCentre };
  return {
    account,
    costCentre,
    vatLines: deriveRefundVatLines(vatLines, Math.abs(amountMinor)),
    vatSource: null,
  };
}
