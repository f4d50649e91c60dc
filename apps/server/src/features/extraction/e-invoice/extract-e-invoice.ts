import type { ExtractedReceipt } from '../extracted-receipt.ts';
import { MAX_MERCHANT_NAME_LENGTH } from '../text/find-merchant.ts';
import { createSearchText } from '../text/search-text.ts';
import { parseEInvoice } from './parse-e-invoice.ts';

export function extractEInvoice(content: Uint8Array): ExtractedReceipt {
  const { seller, grossMinor, dueMinor, ...invoice } = parseEInvoice(content);
  const sign = invoice.isCreditNote && grossMinor > 0 ? -1 : 1;
  return {
    source: 'e_invoice',
    documentType: 'invoice',
    totalMinor: sign * grossMinor,
    // After a prepayment or rounding, the card pays the amount due.
    alternativeTotalsMinor: dueMinor && dueMinor !== grossMinor ? [sign * dueMinor] : [],
    currency: invoice.currency,
    date: invoice.issueDate,
    alternativeDates: [],
    isDateConfirmed: true,
    time: null,
    merchantName: seller.name?.slice(0, MAX_MERCHANT_NAME_LENGTH).toWellFormed() ?? null,
    vatLines: invoice.taxes
      .map(({ rateBasisPoints, netMinor, taxMinor }) => ({
        rateBasisPoints,
        grossMinor: Math.sign(grossMinor) * (netMinor + taxMinor),
      }))
      .filter((line) => line.grossMinor > 0),
    documentId: invoice.number,
    searchText: createSearchText([seller.name, seller.tradingName].join(' ')),
  };
}
