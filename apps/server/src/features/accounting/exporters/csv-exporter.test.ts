import { createBooking, createExportBatch } from '@corporate-card/test/support/accounting/export-fixtures';
import { readCsv, readZip } from '@corporate-card/test/support/accounting/export-readers';
import { expect, test } from 'vitest';
import { csvExporter } from './csv-exporter.ts';

async function exportBooking(bookingFields) {
  const batch = await createExportBatch({ bookings: [createBooking(bookingFields)] });
  await csvExporter.exportBatch(batch);
  return {
    rows: readCsv(batch.files.get('Bookings_batch.csv')),
    zip: batch.files.get('Receipts_batch_1.zip'),
  };
}

test('names the file in the ZIP that holds the receipt', async () => {
  const { rows, zip } = await exportBooking({});

  expect([...(await readZip(zip)).keys()]).toEqual([rows[0]['Receipt files']]);
});

test('writes a row with the included VAT for each VAT line', async () => {
  const vatLines = [
    { rateBasisPoints: 7_00, grossMinor: 107_00 },
    { rateBasisPoints: 19_00, grossMinor: 23_80 },
  ];

  const { rows } = await exportBooking({ amountMinor: 130_80, vatLines });

  expect(rows).toMatchObject([
    { Amount: '107.00', 'VAT rate (%)': '7.00', 'VAT amount': '7.00' },
    { Amount: '23.80', 'VAT rate (%)': '19.00', 'VAT amount': '3.80' },
  ]);
});

test('keeps a comment with quotes, separators, line breaks and emoji unchanged', async () => {
  const comment = 'Lunch; "team", 5 €\nsecond line 🍕';

  const { rows } = await exportBooking({ payment: { comment } });

  expect(rows).toMatchObject([{ Comment: comment }]);
});

test('marks a lost receipt declaration', async () => {
  const { rows } = await exportBooking({ receiptStatus: 'declaration' });

  expect(rows).toMatchObject([{ Receipt: 'Lost receipt declaration' }]);
});
