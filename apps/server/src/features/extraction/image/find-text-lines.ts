import type { GrayImage } from './gray-image.ts';
import { findInkRegions, type InkRegion } from './ink-regions.ts';
import { getMedian, getQuantile } from './quantile.ts';

// Light, so that the faint strokes of a glyph keep it in one piece.
const INK_THRESHOLD = 200;
const MAX_GLYPH_COUNT = 8000;
// In glyph heights, between the centres of glyphs on one line.
const MAX_LINE_DISTANCE = 0.55;
// A gap of this many glyph heights separates two columns of a line.
const COLUMN_GAP = 2.2;
// Quantiles skip accents, descenders and broken glyphs.
const CAP_LINE_QUANTILE = 0.12;
const BASELINE_QUANTILE = 0.55;
const CAP_HEIGHT_QUANTILE = 0.8;
const GLYPH_WIDTH_QUANTILE = 0.7;

/** A run of glyphs without a wide gap. Its centre line is y = leftY + slope × (x − left). */
export interface TextSegment {
  left: number;
  right: number;
  leftY: number;
  slope: number;
  glyphHeight: number;
  glyphWidth: number;
  glyphCount: number;
}

export type TextLine = TextSegment[];

interface LineBuilder {
  glyphs: InkRegion[];
  /** The centre and height of the latest glyphs, which follow a curled line. */
  y: number;
  height: number;
}

function groupIntoLines(glyphs: InkRegion[]): InkRegion[][] {
  const lines: LineBuilder[] = [];
  for (const glyph of glyphs.toSorted((first, second) => first.x - second.x)) {
    let nearestLine: LineBuilder | undefined;
    let nearestDistance = MAX_LINE_DISTANCE;
    for (const line of lines) {
      const distance = Math.abs(line.y - glyph.y) / Math.max(line.height, glyph.height);
      if (distance >= nearestDistance) continue;
      nearestLine = line;
      nearestDistance = distance;
    }
    if (!nearestLine) {
      lines.push({ glyphs: [glyph], y: glyph.y, height: glyph.height });
      continue;
    }
    nearestLine.glyphs.push(glyph);
    const latestGlyphs = nearestLine.glyphs.slice(-5);
    nearestLine.y = getMedian(latestGlyphs.map(({ y }) => y));
    nearestLine.height = getGlyphHeight(latestGlyphs);
  }
  return lines.map((line) => line.glyphs).toSorted((first, second) => getLineY(first) - getLineY(second));
}

function getLineY(glyphs: InkRegion[]): number {
  return getMedian(glyphs.map(({ y }) => y));
}

/** The height of capitals and digits. */
function getGlyphHeight(glyphs: InkRegion[]): number {
  const heights = glyphs.map(({ height }) => height);
  return getQuantile(heights, CAP_HEIGHT_QUANTILE);
}

/** The pieces of broken glyphs can form a second line on top of the first. */
function mergeOverlappingLines(lines: InkRegion[][]): InkRegion[][] {
  const mergedLines: InkRegion[][] = [];
  for (const line of lines) {
    const previous = mergedLines.at(-1);
    const height = Math.max(getGlyphHeight(line), getGlyphHeight(previous ?? []));
    if (previous && getLineY(line) - getLineY(previous) < height * MAX_LINE_DISTANCE) previous.push(...line);
    else mergedLines.push(line);
  }
  return mergedLines;
}

function splitAtGaps(glyphs: InkRegion[]): InkRegion[][] {
  const maxGap = getGlyphHeight(glyphs) * COLUMN_GAP;
  const runs: InkRegion[][] = [];
  let right = -Infinity;
  for (const glyph of glyphs.toSorted((first, second) => first.x - second.x)) {
    if (glyph.x - glyph.width / 2 - right > maxGap) runs.push([]);
    runs.at(-1)?.push(glyph);
    right = Math.max(right, glyph.x + glyph.width / 2);
  }
  return runs;
}

/** The median slope of the baseline between glyphs that are half a segment apart. */
function estimateSlope(glyphs: InkRegion[]): number {
  if (glyphs.length < 8) return 0;
  const slopes = glyphs.slice(Math.floor(glyphs.length / 2)).map((glyph, index) => {
    const earlier = glyphs[index] ?? glyph;
    return (glyph.y + glyph.height / 2 - earlier.y - earlier.height / 2) / Math.max(1, glyph.x - earlier.x);
  });
  return getMedian(slopes);
}

function measureSegment(glyphs: InkRegion[], minGlyphHeight: number): TextSegment {
  const slope = estimateSlope(glyphs);
  const left = Math.min(...glyphs.map(({ x, width }) => x - width / 2));
  const glyphTops = glyphs.map(({ x, y, height }) => y - height / 2 - slope * (x - left));
  const glyphBottoms = glyphs.map(({ x, y, height }) => y + height / 2 - slope * (x - left));
  const glyphWidths = glyphs.map(({ width }) => width);
  const top = getQuantile(glyphTops, CAP_LINE_QUANTILE);
  const baseline = getQuantile(glyphBottoms, BASELINE_QUANTILE);
  const glyphHeight = Math.max(baseline - top, minGlyphHeight);
  return {
    left,
    right: Math.max(...glyphs.map(({ x, width }) => x + width / 2)),
    leftY: baseline - glyphHeight / 2,
    slope,
    glyphHeight,
    glyphWidth: getQuantile(glyphWidths, GLYPH_WIDTH_QUANTILE),
    glyphCount: glyphs.length,
  };
}

/** A row of asterisks or the bars of a barcode: many glyphs, nearly all of one shape or very thin. */
function isOrnament(glyphs: InkRegion[]): boolean {
  if (glyphs.length < 18) return false;
  const height = getMedian(glyphs.map((glyph) => glyph.height));
  const inkPixelCount = getMedian(glyphs.map((glyph) => glyph.inkPixelCount));
  const ornamentCount = glyphs.filter(
    (glyph) => glyph.width < height * 0.2 || Math.abs(glyph.inkPixelCount / inkPixelCount - 1) < 0.13,
  ).length;
  return ornamentCount > glyphs.length * 0.8;
}

/** Finds the lines of a rectified image whose body text is glyphSize pixels high, from top to bottom. */
export function findTextLines(image: GrayImage, glyphSize: number): TextLine[] {
  const glyphs = findInkRegions(image, INK_THRESHOLD)
    .filter(
      ({ width, height }) => height > glyphSize * 0.45 && height < glyphSize * 3.5 && width < height * 8,
    )
    .slice(0, MAX_GLYPH_COUNT);
  return mergeOverlappingLines(groupIntoLines(glyphs))
    .filter((line) => line.length >= 2 && !isOrnament(line))
    .map((line) => splitAtGaps(line).map((run) => measureSegment(run, glyphSize * 0.7)));
}
