import { CreateBucketCommand } from '@aws-sdk/client-s3';
import {
  createS3Client,
  createS3FileStorage,
} from '@corporate-card/server/integrations/file-storage/s3-file-storage';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { testFileStorageContract } from '../support/file-storage-contract.ts';
import { startSeaweedFs } from './seaweedfs.ts';

const STARTUP_OPTIONS = { timeout: 90_000, interval: 500 };

const { stop, ...connection } = await startSeaweedFs();
const settings = { ...connection, region: 'us-east-1', bucket: 'receipts', forcePathStyle: true };
const storage = createS3FileStorage(settings);

beforeAll(async () => {
  const client = createS3Client(settings);
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: settings.bucket })), STARTUP_OPTIONS);
});
afterAll(stop);

testFileStorageContract(() => storage);

test('does not report wrong credentials as a missing file', async () => {
  const unauthorizedStorage = createS3FileStorage({ ...settings, secretAccessKey: 'wrong' });

  await expect(unauthorizedStorage.readFile('receipt.jpg')).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});
