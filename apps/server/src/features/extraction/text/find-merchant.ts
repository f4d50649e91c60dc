export const MAX_MERCHANT_NAME_LENGTH = 80;
const HEADER_LINE_COUNT = 8;

const LEGAL_FORM_PATTERN =
  /^.*?\p{L}{4}.*?[ ,](G[mn]bH|GMBH|AG|SE|KG|OHG|UG|e\.K\.|Ltd|LTD|Limited|LLC|Inc|INC|B\.V\.|SARL|SAS|S\.r\.l\.|S\.L\.)(?!\p{L})/u;
const DOCUMENT_TITLE_PATTERN =
  /^(tax )?(rechnung|quittung|kassenbon|invoice|receipt|vente|factu(re|ur|ra))\b\W*/i;
const POSTAL_CODE_PATTERN = /^(\p{Lu}{1,2}-)?\d{4,5} \p{Lu}/u;
const NON_NAME_PATTERN =
  /beleg|corporate card$|willkommen|welcome|danke|thank|^(tel|fax|date|datum|page|seite|from|to|von|an|nr|no|number)\b|\b(qty|amount|total)\b|\d{4}|\d[.,]\d{2}|\D \d+$|[@:]/i;

/** Also joins a letter-spaced heading such as "C A F E", and removes a registration number in brackets. */
function trimDecoration(line: string): string {
  return line
    .replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '')
    .replace(/ ?\(.*\)$/, '')
    .replace(DOCUMENT_TITLE_PATTERN, '')
    .replace(/^(\p{L} ){2,}\p{L}$/u, (heading) => heading.replaceAll(' ', ''));
}

/** OCR turns a logo into short fragments and punctuation. */
function isPlausibleName(line: string): boolean {
  const wordLetterCount = (line.match(/\p{Lu}{3,}|\p{L}\p{Ll}{2,}/gu) ?? []).join('').length;
  return (
    wordLetterCount >= 4 &&
    wordLetterCount >= line.replaceAll(' ', '').length * 0.7 &&
    !NON_NAME_PATTERN.test(line)
  );
}

/** The first header line with a legal form, or else the first plausible name above the postal code. */
export function findMerchantName(lines: string[]): string | null {
  const headerLines = lines.slice(0, HEADER_LINE_COUNT).map(trimDecoration);
  const legalName = headerLines.map((line) => LEGAL_FORM_PATTERN.exec(line)?.[0]).find(Boolean);
  const postalCodeIndex = headerLines.findIndex((line) => POSTAL_CODE_PATTERN.test(line));
  const plainName = headerLines
    .slice(0, postalCodeIndex === -1 ? undefined : postalCodeIndex)
    .find(isPlausibleName);
  return (legalName ?? plainName)?.slice(0, MAX_MERCHANT_NAME_LENGTH).toWellFormed() ?? null;
}
