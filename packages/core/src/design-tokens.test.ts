import { describe, expect, test } from 'vitest';
import { CARD_FACES, COLORS, TINTS } from './design-tokens.ts';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'])('text contrast in %s mode', (scheme) => {
  const neutralPairs = ['text', 'secondary', 'primary', 'positive', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'muted'].map((background) => [text, background]),
  );

  test.each([
    ...neutralPairs,
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['onDanger', 'danger'],
    ['positive', 'positiveBackground'],
    ['warning', 'warningBackground'],
    ['danger', 'dangerBackground'],
  ])('%s on %s is at least 4.5', (text, background) => {
    expect(getContrast(COLORS[scheme][text], COLORS[scheme][background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(TINTS[scheme]))('the %s tint is at least 4.5', (_, { foreground, background }) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.entries(CARD_FACES))('text contrast on the %s card face is at least 4.5', (_, face) => {
  const contrasts = [face.text, face.secondary].flatMap((text) => [
    getContrast(text, face.gradientStart),
    getContrast(text, face.gradientEnd),
  ]);

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
