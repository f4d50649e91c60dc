import { createSearchText } from '../text/search-text.ts';
import { isSimilarToken } from '../text/similar-tokens.ts';

const MIN_SUBSTRING_LENGTH = 5;
// Payment facilitators put their name first, as in "SQ *BLUE BOTTLE" or "PAYPAL *FIGMA".
const FACILITATOR_PATTERN =
  /^(paypal|pp|sq|sumup|zettle_?|iz|ztl|tst|sp|fs|paddle(\.net)?|mol|ccv|nyx|sur) ?\*/i;
const GENERIC_TOKENS = new Set(
  createSearchText(
    `the der die das le la les el il au zum zur am an im www com de gmbh ag kg se ltd inc llc co and und
     restaurant ristorante cafe bar hotel shop store markt market bistro pub bäckerei apotheke`,
  ).split(' '),
);

export interface TokenizedText {
  tokens: string[];
  textWithoutSpaces: string;
}

/** A receipt is compared with many merchants, so its searchText is split once. */
export function tokenizeSearchText(searchText: string): TokenizedText {
  return { tokens: searchText.split(' '), textWithoutSpaces: searchText.replaceAll(' ', '') };
}

function containsToken({ tokens, textWithoutSpaces }: TokenizedText, expectedToken: string): boolean {
  if (tokens.some((token) => isSimilarToken(token, expectedToken))) return true;
  // Card descriptors drop spaces, and OCR adds them.
  return expectedToken.length >= MIN_SUBSTRING_LENGTH && textWithoutSpaces.includes(expectedToken);
}

/**
 * True if a receipt names the merchant of a card transaction: by the first distinctive word, which is
 * the brand, or by all of the words after it. One later word is often the town, which every receipt there has.
 */
export function mentionsMerchant(receiptText: TokenizedText, merchantName: string): boolean {
  const tokens = createSearchText(merchantName.replace(FACILITATOR_PATTERN, ''))
    .split(' ')
    .filter((token) => token.length >= 2);
  const brandIndex = Math.max(
    0,
    tokens.findIndex((token) => !GENERIC_TOKENS.has(token)),
  );
  const [brandToken, ...laterTokens] = tokens.slice(brandIndex);
  if (!brandToken) return false;
  if (containsToken(receiptText, brandToken)) return true;
  const longTokens = laterTokens.filter((token) => token.length >= MIN_SUBSTRING_LENGTH);
  return longTokens.length >= 2 && longTokens.every((token) => containsToken(receiptText, token));
}
