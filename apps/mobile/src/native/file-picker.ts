import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import {
  FilePickerError,
  type FilePickerFailure,
  type FilePickerService,
  type PhotoOptions,
  type PickedFile,
} from '../services/file-picker';

const DOCUMENT_TYPES = ['application/pdf', 'application/xml', 'text/xml', 'image/*'];
const PHOTO_OPTIONS = { mediaType: 'photo', forceJpg: true, compressImageQuality: 1 } as const;
const PORTRAIT_PHOTO_SIZE = { width: 3000, height: 4000 };

const FAILURES_BY_ERROR_CODE: Partial<Record<PickerErrorCode, FilePickerFailure>> = {
  E_NO_CAMERA_PERMISSION: 'camera_denied',
  E_NO_LIBRARY_PERMISSION: 'library_denied',
  E_CAMERA_IS_NOT_AVAILABLE: 'camera_unavailable',
  E_CANNOT_LAUNCH_CAMERA: 'camera_unavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'camera_unavailable',
};

function getCropOptions({ labels }: PhotoOptions, { width, height }: { width: number; height: number }) {
  return {
    ...PHOTO_OPTIONS,
    cropping: true,
    freeStyleCropEnabled: true,
    cropperToolbarTitle: labels.title,
    cropperChooseText: labels.confirm,
    cropperCancelText: labels.cancel,
    // iOS fits the crop into this size (200 × 200 by default) and starts the frame at its aspect ratio.
    // Android keeps the crop's own size only if there is none.
    ...(Platform.OS === 'ios' && { width, height }),
  };
}

/** iOS returns a path, Android a URI. */
function toFileUri(path: string): string {
  return path.startsWith('/') ? `file://${path}` : path;
}

async function runImagePicker(pickImages: () => Promise<Image[]>): Promise<PickedFile[]> {
  try {
    const images = await pickImages();
    return images.map(({ path, mime }) => ({ uri: toFileUri(path), mimeType: mime }));
  } catch (cause) {
    const { code } = cause as { code?: PickerErrorCode };
    if (code === 'E_PICKER_CANCELLED') return [];
    const failure = code && FAILURES_BY_ERROR_CODE[code];
    throw failure ? new FilePickerError(failure, { cause }) : cause;
  }
}

/** Cropping is a second step, so that its frame starts around the whole photo, whatever its shape. */
function cropPhoto(photo: Image, options: PhotoOptions): Promise<Image> {
  return ImagePicker.openCropper({ ...getCropOptions(options, photo), path: toFileUri(photo.path) });
}

async function takeAndCropPhoto(options: PhotoOptions): Promise<Image> {
  if (Platform.OS === 'ios') return ImagePicker.openCamera(getCropOptions(options, PORTRAIT_PHOTO_SIZE));

  // Android keeps the uncropped photo, with its location, in a directory that `clean` does not delete.
  const photo = await ImagePicker.openCamera(PHOTO_OPTIONS);
  const deletePhoto = () => void ImagePicker.cleanSingle(photo.path).catch(() => undefined);
  return cropPhoto(photo, options).finally(deletePhoto);
}

export const filePicker: FilePickerService = {
  takePhoto: (options) => runImagePicker(async () => [await takeAndCropPhoto(options)]),

  pickPhotos: ({ maxCount, ...options }) =>
    runImagePicker(async () => {
      if (maxCount === 1) return [await cropPhoto(await ImagePicker.openPicker(PHOTO_OPTIONS), options)];
      return ImagePicker.openPicker({ ...PHOTO_OPTIONS, multiple: true, maxFiles: maxCount });
    }),

  async pickDocuments({ isMultiple }) {
    const { assets } = await getDocumentAsync({
      type: DOCUMENT_TYPES,
      multiple: isMultiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, mimeType }) => ({ uri, mimeType: mimeType ?? 'application/pdf' }));
  },

  // It rejects when its directory does not exist; the system deletes what remains.
  deleteTemporaryPhotos: () => ImagePicker.clean().catch(() => undefined),
};
