import { type GrayImage, interpolatePixel, scaleImage } from './gray-image.ts';
import type { TextGeometry } from './text-geometry.ts';

const MAX_OUTPUT_PIXEL_COUNT = 8_000_000;

/**
 * Crops the image to geometry.bounds, makes its lines horizontal and scales its glyphs to targetGlyphSize pixels.
 * sharp has no perspective transform.
 */
export async function rectifyText(
  image: GrayImage,
  { projection, bounds, glyphSize }: TextGeometry,
  targetGlyphSize: number,
): Promise<GrayImage> {
  const maxScale = Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (bounds.width * bounds.height));
  const scale = Math.min(targetGlyphSize / glyphSize, maxScale);
  // Bilinear interpolation aliases when it reduces, so sharp reduces first.
  const sourceScale = Math.min(1, scale);
  const source = await scaleImage(image, sourceScale);

  const { origin, angle, convergence } = projection;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const width = Math.ceil(bounds.width * scale);
  const height = Math.ceil(bounds.height * scale);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const textX = bounds.left + column / scale;
      const divisor = 1 - convergence * textX;
      const x = textX / divisor;
      const y = (bounds.top + row / scale) / divisor;
      const sourceX = (origin.x + x * cosine - y * sine) * sourceScale;
      const sourceY = (origin.y + x * sine + y * cosine) * sourceScale;
      pixels[row * width + column] = interpolatePixel(source, sourceX, sourceY);
    }
  }
  return { pixels, width, height };
}
