import { createSearchText } from '../text/search-text.ts';
import { isSimilarToken } from '../text/similar-tokens.ts';

const MIN_SUBSTRING_LENGTH = 5;
// Payment facilitators put their name first, as in "SQ *BLUE BOTTLE" or "PAYPAL *FIGMA".
const FACILITATOR_PATTERN =
  /^(paypal|pp|sq|sumup|zettle_?|iz|ztl|tst|sp|fs|paddle(\.net)?|mol|ccv|nyx|sur) ?\*/i;
const GENERIC_TOKENS = new Set(
  createSearchText(
    `the der die das le la les el il au zum zur am an im www com de gmbh ag kg se ltd inc llc co and und
     restaurant ristorante cafe bar hotel shop store markt market bistro pub bäckerei apotheke taxi`,
  ).split(' '),
);

/** The first distinctive word is the brand. Later ones are often the town, which every shop's receipt there has. */
function getBrandToken(merchantName: string): string | undefined {
  const tokens = createSearchText(merchantName.replace(FACILITATOR_PATTERN, '')).split(' ');
  const longTokens = tokens.filter((token) => token.length >= 2);
  return longTokens.find((token) => !GENERIC_TOKENS.has(token)) ?? longTokens[0];
}

/** True if a receipt's searchText names the merchant of a card transaction. */
export function mentionsMerchant(searchText: string, merchantName: string): boolean {
  const brandToken = getBrandToken(merchantName);
  if (!brandToken) return false;
  if (searchText.split(' ').some((token) => isSimilarToken(token, brandToken))) return true;
  // Card descriptors drop spaces, and OCR adds them.
  return brandToken.length >= MIN_SUBSTRING_LENGTH && searchText.replaceAll(' ', '').includes(brandToken);
}
