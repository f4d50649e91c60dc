import { MAX_RECEIPT_PIXEL_COUNT } from '@corporate-card/core/limits';
import type { ReceiptMimeType } from '@corporate-card/core/schemas/receipts';
import sharp, { type Sharp } from 'sharp';
import { DomainError } from '../../../errors.ts';

// Each image is read once, and the other cores stay free for authorizations.
sharp.cache(false);
sharp.concurrency(1);

function assertPixelCount({ width, height }: { width: number; height: number }): void {
  if (width * height > MAX_RECEIPT_PIXEL_COUNT) {
    throw new DomainError(
      'image_too_large',
      `Image must have at most ${MAX_RECEIPT_PIXEL_COUNT} pixels, received ${width} × ${height}`,
    );
  }
}

/** Prebuilt sharp has no HEVC decoder. libheif applies the image's rotation itself. */
async function openHeicImage(content: Uint8Array): Promise<Sharp> {
  const { default: decodeHeic } = await import('heic-decode');
  const images = await decodeHeic.all({ buffer: content });
  try {
    const [image] = images;
    if (!image) throw new DomainError('file_corrupt', 'HEIC file contains no image');
    assertPixelCount(image);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

/** Returns the upright image. The pixel count is checked before any pixel is decoded. */
export async function openImage(content: Uint8Array, mimeType: ReceiptMimeType): Promise<Sharp> {
  return mimeType === 'image/heic' ? openHeicImage(content) : openJpegOrPng(content);
}

export async function openJpegOrPng(content: Uint8Array): Promise<Sharp> {
  // failOn 'error' rejects truncated data but accepts the harmless JPEG warnings that some cameras cause.
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  assertPixelCount(await image.metadata());
  return image;
}
