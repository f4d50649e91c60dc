import { createPipeline, type GrayImage, renderPipeline, WHITE } from './gray-image.ts';
import { calculateInkThreshold } from './ink-regions.ts';

/**
 * Joins the dots of thermal print with a blur, makes ink black and removes what is much fainter than ink.
 * Tesseract would amplify the print that shows through from the back.
 */
export async function enhanceContrast(image: GrayImage, blurSigma: number): Promise<GrayImage> {
  const blurred = await renderPipeline(createPipeline(image).blur({ sigma: blurSigma, minAmplitude: 0.05 }));
  const thresholdDarkness = WHITE - calculateInkThreshold(blurred.pixels);
  const whitePoint = WHITE - thresholdDarkness * 0.45;
  const blackPoint = Math.max(0, WHITE - thresholdDarkness * 1.8);
  const gain = WHITE / (whitePoint - blackPoint);
  return renderPipeline(createPipeline(blurred).linear(gain, -blackPoint * gain));
}
