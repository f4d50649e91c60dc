import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { testFileStorageContract } from '@corporate-card/test/support/file-storage-contract';
import { afterAll, expect, test } from 'vitest';
import { createLocalFileStorage } from './local-file-storage.ts';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'file-storage-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

testFileStorageContract(() => createLocalFileStorage(path.join(temporaryDirectory, 'storage')));

test('deletes the temporary file of a write that never finished', async () => {
  const storage = createLocalFileStorage(temporaryDirectory);
  const listFiles = () => readdir(path.join(temporaryDirectory, 'company'));
  const stalledContent = new PassThrough();
  const write = storage.writeFile('company/receipt.jpg', stalledContent);
  await expect.poll(listFiles, { timeout: 20_000 }).toHaveLength(1);

  await storage.deleteFile('company/receipt.jpg');

  expect(await listFiles()).toEqual([]);
  stalledContent.end();
  await expect(write).rejects.toThrow('ENOENT');
});
