import { createBooking, createExportBatch } from '@corporate-card/test/support/accounting/export-fixtures';
import { readExtf } from '@corporate-card/test/support/accounting/export-readers';
import { expect, test } from 'vitest';
import { formatExtfBatch } from './extf-batch.ts';

const AMOUNT = 'Umsatz (ohne Soll/Haben-Kz)';
const DIRECTION = 'Soll/Haben-Kennzeichen';
const FISCAL_YEAR_START_INDEX = 12;

async function formatRows(bookingFields) {
  return readExtf(formatExtfBatch(await createExportBatch({}), [createBooking(bookingFields)])).rows;
}

test('credits the card account against the expense account for a purchase', async () => {
  const rows = await formatRows({ amountMinor: 26_87, account: '4930', postedOn: '2027-01-14' });

  expect(rows).toMatchObject([
    {
      [AMOUNT]: '26,87',
      [DIRECTION]: 'H',
      Konto: '1730',
      'Gegenkonto (ohne BU-Schlüssel)': '4930',
      Belegdatum: '1401',
    },
  ]);
});

test('debits the card account for a refund', async () => {
  const rows = await formatRows({ kind: 'refund', amountMinor: -30_00, receiptStatus: 'not_required' });

  expect(rows).toMatchObject([{ [AMOUNT]: '30,00', [DIRECTION]: 'S', Beleglink: '' }]);
});

test('books each VAT line with its tax key', async () => {
  const vatLines = [
    { rateBasisPoints: 7_00, grossMinor: 107_00 },
    { rateBasisPoints: 19_00, grossMinor: 23_80 },
  ];

  const rows = await formatRows({ amountMinor: 130_80, vatLines });

  expect(rows).toMatchObject([
    { [AMOUNT]: '107,00', 'BU-Schlüssel': '8' },
    { [AMOUNT]: '23,80', 'BU-Schlüssel': '9' },
  ]);
});

test('claims no input VAT for a foreign rate', async () => {
  const rows = await formatRows({
    amountMinor: 12_00,
    vatLines: [{ rateBasisPoints: 20_00, grossMinor: 12_00 }],
  });

  expect(rows).toMatchObject([{ 'BU-Schlüssel': '', 'Beleginfo - Inhalt 4': '20,00 %' }]);
});

test('marks a lost receipt declaration even when the merchant name fills the booking text', async () => {
  const [row] = await formatRows({ receiptStatus: 'declaration', title: 'x'.repeat(80) });

  expect(row.Buchungstext).toBe(`Eigenbeleg: ${'x'.repeat(48)}`);
});

test('continues a comment of 500 characters in the following columns', async () => {
  const comment = '0123456789'.repeat(50);

  const [row] = await formatRows({ payment: { comment } });

  expect([4, 5, 6].map((number) => row[`Beleginfo - Inhalt ${number}`]).join('')).toBe(comment);
});

test('transliterates only what Windows-1252 lacks', async () => {
  const [row] = await formatRows({ payment: { comment: 'Grüße für 5 € von Yılmaz 🍕' } });

  expect(row['Beleginfo - Inhalt 4']).toBe('Grüße für 5 € von Yilmaz :pizza:');
});

test('escapes a merchant name that is a spreadsheet formula', async () => {
  const [row] = await formatRows({ title: '=1+1' });

  expect(row.Buchungstext).toBe("'=1+1, Jonas Keller");
});

test.each([
  { month: '2027-06', expectedStart: '20260701' },
  { month: '2027-07', expectedStart: '20270701' },
])('starts a July fiscal year on $expectedStart for $month', async ({ month, expectedStart }) => {
  const batch = await createExportBatch({ month, settings: { fiscalYearStartMonth: 7 } });

  const { header } = readExtf(formatExtfBatch(batch, []));

  expect(header[FISCAL_YEAR_START_INDEX]).toBe(expectedStart);
});
