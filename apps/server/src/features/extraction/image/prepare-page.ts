import { enhanceContrast } from './enhance-contrast.ts';
import { findTextLines, type TextLine } from './find-text-lines.ts';
import { flattenBackground } from './flatten-background.ts';
import { drawTextLine } from './draw-text-line.ts';
import { type GrayImage, scaleImage, WHITE } from './gray-image.ts';
import { getMedian } from './quantile.ts';
import { recognizeText } from './recognize-text.ts';
import { rectifyText } from './rectify-text.ts';
import { measureTextGeometry } from './text-geometry.ts';

const MIN_IMAGE_SIZE = 50;
const GLYPH_SIZE = 26;
const BLUR_SIGMA = 0.8;
const MAX_LINE_COUNT = 200;
const PROBE_LINE_COUNT = 3;
const PROBE_GLYPH_COUNT = 16;
const CONCLUSIVE_CONFIDENCE = 85;
const UPRIGHT_CONFIDENCE = 62;
const MIN_TEXT_CONFIDENCE = 50;
const REDUCED_SCALE = 0.4;

/** An upright page with horizontal lines. */
export interface PreparedPage {
  image: GrayImage;
  enhancedImage: GrayImage;
  lines: TextLine[];
  /** The OCR confidence on a few lines, between 0 and 100. */
  confidence: number;
}

/** Reads up to PROBE_LINE_COUNT short lines. */
async function probeConfidence(image: GrayImage, lines: TextLine[]): Promise<number> {
  const getLengthDifference = (line: TextLine) =>
    Math.abs(line.reduce((sum, segment) => sum + segment.glyphCount, 0) - PROBE_GLYPH_COUNT);
  const probeLines = lines.toSorted(
    (first, second) => getLengthDifference(first) - getLengthDifference(second),
  );
  let confidenceSum = 0;
  for (const line of probeLines.slice(0, PROBE_LINE_COUNT)) {
    const { confidence } = await recognizeText(drawTextLine(image, line), 'eng', 'line');
    if (confidence >= CONCLUSIVE_CONFIDENCE) return confidence;
    confidenceSum += confidence;
  }
  return confidenceSum / PROBE_LINE_COUNT;
}

async function createPage(image: GrayImage, enhancedImage: GrayImage): Promise<PreparedPage> {
  const lines = findTextLines(enhancedImage, GLYPH_SIZE).slice(0, MAX_LINE_COUNT);
  return { image, enhancedImage, lines, confidence: await probeConfidence(enhancedImage, lines) };
}

function rotateHalfTurn(image: GrayImage): GrayImage {
  return { ...image, pixels: new Uint8Array(image.pixels).reverse() };
}

async function prepareDarkText(source: GrayImage): Promise<PreparedPage | null> {
  if (Math.min(source.width, source.height) < MIN_IMAGE_SIZE) return null;
  const flattened = await flattenBackground(source);
  const geometry = measureTextGeometry(flattened);
  if (!geometry) return null;
  const image = await rectifyText(flattened, geometry, GLYPH_SIZE);
  const page = await createPage(image, await enhanceContrast(image, BLUR_SIGMA));
  if (page.confidence >= UPRIGHT_CONFIDENCE) return page;
  const rotatedPage = await createPage(rotateHalfTurn(image), rotateHalfTurn(page.enhancedImage));
  return rotatedPage.confidence > page.confidence ? rotatedPage : page;
}

async function isMostlyDark(image: GrayImage): Promise<boolean> {
  return getMedian([...(await scaleImage(image, 1 / 32)).pixels]) < WHITE / 3;
}

/** The source itself, then the variants to try if it is illegible. */
async function* generateVariants(source: GrayImage): AsyncGenerator<GrayImage> {
  yield source;
  // A screenshot in dark mode has light text.
  if (await isMostlyDark(source)) yield { ...source, pixels: source.pixels.map((value) => WHITE - value) };
  // Reducing removes dithering and grain, and joins the dots of dot-matrix print.
  yield await scaleImage(source, REDUCED_SCALE);
}

/** Finds the text in a photo, a scan or a screenshot, in any rotation. Returns null if there is none. */
export async function preparePage(source: GrayImage): Promise<PreparedPage | null> {
  let bestPage: PreparedPage | null = null;
  for await (const variant of generateVariants(source)) {
    const page = await prepareDarkText(variant);
    if (page && page.confidence > (bestPage?.confidence ?? 0)) bestPage = page;
    if (bestPage && bestPage.confidence >= MIN_TEXT_CONFIDENCE) break;
  }
  return bestPage;
}
