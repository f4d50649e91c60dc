export const MAX_MERCHANT_NAME_LENGTH = 80;
const HEADER_LINE_COUNT = 8;

const LEGAL_FORM_PATTERN =
  /^.*?\p{L}{4}.*?[ ,](G[mn]bH|GMBH|AG|SE|KG|OHG|UG|e\.K\.|Ltd|LTD|Limited|LLC|Inc|INC|B\.V\.|SARL|SAS|S\.r\.l\.|S\.L\.)(?!\p{L})/u;
const DOCUMENT_TITLE_PATTERN = /^(tax )?(rechnung|quittung|kassenbon|invoice|receipt|factu(re|ur|ra))\b\W*/i;
const NON_NAME_PATTERN =
  /beleg|corporate card$|willkommen|welcome|danke|thank|^(tel|fax|date|datum|page|seite|from|to|von|an|nr|no|number)\b|\b(qty|amount|total)\b|\d{4}|\d[.,]\d{2}|\D \d+$|[@:]/i;

function trimDecoration(line: string): string {
  return line.replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '').replace(DOCUMENT_TITLE_PATTERN, '');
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

/** The first header line with a legal form, or else the first that reads like a name. */
export function findMerchantName(lines: string[]): string | null {
  // Letter-spaced headings such as "C A F E" become one word.
  const headerLines = lines
    .slice(0, HEADER_LINE_COUNT)
    .map((line) =>
      trimDecoration(line).replace(/^(\p{L} ){2,}\p{L}$/u, (heading) => heading.replaceAll(' ', '')),
    );
  const legalName = headerLines.map((line) => LEGAL_FORM_PATTERN.exec(line)?.[0]).find(Boolean);
  return (
    (legalName ?? headerLines.find(isPlausibleName))?.slice(0, MAX_MERCHANT_NAME_LENGTH).toWellFormed() ??
    null
  );
}
