import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { FileNotFoundError } from '@corporate-card/server/integrations/file-storage/file-storage';
import { expect, test } from 'vitest';

const MEGABYTE = 1024 * 1024;

/** Declares the tests that every FileStorage must pass. */
export function testFileStorageContract(getStorage) {
  const createPath = () => `${randomUUID()}/${randomUUID()}/receipt.jpg`;

  test.each([0, 1000, 10 * MEGABYTE])('returns the %i bytes that were written', async (sizeBytes) => {
    const path = createPath();
    const content = randomBytes(sizeBytes);

    await getStorage().writeFile(path, content);

    expect((await getStorage().readFile(path)).equals(content)).toBe(true);
  });

  test('writes and reads 12 MB as streams', async () => {
    const path = createPath();
    const chunks = Array.from({ length: 12 }, () => randomBytes(MEGABYTE));

    await getStorage().writeFile(path, Readable.from(chunks));

    const content = await buffer(await getStorage().openReadStream(path));
    expect(content.equals(Buffer.concat(chunks))).toBe(true);
  });

  test('replaces an existing file', async () => {
    const path = createPath();
    await getStorage().writeFile(path, Buffer.from('first version'));

    await getStorage().writeFile(path, Buffer.from('second'));

    expect(String(await getStorage().readFile(path))).toBe('second');
  });

  test('keeps one whole version of concurrent writes', async () => {
    const path = createPath();
    const versions = Array.from({ length: 4 }, () => randomBytes(MEGABYTE));

    await Promise.all(versions.map((version) => getStorage().writeFile(path, version)));

    const content = await getStorage().readFile(path);
    expect(versions.some((version) => version.equals(content))).toBe(true);
  });

  test('keeps the earlier file when the source of a write fails', async () => {
    const path = createPath();
    await getStorage().writeFile(path, Buffer.from('complete'));
    async function* generateFailingContent() {
      yield randomBytes(6 * MEGABYTE);
      throw new Error('Source failed');
    }

    await expect(getStorage().writeFile(path, generateFailingContent())).rejects.toThrow('Source failed');

    expect(String(await getStorage().readFile(path))).toBe('complete');
  });

  test.each(['readFile', 'openReadStream'])('%s rejects for a missing file', async (methodName) => {
    await expect(getStorage()[methodName](createPath())).rejects.toThrow(FileNotFoundError);
  });

  test('deletes a file', async () => {
    const path = createPath();
    await getStorage().writeFile(path, Buffer.from('content'));

    await getStorage().deleteFile(path);

    await expect(getStorage().readFile(path)).rejects.toThrow(FileNotFoundError);
  });

  test('accepts the deletion of a missing file', async () => {
    await expect(getStorage().deleteFile(createPath())).resolves.toBeUndefined();
  });

  test.each(['../outside.jpg', '/absolute.jpg', 'a//b.jpg', ''])('rejects the path "%s"', async (path) => {
    await expect(getStorage().writeFile(path, Buffer.from('content'))).rejects.toThrow(
      'Each segment of path',
    );
  });
}
