import type { TextLine, TextSegment } from './find-text-lines.ts';
import { type GrayImage, interpolatePixel, WHITE } from './gray-image.ts';

// In pixels of the drawn line.
const GLYPH_HEIGHT = 26;
const STRIP_HEIGHT = 38;
const VERTICAL_MARGIN = 6;
// Keeps a minus sign or a full stop, which is too small to count as a glyph.
const SEGMENT_PADDING = 18;
const MAX_LINE_WIDTH = 4000;

const MIN_GLYPH_ASPECT_RATIO = 0.45;
const MIN_WIDTH_RATIO = 0.55;

/** Source pixels for each drawn pixel. Condensed and double-height print is widened to normal proportions. */
function getSamplingSteps({ glyphHeight, glyphWidth, glyphCount }: TextSegment, widthScale: number) {
  const yStep = glyphHeight / GLYPH_HEIGHT;
  const widthRatio = glyphCount < 3 ? 1 : glyphWidth / glyphHeight / MIN_GLYPH_ASPECT_RATIO;
  return { xStep: (yStep * Math.min(1, Math.max(MIN_WIDTH_RATIO, widthRatio))) / widthScale, yStep };
}

function getStripWidth(segment: TextSegment, widthScale: number): number {
  return (
    Math.ceil((segment.right - segment.left) / getSamplingSteps(segment, widthScale).xStep) +
    2 * SEGMENT_PADDING
  );
}

function drawSegment(
  source: GrayImage,
  segment: TextSegment,
  widthScale: number,
  target: GrayImage,
  targetLeft: number,
): void {
  const { xStep, yStep } = getSamplingSteps(segment, widthScale);
  const stripWidth = Math.min(getStripWidth(segment, widthScale), target.width - targetLeft);
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    const rowStartIndex = (row + VERTICAL_MARGIN) * target.width + targetLeft;
    for (let column = 0; column < stripWidth; column++) {
      const xOffset = (column - SEGMENT_PADDING) * xStep;
      const y = segment.leftY + segment.slope * xOffset + (row - STRIP_HEIGHT / 2 + 1) * yStep;
      target.pixels[rowStartIndex + column] = interpolatePixel(source, segment.left + xOffset, y);
    }
  }
}

/**
 * Draws a line straight, in one size and without wide gaps. On a whole page Tesseract skips print of an unusual
 * size, such as a large total, and spends time on the gaps between columns.
 */
export function drawTextLine(source: GrayImage, line: TextLine, widthScale = 1): GrayImage {
  const width = Math.min(
    MAX_LINE_WIDTH,
    line.reduce((sum, segment) => sum + getStripWidth(segment, widthScale), 0),
  );
  const height = STRIP_HEIGHT + 2 * VERTICAL_MARGIN;
  const target = { pixels: new Uint8Array(width * height).fill(WHITE), width, height };
  let targetLeft = 0;
  for (const segment of line) {
    drawSegment(source, segment, widthScale, target, targetLeft);
    targetLeft += getStripWidth(segment, widthScale);
  }
  return target;
}
