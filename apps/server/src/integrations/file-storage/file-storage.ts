import type { Readable } from 'node:stream';

/** Stores files by relative path, such as `company/transaction/receipt.jpg`. */
export interface FileStorage {
  /** Resolves when the file is durable. A reader sees the whole file or none. Replaces an existing file. */
  writeFile: (path: string, content: Uint8Array | AsyncIterable<Uint8Array>) => Promise<void>;
  /** Rejects with FileNotFoundError. */
  readFile: (path: string) => Promise<Buffer>;
  /** Rejects with FileNotFoundError. The caller must consume or destroy the stream. */
  openReadStream: (path: string) => Promise<Readable>;
  /** Succeeds if the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
}

export class FileNotFoundError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`File ${path} does not exist in the file storage`, options);
  }
}

/** A rejection handler that turns FileNotFoundError into null. */
export function ignoreMissingFile(error: unknown): null {
  if (error instanceof FileNotFoundError) return null;
  throw error;
}

const PATH_SEGMENT_PATTERN = /^\w[\w.-]*$/;

export function assertValidStoragePath(path: string): void {
  if (!path.split('/').every((segment) => PATH_SEGMENT_PATTERN.test(segment))) {
    throw new Error(`Each segment of path must match ${PATH_SEGMENT_PATTERN.source}, received "${path}"`);
  }
}
