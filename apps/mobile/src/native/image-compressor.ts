import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageCompressorService } from '../services/image-compressor';

export const imageCompressor: ImageCompressorService = {
  async compressImage(uri, { maxWidth, maxHeight, quality }) {
    // These options downsample while decoding, so a 48-megapixel photo is never in memory at full size.
    const context = ImageManipulator.manipulate(uri, { maxWidth, maxHeight });
    const image = await context.renderAsync().finally(() => context.release());
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    return result.uri;
  },
};
