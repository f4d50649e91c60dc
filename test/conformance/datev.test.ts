import { readFile } from 'node:fs/promises';
import path from 'node:path';
import iconv from 'iconv-lite';
import { validateXML } from 'xmllint-wasm';
import { beforeAll, expect, test } from 'vitest';
import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  DATEV_SETTINGS,
  downloadFiles,
  updateCoding,
} from '../support/accounting/accounting-company.ts';
import { readExtf, readZip } from '../support/accounting/export-readers.ts';
import { useTestServer } from '../support/server.ts';

const server = useTestServer();

const DIFFICULT_TEXT = 'Müller & Söhne "Café"; 5 € <b> 🍕 北京';
const LONG_COMMENT = `Größe "XL"; 12 €\r\nzweite Zeile 🍕 ${'ä'.repeat(500)}`.slice(0, 500);
const DOCUMENT_DATE_POSITION = 10;
const DOCUMENT_NUMBER_POSITION = 11;
// A quoted field with doubled inner quotes, or an unquoted one.
const RAW_FIELD_PATTERN = /(?<=^|;)(?:"(?:[^"]|"")*"|[^;"]*)(?=;|$)/g;
const HEADER_PATTERN = new RegExp(
  String.raw`^"EXTF";700;21;"Buchungsstapel";13;\d{17};;"\w{0,2}";"\w{0,25}";"\w{0,25}";\d{4,7};\d{1,5};\d{8};[4-8];` +
    String.raw`\d{8};\d{8};"[\w ./-]{0,30}";"[A-Z]*";1;0;0;"EUR";;"";;;"0[34]";;;"";"[^"]{0,16}"$`,
);

let batches;
let packages;
let columns;

function readDatevFile(name) {
  return readFile(path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'services/data/datev', name), 'utf8');
}

/** DATEV's own definition covers columns 1 to 124 of format version 12. */
async function readFieldDefinitions() {
  const xml = await readDatevFile('Format_Buchungsstapel_v12.xml');
  return [...xml.matchAll(/<Field>(.*?)<\/Field>/gs)].map(([, field]) => {
    const getValue = (name) => new RegExp(`<${name}>(.*?)</${name}>`).exec(field)[1];
    return {
      position: Number(getValue('OrdinalNumber')) + 1,
      type: getValue('FormatType'),
      length: Number(getValue('Length')),
      decimalPlaces: Number(getValue('DecimalPlaces')),
      required: getValue('Necessary') === '1',
    };
  });
}

function createFieldPattern({ position, type, length, decimalPlaces, required }) {
  const quantifier = required ? '' : '?';
  if (position === DOCUMENT_DATE_POSITION) return /^(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])$/;
  if (position === DOCUMENT_NUMBER_POSITION) return /^"[\w$&%*+/-]{0,36}"$/;
  if (type === 'Text') return new RegExp(String.raw`^"([^"\p{Cc}]|""){${Number(required)},${length}}"$`, 'u');
  const fraction = decimalPlaces > 0 ? String.raw`,\d{${decimalPlaces}}` : '';
  return new RegExp(String.raw`^(\d{1,${length}}${fraction})${quantifier}$`);
}

function splitLines(batch) {
  return iconv.decode(batch, 'windows-1252').split('\r\n').slice(0, -1);
}

/** The bookings of all batches, with the quotes of their fields. */
function listRawRows() {
  return batches.flatMap((batch) => splitLines(batch).slice(2)).map((line) => line.match(RAW_FIELD_PATTERN));
}

/** The Beleglink of each document whose file is among the package's entries. */
function listPackagedLinks(entries) {
  const xml = entries.get('document.xml').toString();
  return [...xml.matchAll(/guid="(?<guid>.+?)".*?name="(?<fileName>.+?)"/gs)]
    .filter(({ groups }) => entries.has(groups.fileName))
    .map(({ groups }) => `BEDI "${groups.guid}"`);
}

/** A fiscal year ends on 30 June. One scheduled export takes bookings from both sides of that date. */
async function exportAcrossFiscalYears() {
  const company = await createAccountingCompany(server, { settings: null, cashbackBasisPoints: 100 });
  server.clock.set('2027-06-30T21:30:00Z');
  const foreignPayment = { originalAmountMinor: 21_000, originalCurrency: 'JPY' };
  const purchase = await createCompletePurchase(company, {
    amountMinor: 130_80,
    merchantName: DIFFICULT_TEXT.repeat(2),
    ...foreignPayment,
  });
  expect(
    await company.holder.put(`/transactions/${purchase.id}/comment`, { comment: LONG_COMMENT }),
  ).toMatchObject({ status: 200 });
  const vatLines = [
    { rateBasisPoints: 7_00, grossMinor: 107_00 },
    { rateBasisPoints: 19_00, grossMinor: 23_80 },
  ];
  await updateCoding(company, purchase, { costCentre: 'Sales 100', vatLines });

  server.clock.set('2027-06-30T22:30:00Z');
  const lostReceiptPurchase = await createPurchaseWithoutReceipt(company, {
    amountMinor: 9_000_99,
    merchantName: '=北京',
  });
  await addReceipt(company, lostReceiptPurchase, { kind: 'lost_receipt_declaration' });
  await server.issuer.simulateRefund(company.card, { amountMinor: 1, merchantName: DIFFICULT_TEXT });
  server.clock.set('2027-07-06T10:00:00Z');
  await company.admin.put('/accounting/settings', {
    ...DATEV_SETTINGS,
    schedule: 'daily',
    fiscalYearStartMonth: 7,
  });
  await server.runJobs();

  server.clock.set('2027-07-07T10:00:00Z');
  await server.runJobs();
  const { body } = await company.admin.get('/accounting/exports');
  batches = await downloadFiles(company, body.items[0], '.csv');
  packages = await Promise.all((await downloadFiles(company, body.items[0], '.zip')).map(readZip));
}

beforeAll(async () => {
  columns = JSON.parse(await readDatevFile('buchungsstapel-v13-columns.json'));
  await exportAcrossFiscalYears();
});

test('each fiscal year has its own file', () => {
  const periods = batches.map(readExtf).map(({ header, rows }) => ({
    fiscalYearStart: header[12],
    dateRange: header.slice(14, 16),
    bookingDates: rows.map((row) => row.Belegdatum),
  }));

  expect(periods).toEqual([
    { fiscalYearStart: '20260701', dateRange: ['20270601', '20270630'], bookingDates: ['3006', '3006'] },
    {
      fiscalYearStart: '20270701',
      dateRange: ['20270701', '20270731'],
      bookingDates: ['0107', '0107', '0607'],
    },
  ]);
});

test('each header has the 31 fields of format version 13', () => {
  expect(batches.map((batch) => splitLines(batch)[0])).toEqual([
    expect.stringMatching(HEADER_PATTERN),
    expect.stringMatching(HEADER_PATTERN),
  ]);
});

test("the column titles are DATEV's", () => {
  expect(splitLines(batches[0])[1].split(';')).toEqual(columns.map(({ title }) => title));
});

test('each booking has 125 fields', () => {
  expect(listRawRows().map((fields) => fields.length)).toEqual([125, 125, 125, 125, 125]);
});

test.each([
  { source: "DATEV's field definition", loadDefinitions: readFieldDefinitions, definitionCount: 124 },
  { source: 'the version 13 column list', loadDefinitions: () => columns, definitionCount: 125 },
])('each field matches $source', async ({ loadDefinitions, definitionCount }) => {
  const definitions = await loadDefinitions();

  const violations = listRawRows().flatMap((fields) =>
    definitions
      .filter((definition) => !createFieldPattern(definition).test(fields[definition.position - 1]))
      .map(({ position }) => ({ position, value: fields[position - 1] })),
  );

  expect(definitions).toHaveLength(definitionCount);
  expect(violations).toEqual([]);
});

test('the whole comment arrives with its umlauts, quotes and euro sign', () => {
  const [row] = readExtf(batches[0]).rows;

  const comment = [5, 6, 7].map((number) => row[`Beleginfo - Inhalt ${number}`]).join('');

  expect(comment).toBe(LONG_COMMENT.replace('\r\n', ' ').replace('🍕', ':pizza:'));
});

test("each document.xml is valid against DATEV's schema", async () => {
  const result = await validateXML({
    xml: packages.map((entries, index) => ({
      fileName: `document-${index}.xml`,
      contents: entries.get('document.xml').toString(),
    })),
    schema: [{ fileName: 'Document_v060.xsd', contents: await readDatevFile('Document_v060.xsd') }],
    preload: [
      { fileName: 'Document_types_v060.xsd', contents: await readDatevFile('Document_types_v060.xsd') },
    ],
  });

  expect(packages).toHaveLength(2);
  expect(result).toMatchObject({ valid: true, errors: [] });
});

test('each Beleglink names a document whose file is in the package', () => {
  const links = batches.flatMap((batch) => readExtf(batch).rows.map((row) => row.Beleglink)).filter(Boolean);

  const packagedLinks = packages.flatMap(listPackagedLinks);

  expect(packagedLinks).toHaveLength(2);
  expect([...new Set(links)]).toEqual(packagedLinks);
});
