import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipWriter {
  /** Resolves when the consumer is ready for more, so that memory use does not grow with the archive. */
  addFile: (name: string, bytes: Buffer) => Promise<void>;
  close: () => Promise<void>;
  abort: () => Promise<void>;
}

// Receipts hardly compress. Level 0 is no option: Java's ZipInputStream rejects streamed, uncompressed entries.
const COMPRESSION_LEVEL = 1;

/** Streams a ZIP file to `consume`. */
export function createZipWriter(modifiedAt: Date, consume: (content: Readable) => Promise<void>): ZipWriter {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const consumption = consume(output);
  const consumerFailure = new AbortController();
  const consumptionEnd = consumption.catch((error: unknown) => consumerFailure.abort(error));

  return {
    async addFile(name, bytes) {
      // yazl's addBuffer would retain every buffer until the archive is complete.
      const input = new PassThrough().end(bytes);
      zipFile.addReadStream(input, name, { mtime: modifiedAt, compressionLevel: COMPRESSION_LEVEL });
      try {
        await finished(input, { signal: consumerFailure.signal, cleanup: true });
      } finally {
        // Reports the consumer's own error instead of an AbortError.
        consumerFailure.signal.throwIfAborted();
      }
    },
    async close() {
      zipFile.end();
      await consumption;
    },
    async abort() {
      output.destroy();
      await consumptionEnd;
    },
  };
}
