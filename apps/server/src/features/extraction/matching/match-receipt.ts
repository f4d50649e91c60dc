import type { MatchSignal } from '@corporate-card/core/schemas/inbox';
import type { ExtractedReceipt } from '../extracted-receipt.ts';
import {
  type AmountEvidence,
  collectEvidence,
  getDayDistance,
  type MatchCandidate,
  type MatchEvidence,
} from './match-evidence.ts';
import { tokenizeSearchText } from './merchant-match.ts';

// Less than half a week, so that the window never reaches a weekly payment's neighbour.
export const MAX_INVOICE_DAY_DISTANCE = 3;
const TIME_TOLERANCE_MINUTES = 15;
const MAX_TIME_ZONE_MINUTES = 14 * 60;

const AMOUNT_SCORES: Record<AmountEvidence, number> = {
  total: 50,
  alternative_total: 40,
  tip: 15,
  similar: 15,
  none: 0,
};
const SAME_DAY_SCORE = 30;
const MAX_OTHER_DAY_SCORE = 24;
const ALTERNATIVE_DATE_SCORE = 15;
const MERCHANT_SCORE = 25;
const MAX_TIME_SCORE = 10;
const MISSING_RECEIPT_SCORE = 4;
const LIKELY_TIP_SCORE = 15;
const MIN_SUGGESTION_SCORE = 25;

export interface MatchResult<Candidate> {
  /** The transaction to attach the receipt to without the user's confirmation. */
  certainMatch: Candidate | null;
  /** Best first; of equally good ones, the latest. */
  suggestions: { candidate: Candidate; signals: MatchSignal[] }[];
}

interface Comparison<Candidate = MatchCandidate> {
  candidate: Candidate;
  evidence: MatchEvidence;
}

function hasEqualAmount({ amount }: MatchEvidence): boolean {
  return amount === 'total' || amount === 'alternative_total';
}

function isLikelyTip({ amount, dayDistance, isMerchantMentioned }: MatchEvidence): boolean {
  return amount === 'tip' && dayDistance === 0 && isMerchantMentioned;
}

function hasPlausibleDate(
  receipt: ExtractedReceipt,
  candidate: MatchCandidate,
  evidence: MatchEvidence,
): boolean {
  if (receipt.documentType === 'invoice') return evidence.dayDistance <= MAX_INVOICE_DAY_DISTANCE;
  // A till abroad has its own time zone, so its date can differ from the company's.
  const isAbroad = (candidate.originalCurrency ?? candidate.currency) !== candidate.currency;
  if (isAbroad && receipt.time !== null) return evidence.minuteDistance <= MAX_TIME_ZONE_MINUTES;
  return evidence.dayDistance === 0 || evidence.minuteDistance <= TIME_TOLERANCE_MINUTES;
}

/** An equal amount on a plausible date can be a coincidence. This is what rules one out. */
function isCorroborated(receipt: ExtractedReceipt, evidence: MatchEvidence): boolean {
  if (evidence.isMerchantMentioned) return true;
  if (evidence.amount !== 'total' || evidence.dayDistance > 0) return false;
  if (evidence.minuteDistance <= TIME_TOLERANCE_MINUTES) return true;
  // Many tills print the merchant only as a logo, which OCR cannot read. Multiples of ten coincide too often.
  const mayHaveUnreadLogo = receipt.source === 'ocr' || receipt.source === 'fiscal_code';
  return mayHaveUnreadLogo && (receipt.totalMinor ?? 0) % 10 !== 0;
}

/** True if another payment can be the receipt's total plus a tip, and fits at least as well otherwise. */
function hasTippedAlternative({ evidence }: Comparison, comparisons: Comparison[]): boolean {
  return comparisons.some(({ evidence: other }) => {
    if (!isLikelyTip(other)) return false;
    return (
      !evidence.isMerchantMentioned ||
      evidence.dayDistance > 0 ||
      other.minuteDistance < evidence.minuteDistance
    );
  });
}

/** An invoice for a purchase that recurs within a week can belong to a charge that has not arrived yet. */
function isFrequentPurchase({ candidate }: Comparison, comparisons: Comparison[]): boolean {
  return comparisons.some(
    (other) =>
      other.candidate !== candidate &&
      hasEqualAmount(other.evidence) &&
      other.evidence.isMerchantMentioned &&
      getDayDistance(other.candidate.localDate, candidate.localDate) <= 2 * MAX_INVOICE_DAY_DISTANCE,
  );
}

function findCertainMatch<Candidate extends MatchCandidate>(
  receipt: ExtractedReceipt,
  comparisons: Comparison<Candidate>[],
): Candidate | null {
  const matches = comparisons.filter(
    ({ candidate, evidence }) =>
      hasEqualAmount(evidence) &&
      (hasPlausibleDate(receipt, candidate, evidence) || evidence.isAlternativeDate),
  );
  const namedMatches = matches.filter(({ evidence }) => evidence.isMerchantMentioned);
  const [match, secondMatch] = namedMatches.length > 0 ? namedMatches : matches;
  if (!match || secondMatch || hasTippedAlternative(match, comparisons)) return null;

  const { candidate, evidence } = match;
  const isInvoiceOfOtherDay = receipt.documentType === 'invoice' && evidence.dayDistance > 0;
  if (isInvoiceOfOtherDay && isFrequentPurchase(match, comparisons)) return null;
  const isCertain = hasPlausibleDate(receipt, candidate, evidence) && isCorroborated(receipt, evidence);
  return isCertain && candidate.receiptCount === 0 ? candidate : null;
}

function scoreDate({ dayDistance, isAlternativeDate }: MatchEvidence): number {
  if (dayDistance === 0) return SAME_DAY_SCORE;
  const proximityScore = MAX_OTHER_DAY_SCORE / (1 + dayDistance / MAX_INVOICE_DAY_DISTANCE);
  return Math.max(isAlternativeDate ? ALTERNATIVE_DATE_SCORE : 0, proximityScore);
}

function scoreCandidate(candidate: MatchCandidate, evidence: MatchEvidence): number {
  const merchantScore = evidence.isMerchantMentioned ? MERCHANT_SCORE : 0;
  const timeScore = MAX_TIME_SCORE / (1 + evidence.minuteDistance / TIME_TOLERANCE_MINUTES);
  const missingReceiptScore = candidate.receiptCount === 0 ? MISSING_RECEIPT_SCORE : 0;
  // The same purchase in another week must not outrank today's payment with a tip.
  const tipScore = isLikelyTip(evidence) ? LIKELY_TIP_SCORE : 0;
  return (
    AMOUNT_SCORES[evidence.amount] +
    scoreDate(evidence) +
    merchantScore +
    timeScore +
    missingReceiptScore +
    tipScore
  );
}

function getSignals(evidence: MatchEvidence): MatchSignal[] {
  const signals: MatchSignal[] = [];
  if (hasEqualAmount(evidence)) signals.push('amount');
  if (evidence.amount === 'tip' && evidence.isMerchantMentioned) signals.push('tip');
  if (evidence.dayDistance === 0) signals.push('date');
  if (evidence.isMerchantMentioned) signals.push('merchant');
  return signals;
}

/** A wrong attachment is worse than none: in every doubtful case certainMatch is null. */
export function matchReceipt<Candidate extends MatchCandidate>(
  receipt: ExtractedReceipt,
  candidates: Candidate[],
): MatchResult<Candidate> {
  const receiptText = tokenizeSearchText(receipt.searchText);
  const comparisons = candidates.map((candidate) => ({
    candidate,
    evidence: collectEvidence(receipt, receiptText, candidate),
  }));
  // Beside a payment of the same amount, one that shares only the date is irrelevant.
  const hasAmountMatch = comparisons.some(({ evidence }) => hasEqualAmount(evidence));
  const suggestions = comparisons
    .filter(({ evidence }) => !hasAmountMatch || evidence.amount !== 'none' || evidence.isMerchantMentioned)
    .map(({ candidate, evidence }) => ({
      candidate,
      signals: getSignals(evidence),
      score: scoreCandidate(candidate, evidence),
    }))
    .filter(({ score, signals }) => score >= MIN_SUGGESTION_SCORE && signals.length > 0)
    .toSorted(
      (first, second) =>
        second.score - first.score || second.candidate.localDate.localeCompare(first.candidate.localDate),
    )
    .map(({ candidate, signals }) => ({ candidate, signals }));
  return { certainMatch: findCertainMatch(receipt, comparisons), suggestions };
}
