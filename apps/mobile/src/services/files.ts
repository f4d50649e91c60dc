import type { UploadFile } from '@corporate-card/core/client/receipts';

/** Paths are relative: iOS changes the absolute location of an app's directories on each update. */
export interface FileDirectory {
  /** Returns the file's current URI, or null if it does not exist. */
  findUri: (path: string) => Promise<string | null>;
  moveFileIn: (sourceUri: string, path: string) => Promise<void>;
  writeFile: (path: string, content: ArrayBuffer) => Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes the subdirectory with its files. Succeeds if it does not exist. */
  deleteDirectory: (path: string) => Promise<void>;
}

export interface FileService {
  /** Durable: only the app deletes these files. */
  documents: FileDirectory;
  /** The system may delete these files. */
  cache: FileDirectory;
  getSizeBytes: (uri: string) => Promise<number>;
  createUploadFile: (uri: string, mimeType: string) => Promise<UploadFile>;
}
