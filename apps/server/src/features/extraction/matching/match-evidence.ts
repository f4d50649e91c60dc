import { DAY_MS, MINUTE_MS } from '../../../durations.ts';
import type { ExtractedReceipt } from '../extracted-receipt.ts';
import { isDollarCurrency } from '../text/find-currency.ts';
import { mentionsMerchant, type TokenizedText } from './merchant-match.ts';

const MAX_TIP_RATIO = 0.3;

export interface MatchCandidate {
  id: string;
  merchantName: string;
  amountMinor: number;
  currency: string;
  originalAmountMinor: number | null;
  originalCurrency: string | null;
  /** The date and the time (HH:MM) of the payment in the company's time zone. */
  localDate: string;
  localTime: string;
  receiptCount: number;
}

/** `similar` is the same number in another currency, or a number that differs in one digit. */
export type AmountEvidence = 'total' | 'alternative_total' | 'tip' | 'similar' | 'none';

export interface MatchEvidence {
  amount: AmountEvidence;
  /** Days between the receipt and the payment; Infinity without a date. */
  dayDistance: number;
  /** Minutes between the receipt's time and the payment; Infinity without a time. */
  minuteDistance: number;
  /** The payment's date is another reading of the receipt's date, or one digit from an unconfirmed one. */
  isAlternativeDate: boolean;
  isMerchantMentioned: boolean;
}

function differsInOneCharacter(first: string, second: string): boolean {
  return (
    first.length === second.length &&
    Array.from(first).filter((character, index) => character !== second[index]).length === 1
  );
}

/** A printed `$` is extracted as USD but stands for any dollar. */
function isCompatibleCurrency({ currency, source }: ExtractedReceipt, chargedCurrency: string): boolean {
  if (currency === null || currency === chargedCurrency) return true;
  return currency === 'USD' && source !== 'e_invoice' && isDollarCurrency(chargedCurrency);
}

function compareAmounts(receipt: ExtractedReceipt, candidate: MatchCandidate): AmountEvidence {
  const { totalMinor } = receipt;
  if (totalMinor === null) return 'none';
  // The merchant printed the amount that it charged, not what the issuer converted it to.
  const chargedMinor = candidate.originalAmountMinor ?? candidate.amountMinor;
  const isBilledAmount = receipt.currency === candidate.currency && totalMinor === candidate.amountMinor;
  if (isBilledAmount) return 'total';

  if (isCompatibleCurrency(receipt, candidate.originalCurrency ?? candidate.currency)) {
    if (totalMinor === chargedMinor) return 'total';
    if (receipt.alternativeTotalsMinor.includes(chargedMinor)) return 'alternative_total';
    if (chargedMinor > totalMinor && chargedMinor <= totalMinor * (1 + MAX_TIP_RATIO)) return 'tip';
  }
  const isMisread =
    receipt.source === 'ocr' && differsInOneCharacter(String(totalMinor), String(chargedMinor));
  return isMisread || Math.abs(totalMinor) === Math.abs(chargedMinor) ? 'similar' : 'none';
}

export function getDayDistance(firstDate: string, secondDate: string): number {
  return Math.abs(Date.parse(firstDate) - Date.parse(secondDate)) / DAY_MS;
}

export function collectEvidence(
  receipt: ExtractedReceipt,
  receiptText: TokenizedText,
  candidate: MatchCandidate,
): MatchEvidence {
  const { date, time } = receipt;
  const paymentTimeMs = Date.parse(`${candidate.localDate}T${candidate.localTime}Z`);
  return {
    amount: compareAmounts(receipt, candidate),
    dayDistance: date ? getDayDistance(date, candidate.localDate) : Infinity,
    minuteDistance:
      date && time ? Math.abs(Date.parse(`${date}T${time}Z`) - paymentTimeMs) / MINUTE_MS : Infinity,
    isAlternativeDate:
      receipt.alternativeDates.includes(candidate.localDate) ||
      (!receipt.isDateConfirmed && differsInOneCharacter(date ?? '', candidate.localDate)),
    isMerchantMentioned: mentionsMerchant(receiptText, candidate.merchantName),
  };
}
