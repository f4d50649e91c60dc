import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { FilePickerError } from '../src/services/file-picker';

/** An in-memory file system. `contents` maps each absolute URI to its bytes. */
function createFakeFiles() {
  const contents = new Map<string, Uint8Array>();
  let containerUri = `file:///${randomUUID()}`;

  function createDirectory(name) {
    const getUri = (path) => `${containerUri}/${name}/${path}`;
    const listUris = (path = '') => [...contents.keys()].filter((uri) => uri.startsWith(getUri(path)));
    return {
      findUri: async (path) => (contents.has(getUri(path)) ? getUri(path) : null),
      async moveFileIn(sourceUri, path) {
        contents.set(getUri(path), contents.get(sourceUri));
        contents.delete(sourceUri);
      },
      writeFile: async (path, content) => void contents.set(getUri(path), new Uint8Array(content)),
      deleteFile: async (path) => void contents.delete(getUri(path)),
      deleteDirectory: async (path) => listUris(`${path}/`).forEach((uri) => contents.delete(uri)),
      countFiles: () => listUris().length,
    };
  }

  return {
    documents: createDirectory('documents'),
    cache: createDirectory('cache'),
    getSizeBytes: async (uri) => contents.get(uri).length,
    createUploadFile: async (uri, type) => new File([contents.get(uri)], 'receipt', { type }),
    readFile: (uri) => contents.get(uri),
    writeTemporaryFile(content) {
      const uri = `file:///tmp/${randomUUID()}`;
      contents.set(uri, content);
      return uri;
    },
    /** Gives the app's directories a new absolute location, as iOS does on an update. */
    moveContainer() {
      const previousUri = containerUri;
      containerUri = `file:///${randomUUID()}`;
      for (const [uri, content] of [...contents]) {
        contents.delete(uri);
        contents.set(uri.replace(previousUri, containerUri), content);
      }
    },
  };
}

function createFakeFilePicker(files) {
  const deniedPermissions = new Set();
  let selection = [];

  async function returnSelection(permission?) {
    if (deniedPermissions.has(permission)) throw new FilePickerError(`${permission}_denied`);
    const pickedFiles = selection.map(({ content, mimeType }) => ({
      uri: files.writeTemporaryFile(content),
      mimeType,
    }));
    selection = [];
    return pickedFiles;
  }

  return {
    takePhoto: jest.fn(() => returnSelection('camera')),
    pickPhotos: jest.fn(() => returnSelection('library')),
    pickDocuments: jest.fn(() => returnSelection()),
    deleteTemporaryPhotos: async () => undefined,
    /** The next picker returns these `{ content, mimeType }` files. Without a selection, the user cancels. */
    selectFiles(...selectedFiles) {
      selection = selectedFiles;
    },
    denyPermission: (permission: 'camera' | 'library') => void deniedPermissions.add(permission),
  };
}

export function createFakeFileServices() {
  const files = createFakeFiles();
  return {
    files,
    filePicker: createFakeFilePicker(files),
    imageCompressor: { compressImage: jest.fn(async (uri) => files.writeTemporaryFile(files.readFile(uri))) },
    PdfView: () => <View accessible aria-label="PDF pages" />,
  };
}
