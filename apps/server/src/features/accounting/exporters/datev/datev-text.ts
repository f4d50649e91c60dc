import anyAscii from 'any-ascii';

const CHARACTERS_OUTSIDE_WINDOWS_1252 = /[^\u0020-\u007e\u00a0-\u00ff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/gu;

/** Returns one line in the Windows-1252 repertoire. Other scripts and emoji are transliterated. */
export function toDatevText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(CHARACTERS_OUTSIDE_WINDOWS_1252, (character) => anyAscii(character))
    .trim();
}

/** Tax advisers open these files in a spreadsheet too, where such a text would run as a formula. */
export function escapeFormula(text: string): string {
  return /^[=+\-@]/.test(text) ? `'${text}` : text;
}

/** Returns `YYYY-MM-DDTHH:MM:SS`. DATEV's formats take local time without an offset. */
export function formatLocalTime(instant: Date, timeZone: string): string {
  return instant.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T');
}
