import { MAX_RECEIPT_SIZE_BYTES } from '@corporate-card/core/limits';
import type { PickedFile } from '../../services/file-picker';
import type { Services } from '../../services/services';

// The width decides whether small print stays legible, so a long receipt keeps its height.
const COMPRESSION_STEPS = [
  { maxWidth: 2400, maxHeight: 8000, quality: 0.8 },
  { maxWidth: 1600, maxHeight: 6000, quality: 0.6 },
];

export type ReceiptFileFailure = 'too_large' | 'compression_failed';

export class ReceiptFileError extends Error {
  readonly failure: ReceiptFileFailure;

  constructor(failure: ReceiptFileFailure, options?: ErrorOptions) {
    super(`Preparing the receipt file failed with ${failure}`, options);
    this.failure = failure;
  }
}

type FileServices = Pick<Services, 'files' | 'imageCompressor'>;

async function compressToSizeLimit({ files, imageCompressor }: FileServices, uri: string): Promise<string> {
  for (const options of COMPRESSION_STEPS) {
    const compressedUri = await imageCompressor.compressImage(uri, options).catch((cause: unknown) => {
      throw new ReceiptFileError('compression_failed', { cause });
    });
    if ((await files.getSizeBytes(compressedUri)) <= MAX_RECEIPT_SIZE_BYTES) return compressedUri;
  }
  throw new ReceiptFileError('too_large');
}

/** Returns a temporary file within the size limit. Every image becomes a JPEG without location data. */
export async function prepareReceiptFile(services: FileServices, file: PickedFile): Promise<PickedFile> {
  if (file.mimeType.startsWith('image/')) {
    return { uri: await compressToSizeLimit(services, file.uri), mimeType: 'image/jpeg' };
  }
  if ((await services.files.getSizeBytes(file.uri)) > MAX_RECEIPT_SIZE_BYTES) {
    throw new ReceiptFileError('too_large');
  }
  return file;
}
