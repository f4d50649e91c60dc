import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import {
  createTestReceipt,
  exportTestTransaction,
  uploadTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../durations.ts';
import { deleteOrphanedFiles } from './pending-files.ts';

const server = useTestServer();
let company, holder;

beforeEach(async () => {
  company = await createTestCompany(server);
  holder = company.holder;
});

afterEach(() => vi.restoreAllMocks());

async function countStoredFiles() {
  const directory = path.join(server.options.storageDirectory, company.companyId);
  const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

function advanceClock(hours) {
  server.clock.set(new Date(server.clock.now().getTime() + hours * HOUR_MS));
}

/** Runs the action between the next upload's writing of a file and the insertion of its row. */
function runAfterNextWrite(runAction) {
  const { fileStorage } = server.context;
  const { writeFile } = fileStorage;
  vi.spyOn(fileStorage, 'writeFile').mockImplementationOnce(async (storagePath, content) => {
    await writeFile(storagePath, content);
    await runAction();
  });
}

async function uploadDuringExport(id = randomUUID()) {
  const transaction = await createTestPurchase(company, await createTestCard(company));
  runAfterNextWrite(() => exportTestTransaction(server, transaction));
  const response = await uploadTestReceipt(holder, { transaction, id });
  expect(response.body.code).toBe('transaction_exported');
}

test('deletes the file and the thumbnail of a failed upload after a day', async () => {
  await uploadDuringExport();
  advanceClock(25);

  await server.runJobs();

  expect(await countStoredFiles()).toBe(0);
});

test('keeps the files of an upload that is in progress', async () => {
  runAfterNextWrite(() => deleteOrphanedFiles(server.context));

  await createTestReceipt(holder);

  expect(await countStoredFiles()).toBe(2);
});

test('keeps the files of the successful retry of a failed upload', async () => {
  const id = randomUUID();
  await uploadDuringExport(id);
  await createTestReceipt(holder, { id });
  advanceClock(25);

  await deleteOrphanedFiles(server.context);

  expect(await countStoredFiles()).toBe(2);
  expect(await holder.get(`/receipts/${id}/file`)).toMatchObject({ status: 200 });
});

test('keeps the file of a receipt whose upload had concurrent retries', async () => {
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => createTestReceipt(holder, { id })));
  advanceClock(25);

  await deleteOrphanedFiles(server.context);

  expect(await countStoredFiles()).toBe(2);
  expect(await holder.get(`/receipts/${id}/file`)).toMatchObject({ status: 200 });
});

test('rejects an upload that stalled for more than an hour after writing its file', async () => {
  runAfterNextWrite(() => advanceClock(2));

  const response = await uploadTestReceipt(holder);

  expect(response.body.code).toBe('service_unavailable');
});
