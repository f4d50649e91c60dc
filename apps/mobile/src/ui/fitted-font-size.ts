import { TYPE_SCALE } from '@corporate-card/core/design-tokens';

// Inter's average glyph widths, rounded up.
const LOWERCASE_WIDTH_EM = 0.57;
const OTHER_WIDTH_EM = 0.7;
const MIN_FONT_SIZE = TYPE_SCALE.label.fontSize;
// A line can break at a space, a newline or a zero-width space, and after a hyphen.
const WORD_PATTERN = /[^ \n\u200B-]+-?/g;

function estimateWidthEm(word: string): number {
  const lowercaseCount = word.match(/[a-zäöüß]/g)?.length ?? 0;
  return lowercaseCount * LOWERCASE_WIDTH_EM + (word.length - lowercaseCount) * OTHER_WIDTH_EM;
}

/** The largest font size at which each word of `text` fits `lineWidth`, but no less than MIN_FONT_SIZE. */
export function getFittedFontSize(text: string, lineWidth: number): number {
  const wordWidthsEm = text.match(WORD_PATTERN)?.map(estimateWidthEm) ?? [];
  const maxWordWidthEm = Math.max(1, ...wordWidthsEm);
  return Math.max(MIN_FONT_SIZE, lineWidth / maxWordWidthEm);
}
