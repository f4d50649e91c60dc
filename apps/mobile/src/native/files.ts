import { Directory, File, Paths } from 'expo-file-system';
import type { FileDirectory, FileService } from '../services/files';

/** expo-file-system deletes synchronously. The executor turns a thrown error into a rejection. */
function deleteEntry(entry: File | Directory): Promise<void> {
  return new Promise((resolve) => {
    if (entry.exists) entry.delete();
    resolve();
  });
}

function createFileDirectory(root: Directory): FileDirectory {
  function prepareFile(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    findUri(path) {
      const file = new File(root, path);
      return Promise.resolve(file.exists ? file.uri : null);
    },
    async moveFileIn(sourceUri, path) {
      await new File(sourceUri).move(prepareFile(path));
    },
    async writeFile(path, content) {
      // A killed app must not leave half a file under the final path.
      const temporaryFile = prepareFile(`${path}.tmp`);
      temporaryFile.create({ overwrite: true });
      await temporaryFile.write(content);
      await temporaryFile.move(new File(root, path), { overwrite: true });
    },
    deleteFile: (path) => deleteEntry(new File(root, path)),
    deleteDirectory: (path) => deleteEntry(new Directory(root, path)),
  };
}

export const files: FileService = {
  documents: createFileDirectory(Paths.document),
  cache: createFileDirectory(Paths.cache),
  getSizeBytes: (uri) => Promise.resolve(new File(uri).size),
  // XMLHttpRequest streams a part of this shape from the disk.
  createUploadFile: (uri, mimeType) => Promise.resolve({ uri, name: new File(uri).name, type: mimeType }),
};
