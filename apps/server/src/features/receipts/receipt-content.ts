import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

/** The bytes, or a local file. A file is never read into memory as a whole. */
export type ReceiptContent = Uint8Array | { path: string };

export interface ContentDigest {
  sha256: string;
  sizeBytes: number;
}

export async function* readChunks(content: ReceiptContent): AsyncIterable<Uint8Array> {
  yield* 'path' in content ? createReadStream(content.path) : [content];
}

export async function calculateDigest(content: ReceiptContent): Promise<ContentDigest> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of readChunks(content)) {
    hash.update(chunk);
    sizeBytes += chunk.length;
  }
  return { sha256: hash.digest('hex'), sizeBytes };
}
