import { createRequire } from 'node:module';
import { COLORS as COLOR_SCHEMES } from '@corporate-card/core/design-tokens';
import anyAscii from 'any-ascii';

export const COLORS = COLOR_SCHEMES.light;

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 52, bottomMargin: 72 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

function getFontPath(weight: string): string {
  return createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
}

export const REGULAR_FONT = getFontPath('400Regular');
const SEMIBOLD_FONT = getFontPath('600SemiBold');

const TEXT_STYLES = {
  title: { font: SEMIBOLD_FONT, size: 24, color: COLORS.text },
  subtitle: { font: REGULAR_FONT, size: 11, color: COLORS.secondary },
  heading: { font: SEMIBOLD_FONT, size: 12.5, color: COLORS.text },
  body: { font: REGULAR_FONT, size: 9.5, color: COLORS.text },
  strong: { font: SEMIBOLD_FONT, size: 9.5, color: COLORS.text },
  label: { font: REGULAR_FONT, size: 9.5, color: COLORS.secondary },
  caption: { font: REGULAR_FONT, size: 8, color: COLORS.secondary },
  brand: { font: SEMIBOLD_FONT, size: 11, color: COLORS.primary },
  highlightLabel: { font: REGULAR_FONT, size: 10, color: COLORS.onPrimary },
  highlightValue: { font: SEMIBOLD_FONT, size: 28, color: COLORS.accent },
};
export type TextStyle = keyof typeof TEXT_STYLES;

/** Enough for measuring text. Unlike a color, it writes nothing to the page. */
export function applyFont(document: PDFKit.PDFDocument, style: TextStyle): PDFKit.PDFDocument {
  const { font, size } = TEXT_STYLES[style];
  return document.font(font).fontSize(size);
}

export function applyTextStyle(document: PDFKit.PDFDocument, style: TextStyle): PDFKit.PDFDocument {
  return applyFont(document, style).fillColor(TEXT_STYLES[style].color);
}

const CHARACTERS_WITHOUT_GLYPH =
  /[^\n\u0020-\u007e\u00a0-\u024f\u0370-\u04ff\u1e00-\u1eff\u2010-\u203a\u20ac\u2122\u2212]/gu;

/** Transliterates what Inter cannot draw, such as Chinese or emoji, which would print as empty boxes. */
export function toPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(CHARACTERS_WITHOUT_GLYPH, (character) => anyAscii(character));
}
