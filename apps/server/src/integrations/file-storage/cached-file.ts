import type { Logger } from 'pino';
import { ignoreMissingFile, type FileStorage } from './file-storage.ts';

interface Dependencies {
  fileStorage: FileStorage;
  logger: Logger;
}

/** Renders and stores the file on its first use. renderFile must return the same content for the same path. */
export async function getCachedFile(
  { fileStorage, logger }: Dependencies,
  path: string,
  renderFile: () => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const storedContent = await fileStorage.readFile(path).catch(ignoreMissingFile);
  if (storedContent) return storedContent;

  const content = await renderFile();
  await fileStorage.writeFile(path, content).catch((error: unknown) => {
    logger.warn({ err: error, path }, 'Storing a rendered file failed');
  });
  return content;
}
