import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { assertValidStoragePath, FileNotFoundError, type FileStorage } from './file-storage.ts';

const DIRECTORY_MODE = 0o700;
const FILE_MODE = 0o600;

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot sync a directory; NTFS journals directory entries itself.
  if (process.platform === 'win32') return;
  await using handle = await fs.open(directory);
  await handle.sync();
}

async function writeAndSyncFile(
  filePath: string,
  content: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<void> {
  await using handle = await fs.open(filePath, 'wx', FILE_MODE);
  await fs.writeFile(handle, content);
  await handle.sync();
}

function getTemporaryName(filePath: string, writeId: string): string {
  return `.${path.basename(filePath)}.${writeId}.tmp`;
}

export function createLocalFileStorage(storageDirectory: string): FileStorage {
  const rootDirectory = path.resolve(storageDirectory);

  function resolvePath(storagePath: string): string {
    assertValidStoragePath(storagePath);
    return path.join(rootDirectory, storagePath);
  }

  /** A new file survives a power failure only if the directory entries that lead to it do. */
  async function syncParentDirectories(filePath: string): Promise<void> {
    const directory = path.dirname(filePath);
    await syncDirectory(directory);
    if (directory !== rootDirectory) await syncParentDirectories(directory);
  }

  async function openFile(storagePath: string): Promise<fs.FileHandle> {
    try {
      return await fs.open(resolvePath(storagePath));
    } catch (cause) {
      if ((cause as NodeJS.ErrnoException).code === 'ENOENT')
        throw new FileNotFoundError(storagePath, { cause });
      throw cause;
    }
  }

  return {
    async writeFile(storagePath, content) {
      const filePath = resolvePath(storagePath);
      const temporaryPath = path.join(path.dirname(filePath), getTemporaryName(filePath, randomUUID()));
      await fs.mkdir(path.dirname(filePath), { recursive: true, mode: DIRECTORY_MODE });
      try {
        await writeAndSyncFile(temporaryPath, content);
        await fs.rename(temporaryPath, filePath);
      } catch (error) {
        await fs.rm(temporaryPath, { force: true });
        throw error;
      }
      await syncParentDirectories(filePath);
    },

    async readFile(storagePath) {
      await using handle = await openFile(storagePath);
      return await handle.readFile();
    },

    async openReadStream(storagePath) {
      const handle = await openFile(storagePath);
      return handle.createReadStream();
    },

    async deleteFile(storagePath) {
      const filePath = resolvePath(storagePath);
      const directory = path.dirname(filePath);
      // A crash during writeFile leaves its temporary file.
      for await (const name of fs.glob(getTemporaryName(filePath, '*'), { cwd: directory })) {
        await fs.rm(path.join(directory, name), { force: true });
      }
      await fs.rm(filePath, { force: true });
    },
  };
}
