import { enhanceContrast } from './enhance-contrast.ts';
import { findTextLines, type TextLine } from './find-text-lines.ts';
import { flattenBackground } from './flatten-background.ts';
import { drawTextLine } from './draw-text-line.ts';
import { type GrayImage, scaleImage, WHITE } from './gray-image.ts';
import { getMedian } from './quantile.ts';
import { recognizeText } from './recognize-text.ts';
import { rectifyText } from './rectify-text.ts';
import { measureTextGeometry } from './text-geometry.ts';

const GLYPH_SIZE = 26;
const BLUR_SIGMA = 0.8;
const MAX_LINE_COUNT = 200;
const PROBE_LINE_COUNT = 3;
const PROBE_GLYPH_COUNT = 16;
const UPRIGHT_CONFIDENCE = 62;
const MIN_TEXT_CONFIDENCE = 35;

/** An upright page with horizontal lines. */
export interface PreparedPage {
  image: GrayImage;
  enhancedImage: GrayImage;
  lines: TextLine[];
  /** The OCR confidence on a few lines, between 0 and 100. */
  confidence: number;
}

/** Reads a few short lines from all over the page. */
async function probeConfidence(image: GrayImage, lines: TextLine[]): Promise<number> {
  const getLengthDifference = (line: TextLine) =>
    Math.abs(line.reduce((sum, segment) => sum + segment.glyphCount, 0) - PROBE_GLYPH_COUNT);
  const probeLines = lines.toSorted(
    (first, second) => getLengthDifference(first) - getLengthDifference(second),
  );
  const confidences: number[] = [];
  for (const line of probeLines.slice(0, PROBE_LINE_COUNT)) {
    confidences.push((await recognizeText(drawTextLine(image, line), 'eng', 'line')).confidence);
  }
  return confidences.reduce((sum, confidence) => sum + confidence, 0) / Math.max(1, confidences.length);
}

async function createPage(image: GrayImage, enhancedImage: GrayImage): Promise<PreparedPage> {
  const lines = findTextLines(enhancedImage, GLYPH_SIZE).slice(0, MAX_LINE_COUNT);
  return { image, enhancedImage, lines, confidence: await probeConfidence(enhancedImage, lines) };
}

function rotateHalfTurn(image: GrayImage): GrayImage {
  return { ...image, pixels: new Uint8Array(image.pixels).reverse() };
}

async function prepareDarkText(source: GrayImage): Promise<PreparedPage | null> {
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

/** Finds the text in a photo, a scan or a screenshot, in any rotation. Returns null if there is none. */
export async function preparePage(source: GrayImage): Promise<PreparedPage | null> {
  const page = await prepareDarkText(source);
  const confidence = page?.confidence ?? 0;
  if (confidence < UPRIGHT_CONFIDENCE && (await isMostlyDark(source))) {
    // A screenshot in dark mode has light text.
    const invertedPage = await prepareDarkText({
      ...source,
      pixels: source.pixels.map((value) => WHITE - value),
    });
    if (invertedPage && invertedPage.confidence > Math.max(confidence, MIN_TEXT_CONFIDENCE))
      return invertedPage;
  }
  return page;
}
