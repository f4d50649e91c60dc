import { normalizeSearchText } from '@corporate-card/core/search-text';
import type { SettlementFacts, TransactionFacts } from './payment.ts';

type SettledTransaction = TransactionFacts & { settlementFacts: SettlementFacts };

export interface RefundLinks {
  purchaseIdsByRefundId: Map<string, string>;
  refundedMinorByPurchaseId: Map<string, number>;
}

function compareByIssuerOrder(
  { settlementFacts: left }: SettledTransaction,
  { settlementFacts: right }: SettledTransaction,
) {
  if (left.occurredAt !== right.occurredAt) return left.occurredAt < right.occurredAt ? -1 : 1;
  return left.issuerRef < right.issuerRef ? -1 : 1;
}

/** Links each refund, wholly or not at all, to the first capture of the payment that can take it. */
export function linkRefunds(payment: TransactionFacts[]): RefundLinks {
  const settled = payment
    .filter((transaction): transaction is SettledTransaction => transaction.settlementFacts !== null)
    .sort(compareByIssuerOrder);
  const purchases = settled.filter(({ kind }) => kind === 'purchase');
  const links: RefundLinks = { purchaseIdsByRefundId: new Map(), refundedMinorByPurchaseId: new Map() };
  const getRefundedMinor = (purchaseId: string) => links.refundedMinorByPurchaseId.get(purchaseId) ?? 0;

  for (const refund of settled.filter(({ kind }) => kind === 'refund')) {
    const refundMinor = refund.settlementFacts.amountMinor;
    const purchase = purchases.find(
      (candidate) =>
        candidate.cardId === refund.cardId &&
        normalizeSearchText(candidate.merchantName) === normalizeSearchText(refund.merchantName) &&
        getRefundedMinor(candidate.id) + refundMinor <= candidate.settlementFacts.amountMinor,
    );
    if (!purchase) continue;
    links.purchaseIdsByRefundId.set(refund.id, purchase.id);
    links.refundedMinorByPurchaseId.set(purchase.id, getRefundedMinor(purchase.id) + refundMinor);
  }
  return links;
}
