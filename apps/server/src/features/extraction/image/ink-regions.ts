import { type GrayImage, WHITE } from './gray-image.ts';

const MIN_INK_PIXEL_COUNT = 8;
const HISTOGRAM_SAMPLING_INTERVAL = 7;
const MAX_INK_THRESHOLD = 220;

/** A connected region of ink. x and y are the centre of its bounding box. */
export interface InkRegion {
  x: number;
  y: number;
  width: number;
  height: number;
  inkPixelCount: number;
}

/** Otsu's method: the threshold that maximizes the variance between ink and paper. */
export function calculateInkThreshold(pixels: Uint8Array): number {
  const histogram = new Uint32Array(WHITE + 1);
  for (let index = 0; index < pixels.length; index += HISTOGRAM_SAMPLING_INTERVAL) {
    const value = pixels[index] ?? WHITE;
    histogram[value] = (histogram[value] ?? 0) + 1;
  }
  const totalCount = histogram.reduce((sum, count) => sum + count, 0);
  const totalSum = histogram.reduce((sum, count, value) => sum + count * value, 0);

  let inkCount = 0;
  let inkSum = 0;
  let best = { threshold: 0, variance: 0 };
  for (const [threshold, count] of histogram.subarray(0, MAX_INK_THRESHOLD).entries()) {
    inkCount += count;
    inkSum += count * threshold;
    const paperCount = totalCount - inkCount;
    const variance = inkCount * paperCount * (inkSum / inkCount - (totalSum - inkSum) / paperCount) ** 2;
    if (variance > best.variance) best = { threshold, variance };
  }
  return best.threshold;
}

/** Flood-fills the region at startIndex, clears it from inkMask and returns its measurements. */
function extractRegion(inkMask: Uint8Array, width: number, startIndex: number): InkRegion {
  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0];
  let inkPixelCount = 0;
  const offsets = [-1, 1, -width, width];
  const stack = [startIndex];
  inkMask[startIndex] = 0;
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    inkPixelCount++;
    for (const offset of offsets) {
      if (inkMask[index + offset] !== 1) continue;
      inkMask[index + offset] = 0;
      stack.push(index + offset);
    }
  }
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left + 1,
    height: bottom - top + 1,
    inkPixelCount,
  };
}

/** A pixel is ink if its value is at most threshold. */
export function findInkRegions({ pixels, width }: GrayImage, threshold: number): InkRegion[] {
  const inkMask = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    if ((pixels[index] ?? WHITE) <= threshold) inkMask[index] = 1;
  }
  const regions: InkRegion[] = [];
  for (let index = inkMask.indexOf(1); index !== -1; index = inkMask.indexOf(1, index)) {
    const region = extractRegion(inkMask, width, index);
    if (region.inkPixelCount >= MIN_INK_PIXEL_COUNT) regions.push(region);
  }
  return regions;
}
