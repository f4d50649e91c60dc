import { createBooking, createExportBatch } from '@corporate-card/test/support/accounting/export-fixtures';
import { readExtf, readZip } from '@corporate-card/test/support/accounting/export-readers';
import { expect, test } from 'vitest';
import { datevExporter } from './datev-exporter.ts';

const EXTF_FILE_NAME = 'EXTF_Buchungsstapel_batch.csv';

function createBookings(count) {
  return Array.from({ length: count }, () => createBooking());
}

async function countDocuments(zip) {
  const xml = (await readZip(zip)).get('document.xml').toString();
  return xml.match(/<document /g).length;
}

test('links a booking to its document by GUID', async () => {
  const batch = await createExportBatch({ bookings: createBookings(1) });

  await datevExporter.exportBatch(batch);

  const entries = await readZip(batch.files.get('Belege_batch_1.zip'));
  const [, guid, fileName] = /guid="(.+?)".*name="(.+?)"/s.exec(entries.get('document.xml').toString());
  expect(readExtf(batch.files.get(EXTF_FILE_NAME)).rows).toMatchObject([{ Beleglink: `BEDI "${guid}"` }]);
  expect([...entries.keys()]).toEqual([fileName, 'document.xml']);
});

test('writes no package when no booking has a receipt', async () => {
  const batch = await createExportBatch({ bookings: [createBooking({ receiptStatus: 'missing' })] });

  await datevExporter.exportBatch(batch);

  expect([...batch.files.keys()]).toEqual([EXTF_FILE_NAME]);
});

test('starts a second package after 4,999 documents', async () => {
  const batch = await createExportBatch({ bookings: createBookings(5000) });

  await datevExporter.exportBatch(batch);

  expect(await countDocuments(batch.files.get('Belege_batch_1.zip'))).toBe(4999);
  expect(await countDocuments(batch.files.get('Belege_batch_2.zip'))).toBe(1);
});

test('starts a second package before the first reaches 100 MB', async () => {
  const receipt = { format: 'pdf', bytes: Buffer.alloc(10_000_000) };
  const batch = await createExportBatch({
    bookings: createBookings(11),
    loadReceipts: async () => [receipt],
  });

  await datevExporter.exportBatch(batch);

  expect(await countDocuments(batch.files.get('Belege_batch_1.zip'))).toBe(9);
  expect(await countDocuments(batch.files.get('Belege_batch_2.zip'))).toBe(2);
});

test('omits a booking whose account DATEV would reject', async () => {
  const valid = createBooking();
  const invalid = createBooking({ account: 'TRAVEL' });
  const batch = await createExportBatch({ bookings: [valid, invalid] });

  const failures = await datevExporter.exportBatch(batch);

  expect([...failures]).toEqual([[invalid.id, { code: 'account_invalid', detail: 'TRAVEL' }]]);
  expect(readExtf(batch.files.get(EXTF_FILE_NAME)).rows).toMatchObject([{ 'Belegfeld 1': valid.id }]);
});

test('fails a booking whose receipt cannot be decoded', async () => {
  const booking = createBooking();
  const receipt = { format: 'image', bytes: Buffer.from('not an image') };
  const batch = await createExportBatch({ bookings: [booking], loadReceipts: async () => [receipt] });

  const failures = await datevExporter.exportBatch(batch);

  expect([...failures]).toEqual([[booking.id, { code: 'receipt_unreadable', detail: null }]]);
});

test('fails the batch when a package cannot be stored', async () => {
  const receipt = { format: 'pdf', bytes: Buffer.alloc(1_000_000) };
  const batch = await createExportBatch({
    bookings: createBookings(3),
    loadReceipts: async () => [receipt],
    saveFile: () => Promise.reject(new Error('No space left on device')),
  });

  await expect(datevExporter.exportBatch(batch)).rejects.toThrow('No space left on device');
});
