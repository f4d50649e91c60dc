// Characters that Unicode decomposition does not reduce to their conventional ASCII spelling.
// prettier-ignore
const ASCII_SPELLINGS: Record<string, string> = {
  ä: 'ae', ö: 'oe', ü: 'ue', Ä: 'Ae', Ö: 'Oe', Ü: 'Ue', ß: 'ss', ẞ: 'SS',
  æ: 'ae', Æ: 'Ae', ø: 'oe', Ø: 'Oe', œ: 'oe', Œ: 'Oe', ı: 'i', ł: 'l', Ł: 'L',
  đ: 'd', Đ: 'D', ð: 'd', Ð: 'D', þ: 'th', Þ: 'Th', ħ: 'h', Ħ: 'H',
  '’': "'", '‘': "'", '´': "'", '`': "'", '‐': '-', '‑': '-', '–': '-',
};

/** The characters that an issuer prints: Latin letters, period, comma, hyphen, space and apostrophe. */
export const PRINTED_NAME_PATTERN = /^[A-Za-z][A-Za-z.,' -]*$/;

/** Transliterates Latin letters to ASCII. Digits, symbols and other scripts stay and fail PRINTED_NAME_PATTERN. */
export function transliterateName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/./gu, (character) => ASCII_SPELLINGS[character] ?? character)
    .normalize('NFD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}
