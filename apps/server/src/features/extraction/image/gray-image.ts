import sharp, { type Sharp } from 'sharp';

export const WHITE = 255;
const MAX_WORKING_PIXEL_COUNT = 6_000_000;

/** One byte per pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function createPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .pipelineColourspace('b-w')
    .toColourspace('b-w');
}

export async function renderPipeline(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function scaleImage(image: GrayImage, scale: number): Promise<GrayImage> {
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  return renderPipeline(createPipeline(image).resize(width, height, { fit: 'fill' }));
}

/** Reduces the image to at most MAX_WORKING_PIXEL_COUNT pixels. */
export async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { width, height } = (await pipeline.metadata()).autoOrient;
  const scale = Math.min(1, Math.sqrt(MAX_WORKING_PIXEL_COUNT / (width * height)));
  return renderPipeline(
    pipeline
      .resize(Math.ceil(width * scale))
      .flatten({ background: 'white' })
      .greyscale(),
  );
}

/** Tesseract and ZXing read this uncompressed format. */
export function encodePortableGraymap({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** Bilinear interpolation. The image is white outside its bounds. */
export function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return WHITE;
  const index = Math.floor(y) * width + Math.floor(x);
  const xFraction = x - Math.floor(x);
  const yFraction = y - Math.floor(y);
  const upper = (pixels[index] ?? WHITE) * (1 - xFraction) + (pixels[index + 1] ?? WHITE) * xFraction;
  const lower =
    (pixels[index + width] ?? WHITE) * (1 - xFraction) + (pixels[index + width + 1] ?? WHITE) * xFraction;
  return upper * (1 - yFraction) + lower * yFraction;
}
