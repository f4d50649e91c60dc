import { createPipeline, type GrayImage, renderPipeline, WHITE } from './gray-image.ts';
import { calculateInkThreshold } from './ink-regions.ts';

// Multiples of the darkness of the ink threshold.
const WHITE_POINT_DARKNESS = 0.45;
const BLACK_POINT_DARKNESS = 1.8;

/**
 * Joins the dots of thermal print with a blur, makes ink black and removes what is much fainter than ink.
 * Tesseract would amplify the print that shows through from the back.
 */
export async function enhanceContrast(image: GrayImage, blurSigma: number): Promise<GrayImage> {
  const blurred = await renderPipeline(createPipeline(image).blur({ sigma: blurSigma, minAmplitude: 0.05 }));
  const thresholdDarkness = WHITE - calculateInkThreshold(blurred.pixels);
  const whitePoint = WHITE - thresholdDarkness * WHITE_POINT_DARKNESS;
  const blackPoint = Math.max(0, WHITE - thresholdDarkness * BLACK_POINT_DARKNESS);
  const gain = WHITE / (whitePoint - blackPoint);
  return renderPipeline(createPipeline(blurred).linear(gain, -blackPoint * gain));
}
