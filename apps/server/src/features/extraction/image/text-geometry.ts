import { calculateInkThreshold, findInkRegions, type InkRegion } from './ink-regions.ts';
import { getMedian } from './quantile.ts';
import { type GrayImage, WHITE } from './gray-image.ts';

const MIN_GLYPH_SIZE = 7;
const MAX_GLYPH_SIZE = 150;
const MIN_GLYPH_INK_RATIO = 0.14;
const MIN_GLYPH_COUNT = 12;
const MAX_GLYPH_COUNT = 4000;
const DEGREE = Math.PI / 180;
const MARGIN_IN_GLYPHS = 4;
const SEARCH_ROUNDS = [
  { step: 1.5 * DEGREE, stepCount: 5 },
  { step: 0.5 * DEGREE, stepCount: 2 },
  { step: 0.15 * DEGREE, stepCount: 2 },
];

interface Point {
  x: number;
  y: number;
}

type Glyph = InkRegion & { size: number };

/** Maps image coordinates to text coordinates, in which lines are horizontal. */
export interface Projection {
  origin: Point;
  /** Direction of the line through origin, in radians. It is ambiguous by 180°. */
  angle: number;
  /** Perspective: the inverse of the distance from origin to the point in which the lines meet. */
  convergence: number;
}

export interface TextGeometry {
  projection: Projection;
  glyphSize: number;
  /** In text coordinates. */
  bounds: { left: number; top: number; width: number; height: number };
}

/** The median size, weighted by ink so that specks of noise count little. */
function getTypicalGlyphSize(glyphs: Glyph[]): number {
  const getWeight = (glyph: Glyph) => glyph.inkPixelCount / glyph.size;
  let remainingWeight = glyphs.reduce((sum, glyph) => sum + getWeight(glyph), 0) / 2;
  for (const glyph of glyphs.toSorted((first, second) => first.size - second.size)) {
    remainingWeight -= getWeight(glyph);
    if (remainingWeight <= 0) return glyph.size;
  }
  return MIN_GLYPH_SIZE;
}

/** Returns the regions that have about the size of the body text. */
function findGlyphs(image: GrayImage): Glyph[] {
  // A threshold lighter than the optimal one keeps faded glyphs in one piece.
  const threshold = WHITE - (WHITE - calculateInkThreshold(image.pixels)) * 0.7;
  const regions = findInkRegions(image, threshold)
    .map((region) => ({ ...region, size: Math.max(region.width, region.height) }))
    .filter(({ size }) => size >= MIN_GLYPH_SIZE && size <= MAX_GLYPH_SIZE)
    // Wood grain, creases and the paper's edge are streaks, with less ink for their length than a letter.
    .filter(({ size, inkPixelCount }) => inkPixelCount >= size ** 2 * MIN_GLYPH_INK_RATIO);
  const typicalSize = getTypicalGlyphSize(regions);
  return regions
    .filter(({ size }) => size > typicalSize * 0.55 && size < typicalSize * 2.5)
    .slice(0, MAX_GLYPH_COUNT);
}

function projectPoints(points: Point[], { origin, angle, convergence }: Projection): Point[] {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return points.map((point) => {
    const x = (point.x - origin.x) * cosine + (point.y - origin.y) * sine;
    const y = (point.y - origin.y) * cosine - (point.x - origin.x) * sine;
    const divisor = 1 + convergence * x;
    return { x: x / divisor, y: y / divisor };
  });
}

/** The direction to a glyph's nearest neighbour, or null if no glyph is within 1.5 times its size. */
function getNeighbourAngle(glyph: Glyph, glyphs: Glyph[]): number | null {
  let nearest: Glyph | null = null;
  let nearestSquaredDistance = (glyph.size * 1.5) ** 2;
  for (const other of glyphs) {
    const squaredDistance = (other.x - glyph.x) ** 2 + (other.y - glyph.y) ** 2;
    if (other === glyph || squaredDistance >= nearestSquaredDistance) continue;
    nearest = other;
    nearestSquaredDistance = squaredDistance;
  }
  return nearest && Math.atan2(nearest.y - glyph.y, nearest.x - glyph.x);
}

/** Glyphs are closer to each other within a line than between lines. Doubling makes opposite directions equal. */
function estimateLineAngle(glyphs: Glyph[]): number {
  const angles = glyphs.map((glyph) => getNeighbourAngle(glyph, glyphs)).filter((angle) => angle !== null);
  const sineSum = angles.reduce((sum, angle) => sum + Math.sin(2 * angle), 0);
  const cosineSum = angles.reduce((sum, angle) => sum + Math.cos(2 * angle), 0);
  return Math.atan2(sineSum, cosineSum) / 2;
}

/** The sum of squares of the row histogram, which is largest when the glyphs of each line share one y. */
function scoreAlignment(glyphs: Glyph[], projection: Projection, glyphSize: number): number {
  const rowCounts = new Map<number, number>();
  for (const { y } of projectPoints(glyphs, projection)) {
    const position = y / (glyphSize / 3);
    const row = Math.floor(position);
    rowCounts.set(row, (rowCounts.get(row) ?? 0) + row + 1 - position);
    rowCounts.set(row + 1, (rowCounts.get(row + 1) ?? 0) + position - row);
  }
  return rowCounts.values().reduce((sum, count) => sum + count ** 2, 0);
}

/** A grid search around the estimated angle, with a smaller step in each round. */
function fitProjection(glyphs: Glyph[], glyphSize: number): Projection {
  const origin = { x: getMedian(glyphs.map(({ x }) => x)), y: getMedian(glyphs.map(({ y }) => y)) };
  const radius = getMedian(glyphs.map(({ x, y }) => Math.hypot(x - origin.x, y - origin.y)));
  let best = { projection: { origin, angle: estimateLineAngle(glyphs), convergence: 0 }, score: 0 };

  for (const { step, stepCount } of SEARCH_ROUNDS) {
    const centre = best.projection;
    for (let angleIndex = -stepCount; angleIndex <= stepCount; angleIndex++) {
      for (let convergenceIndex = -stepCount; convergenceIndex <= stepCount; convergenceIndex++) {
        const angle = centre.angle + angleIndex * step;
        const convergence = centre.convergence + (convergenceIndex * step) / (2 * radius);
        const projection = { origin, angle, convergence };
        const score = scoreAlignment(glyphs, projection, glyphSize);
        if (score > best.score) best = { projection, score };
      }
    }
  }
  return best.projection;
}

function selectRowPoints(points: Point[], glyphSize: number, minRowLength: number): Point[] {
  const isInSameRow = (first: Point, second: Point) =>
    Math.abs(first.y - second.y) < glyphSize * 0.25 && Math.abs(first.x - second.x) < glyphSize * 3.5;
  return points.filter((point) => points.filter((other) => isInSameRow(point, other)).length >= minRowLength);
}

/** Keeps long words, which the texture of a table rarely imitates, and the short ones near them, such as amounts. */
function selectTextPoints(points: Point[], glyphSize: number): Point[] {
  const shortWordPoints = selectRowPoints(points, glyphSize, 2);
  const longWordPoints = selectRowPoints(shortWordPoints, glyphSize, 5);
  const isNearLongWord = (point: Point) =>
    longWordPoints.some(({ x, y }) => {
      const isOnSameLine = Math.abs(y - point.y) < glyphSize * 0.2;
      return isOnSameLine || Math.hypot(x - point.x, y - point.y) < glyphSize * 8;
    });
  return shortWordPoints.filter(isNearLongWord);
}

/** Locates the text in a flattened image. Returns null if the image has none. */
export function measureTextGeometry(image: GrayImage): TextGeometry | null {
  const glyphs = findGlyphs(image);
  if (glyphs.length < MIN_GLYPH_COUNT) return null;
  const glyphSize = getTypicalGlyphSize(glyphs);
  const projection = fitProjection(glyphs, glyphSize);
  const points = selectTextPoints(projectPoints(glyphs, projection), glyphSize);
  if (points.length === 0) return null;

  const margin = glyphSize * MARGIN_IN_GLYPHS;
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues) - margin;
  const top = Math.min(...yValues) - margin;
  const width = Math.max(...xValues) + margin - left;
  const height = Math.max(...yValues) + margin - top;
  return { projection, glyphSize, bounds: { left, top, width, height } };
}
