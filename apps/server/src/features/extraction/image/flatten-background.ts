import { createPipeline, type GrayImage, renderPipeline, scaleImage, WHITE } from './gray-image.ts';

// Background and noise are estimated once for each square cell of this many pixels a side.
const CELL_SIZE = 5;
// In cells. Twice the radius must exceed the widest stroke of a glyph.
const CLOSING_RADIUS = 3;
const NOISE_WINDOW_SIZE = 7;
const MAX_NOISE_LEVEL = 40;
// A region darker than this share of the brightest paper is the table, not paper in a shadow.
const MIN_PAPER_BRIGHTNESS_RATIO = 0.25;

function filterAxis(source: Uint8Array, stride: number, extremum: 'max' | 'min'): Uint8Array {
  const target = new Uint8Array(source);
  for (let offset = -CLOSING_RADIUS * stride; offset <= CLOSING_RADIUS * stride; offset += stride) {
    const end = Math.min(source.length, source.length - offset);
    for (let index = Math.max(0, -offset); index < end; index++) {
      const current = target[index] ?? 0;
      const neighbour = source[index + offset] ?? 0;
      target[index] = extremum === 'max' ? Math.max(current, neighbour) : Math.min(current, neighbour);
    }
  }
  return target;
}

/** A morphological closing removes the print and keeps the edges of shadows and of the paper. */
function applyClosing(cells: GrayImage): GrayImage {
  const dilated = filterAxis(filterAxis(cells.pixels, 1, 'max'), cells.width, 'max');
  return { ...cells, pixels: filterAxis(filterAxis(dilated, 1, 'min'), cells.width, 'min') };
}

/** The median deviation from the background: small on paper, large on wood, cloth or cardboard. */
async function estimateNoise(image: GrayImage, background: GrayImage): Promise<GrayImage> {
  const samples = await renderPipeline(
    createPipeline(image).resize(background.width, background.height, { fit: 'fill', kernel: 'nearest' }),
  );
  const pixels = samples.pixels.map((value, index) =>
    Math.min(MAX_NOISE_LEVEL, Math.max(0, (background.pixels[index] ?? 0) - value)),
  );
  return renderPipeline(createPipeline({ ...samples, pixels }).median(NOISE_WINDOW_SIZE));
}

/** For each pixel, the brightness from which it counts as blank. It is 0 off the paper. */
async function estimateWhitePoints(image: GrayImage): Promise<GrayImage> {
  const background = applyClosing(await scaleImage(image, 1 / CELL_SIZE));
  const noise = await estimateNoise(image, background);
  // The 98th percentile, which ignores reflections.
  const brightestPaper = background.pixels.toSorted().at(-background.pixels.length / 50) ?? WHITE;
  const pixels = background.pixels.map((paper, index) =>
    paper < brightestPaper * MIN_PAPER_BRIGHTNESS_RATIO
      ? 0
      : Math.max(0, paper - 2 * (noise.pixels[index] ?? 0)),
  );
  return renderPipeline(
    createPipeline({ ...background, pixels }).resize(image.width, image.height, {
      fit: 'fill',
      kernel: 'linear',
    }),
  );
}

/** Divides the image by its background, so that paper becomes white in light and in shadow. */
export async function flattenBackground(image: GrayImage): Promise<GrayImage> {
  const whitePoints = (await estimateWhitePoints(image)).pixels;
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const whitePoint = whitePoints[index] ?? WHITE;
    const value = image.pixels[index] ?? WHITE;
    pixels[index] = value >= whitePoint ? WHITE : (WHITE * value) / whitePoint;
  }
  return { ...image, pixels };
}
