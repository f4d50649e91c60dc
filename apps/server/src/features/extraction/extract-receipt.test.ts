import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFDocument } from '@cantoo/pdf-lib';
import {
  createReceiptImage,
  createReceiptPdf,
  createUblInvoice,
} from '@corporate-card/test/support/generated-receipts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { extractReceipt } from './extract-receipt.ts';

const EXPECTED_FIELDS = {
  totalMinor: 46_00,
  currency: 'EUR',
  date: '2026-03-12',
  time: '12:40',
  merchantName: 'Trattoria Luna',
  vatLines: [{ rateBasisPoints: 19_00, grossMinor: 46_00 }],
};

function extractFile(content, mimeType, timeoutMs?) {
  return extractReceipt({ content, mimeType, latestDate: '2026-12-31' }, timeoutMs);
}

async function createPdf(addContent) {
  const document = await PDFDocument.create();
  await addContent(document);
  return document.save();
}

async function createQrCode(text) {
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });
  const { image } = await writeBarcode(text, { format: 'QRCode', scale: 5 });
  return Buffer.from(await image.arrayBuffer());
}

const SHADOW = Buffer.from('<svg width="700" height="580"><path d="M0 0H700L0 580Z" opacity="0.5"/></svg>');

test.each([
  ['a scan', (image) => image],
  ['a photo on its side', (image) => image.rotate(90)],
  ['a slanted photo upside down on a table', (image) => image.rotate(200, { background: '#654' })],
  ['a photo with a shadow', (image) => image.composite([{ input: SHADOW }])],
  ['a screenshot in dark mode', (image) => image.negate({ alpha: false })],
])('reads %s', async (_, transform) => {
  const jpeg = await transform(sharp(createReceiptImage())).jpeg().toBuffer();

  const result = await extractFile(jpeg, 'image/jpeg');

  expect(result.receipt).toMatchObject({ source: 'ocr', ...EXPECTED_FIELDS });
});

test('prefers a fiscal QR code to the printed text', async () => {
  const end = '2026-03-13T11:40:00.000Z';
  const code = await createQrCode(
    `V0;1;Kassenbeleg-V1;Beleg^11.90_0.00_0.00_0.00_0.00^11.90:Unbar;1;2;${end};${end};ecdsa;unixTime;c2ln;a2V5`,
  );
  const image = await sharp(createReceiptImage())
    .extend({ bottom: 320, background: 'white' })
    .composite([{ input: code, gravity: 'south' }])
    .toBuffer();

  const result = await extractFile(image, 'image/png');

  expect(result.receipt).toMatchObject({
    source: 'fiscal_code',
    totalMinor: 11_90,
    date: '2026-03-13',
    merchantName: 'Trattoria Luna',
  });
});

test('reads the text of a PDF', async () => {
  const result = await extractFile(await createReceiptPdf(), 'application/pdf');

  expect(result.receipt).toMatchObject({ source: 'pdf_text', totalMinor: 46_00, date: '2026-03-12' });
});

test('reads a scanned PDF', async () => {
  const pdf = await createPdf(async (document) => {
    document
      .addPage([350, 290])
      .drawImage(await document.embedPng(createReceiptImage()), { width: 350, height: 290 });
  });

  const result = await extractFile(pdf, 'application/pdf');

  expect(result.receipt).toMatchObject({ source: 'ocr', ...EXPECTED_FIELDS });
});

test('reads the XML invoice that a PDF embeds', async () => {
  const pdf = await createPdf(async (document) => {
    document.addPage();
    await document.attach(createUblInvoice({ totalMinor: 119_00 }), 'xrechnung.xml');
  });

  const result = await extractFile(pdf, 'application/pdf');

  expect(result.receipt).toMatchObject({ source: 'e_invoice', totalMinor: 119_00 });
});

test('reports text without a total or a date', async () => {
  const image = createReceiptImage([['Meeting room on the second floor'], ['Please knock before entering']]);

  expect(await extractFile(image, 'image/png')).toMatchObject({ status: 'unreadable', reason: 'no_total' });
});

test('reports an image that is too small for text', async () => {
  const image = await sharp(createReceiptImage()).resize(4).toBuffer();

  expect(await extractFile(image, 'image/png')).toMatchObject({ reason: 'no_text' });
});

test('reports a PDF with more than 30 pages', async () => {
  const pdf = await createPdf((document) => Array.from({ length: 31 }, () => document.addPage()));

  expect(await extractFile(pdf, 'application/pdf')).toMatchObject({ reason: 'too_many_pages' });
});

test('reports an image with more than 64 million pixels', async () => {
  const image = await sharp({ create: { width: 8001, height: 8000, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

  expect(await extractFile(image, 'image/jpeg')).toMatchObject({ reason: 'too_large' });
});

test('reports a damaged file', async () => {
  expect(await extractFile(createReceiptImage().subarray(0, 2000), 'image/png')).toMatchObject({
    reason: 'corrupt',
  });
});

test('reports a file that exceeds timeoutMs', async () => {
  expect(await extractFile(createReceiptImage(), 'image/png', 20)).toMatchObject({ reason: 'timeout' });
});

test('reads the next file after a timeout', async () => {
  await extractFile(createReceiptImage(), 'image/png', 20);

  expect(await extractFile(createUblInvoice(), 'application/xml')).toMatchObject({ status: 'extracted' });
});
