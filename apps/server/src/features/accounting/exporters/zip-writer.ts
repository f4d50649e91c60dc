import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { ZipFile } from 'yazl';

export interface ZipWriter {
  /** Resolves when the consumer is ready for more, so that memory use does not grow with the archive. */
  addFile: (name: string, bytes: Buffer) => Promise<void>;
  close: () => Promise<void>;
  abort: () => Promise<void>;
}

/** Streams a ZIP file to `consume`. Entries are not compressed, since receipts already are. */
export function createZipWriter(modifiedAt: Date, consume: (content: Readable) => Promise<void>): ZipWriter {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const consumption = consume(output);
  const consumerFailure = new AbortController();
  const consumptionEnd = consumption.catch((error: unknown) => consumerFailure.abort(error));

  return {
    async addFile(name, bytes) {
      zipFile.addBuffer(bytes, name, { mtime: modifiedAt, compress: false });
      // yazl writes a queued entry in the next turn of the event loop.
      await setImmediate();
      consumerFailure.signal.throwIfAborted();
      if (output.writableNeedDrain) await once(output, 'drain', { signal: consumerFailure.signal });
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
