import {
  FilePickerError,
  type FilePickerFailure,
  type FilePickerService,
  type PickedFile,
} from '@corporate-card/mobile/src/services/file-picker';

function openFileDialog(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () => {
      resolve(
        Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), mimeType: file.type })),
      );
    });
    input.click();
  });
}

/** Every source opens the browser's file dialog, without a crop screen. */
export function createBrowserFilePicker() {
  const failures = new Set<FilePickerFailure>();

  async function pickPhotosUnlessDenied(
    failure: FilePickerFailure,
    isMultiple: boolean,
  ): Promise<PickedFile[]> {
    if (failures.has(failure)) throw new FilePickerError(failure);
    return openFileDialog('image/*', isMultiple);
  }

  const service: FilePickerService = {
    takePhoto: () => pickPhotosUnlessDenied('camera_denied', false),
    pickPhotos: ({ maxCount }) => pickPhotosUnlessDenied('library_denied', maxCount > 1),
    pickDocuments: ({ isMultiple }) => openFileDialog('.pdf,.xml,image/*', isMultiple),
    deleteTemporaryPhotos: () => Promise.resolve(),
  };
  return {
    ...service,
    denyPermission: (permission: 'camera' | 'library') => void failures.add(`${permission}_denied`),
  };
}
