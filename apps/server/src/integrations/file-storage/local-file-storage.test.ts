import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { testFileStorageContract } from '@corporate-card/test/support/file-storage-contract';
import { afterAll } from 'vitest';
import { createLocalFileStorage } from './local-file-storage.ts';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'file-storage-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

testFileStorageContract(() => createLocalFileStorage(path.join(temporaryDirectory, 'storage')));
