/** A temporary file. */
export interface PickedFile {
  uri: string;
  mimeType: string;
}

export interface PhotoOptions {
  /** Texts of the crop screen. */
  labels: { title: string; confirm: string; cancel: string };
}

export type FilePickerFailure = 'camera_denied' | 'library_denied' | 'camera_unavailable';

export class FilePickerError extends Error {
  readonly failure: FilePickerFailure;

  constructor(failure: FilePickerFailure, options?: ErrorOptions) {
    super(`File picker failed with ${failure}`, options);
    this.failure = failure;
  }
}

/** Each picker resolves with an empty list when the user cancels, and can reject with FilePickerError. */
export interface FilePickerService {
  takePhoto: (options: PhotoOptions) => Promise<PickedFile[]>;
  /** A single photo is cropped; several are not. */
  pickPhotos: (options: PhotoOptions & { maxCount: number }) => Promise<PickedFile[]>;
  pickDocuments: (options: { isMultiple: boolean }) => Promise<PickedFile[]>;
  /** Deletes the temporary files of takePhoto and pickPhotos. */
  deleteTemporaryPhotos: () => Promise<void>;
}
