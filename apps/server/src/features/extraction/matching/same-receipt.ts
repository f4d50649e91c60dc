import type { ExtractedReceipt } from '../extracted-receipt.ts';

const MIN_SHARED_TOKEN_RATIO = 0.4;

/** The share of the shorter text's tokens that the other text has too. */
function getSharedTokenRatio(firstText: string, secondText: string): number {
  const getTokens = (text: string) => new Set(text.split(' ').filter((token) => token.length >= 3));
  const [firstTokens, secondTokens] = [getTokens(firstText), getTokens(secondText)];
  return (
    firstTokens.intersection(secondTokens).size / Math.max(1, Math.min(firstTokens.size, secondTokens.size))
  );
}

/** True if two different files show one receipt, such as two photos of it. */
export function isSameReceipt(first: ExtractedReceipt, second: ExtractedReceipt): boolean {
  if (first.totalMinor === null || first.totalMinor !== second.totalMinor) return false;
  if (first.date === null || first.date !== second.date) return false;
  if (first.source === second.source && first.documentId && second.documentId) {
    return first.documentId === second.documentId;
  }
  if (first.time && second.time && first.time !== second.time) return false;
  return getSharedTokenRatio(first.searchText, second.searchText) >= MIN_SHARED_TOKEN_RATIO;
}
