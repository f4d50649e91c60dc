interface CompressionOptions {
  maxWidth: number;
  maxHeight: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageCompressorService {
  /** Returns the URI of a new temporary JPEG that is upright and has no metadata. */
  compressImage: (uri: string, options: CompressionOptions) => Promise<string>;
}
