import { PDFDocument } from '@cantoo/pdf-lib';
import { createTextPdf } from '@corporate-card/test/support/accounting/export-fixtures';
import sharp from 'sharp';
import { extractText, getDocumentProxy } from 'unpdf';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createReceiptPdfs } from './receipt-pdfs.ts';

const MAX_SIZE_BYTES = 19_000_000;

function createLandscapeImage() {
  return sharp({ create: { width: 200, height: 100, channels: 3, background: 'white' } });
}

async function mergeReceipts(...receipts) {
  const [pdf] = await createReceiptPdfs(receipts, MAX_SIZE_BYTES);
  return pdf;
}

async function createPdfReceipt(text, modifyPdf = async () => {}) {
  const pdf = await PDFDocument.load(await createTextPdf(text));
  await modifyPdf(pdf);
  return { format: 'pdf', bytes: Buffer.from(await pdf.save()) };
}

async function listPageTexts(pdf) {
  return (await extractText(new Uint8Array(pdf))).text;
}

test('merges PDFs and images in their order', async () => {
  const image = { format: 'image', bytes: await createLandscapeImage().png().toBuffer() };

  const pdf = await mergeReceipts(await createPdfReceipt('First'), image, await createPdfReceipt('Last'));

  expect(await listPageTexts(pdf)).toEqual(['First', '', 'Last']);
});

test.each([5, 6, 8])('turns a photo with the EXIF orientation %i upright', async (orientation) => {
  const bytes = await createLandscapeImage().jpeg().withMetadata({ orientation }).toBuffer();

  const pdf = await getDocumentProxy(new Uint8Array(await mergeReceipts({ format: 'image', bytes })));

  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  expect(height / width).toBeCloseTo(2);
});

test('leaves a single PDF unchanged', async () => {
  const receipt = await createPdfReceipt('Signed invoice');

  expect(await mergeReceipts(receipt)).toEqual(receipt.bytes);
});

test('attaches a ZUGFeRD invoice unchanged when it merges its pages', async () => {
  const invoice = await createPdfReceipt('Invoice', (pdf) =>
    pdf.attach(Buffer.from('<Invoice/>'), 'factur-x.xml'),
  );

  const pdf = await PDFDocument.load(await mergeReceipts(invoice, await createPdfReceipt('Tip')));

  expect(pdf.getAttachments().map(({ data }) => Buffer.from(data))).toEqual([invoice.bytes]);
});

test('attaches the original of an XML invoice to its rendition', async () => {
  const receipt = {
    format: 'image',
    bytes: await createLandscapeImage().jpeg().toBuffer(),
    original: { extension: 'xml', bytes: Buffer.from('<Invoice/>') },
  };

  const pdf = await PDFDocument.load(await mergeReceipts(receipt));

  expect(pdf.getAttachments().map(({ data }) => Buffer.from(data).toString())).toEqual(['<Invoice/>']);
});

test('reads a PDF that is encrypted only to restrict editing', async () => {
  const restricted = await createPdfReceipt('Restricted', (pdf) => pdf.encrypt({ ownerPassword: 'owner' }));

  const pdf = await mergeReceipts(restricted, await createPdfReceipt('Tip'));

  expect(await listPageTexts(pdf)).toEqual(['Restricted', 'Tip']);
});

test('creates a second PDF when the receipts exceed the size limit', async () => {
  const receipts = [await createPdfReceipt('First'), await createPdfReceipt('Second')];

  const pdfs = await createReceiptPdfs(receipts, receipts[0].bytes.length + 1);

  expect(await Promise.all(pdfs.map(listPageTexts))).toEqual([['First'], ['Second']]);
});

test.each([
  { defect: 'an invalid version', original: '%PDF-1.7', replacement: '%PDF-x.y' },
  { defect: 'a page without a type', original: '/Type /Page\n', replacement: '/Name /Page\n' },
])('keeps a PDF with $defect as a file of its own', async ({ original, replacement }) => {
  // The PDF reader of this test warns about the defect.
  const warn = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => warn.mockRestore());
  const pdf = await PDFDocument.load(await createTextPdf('Damaged'));
  const source = Buffer.from(await pdf.save({ useObjectStreams: false })).toString('latin1');
  const damaged = {
    format: 'pdf',
    bytes: Buffer.from(source.replace(original, replacement), 'latin1'),
    pageCount: 1,
  };

  const pdfs = await createReceiptPdfs([damaged, await createPdfReceipt('Tip')], MAX_SIZE_BYTES);

  expect(await Promise.all(pdfs.map(listPageTexts))).toEqual([['Damaged'], ['Tip']]);
});

test('encodes a mirrored photo again although its decoder warns', async () => {
  const jpeg = await createLandscapeImage().jpeg().withMetadata({ orientation: 2 }).toBuffer();
  const startOfScan = jpeg.lastIndexOf(Buffer.from([0xff, 0xda]));
  const extraneousBytes = Buffer.from([1, 2, 3]);
  const bytes = Buffer.concat([jpeg.subarray(0, startOfScan), extraneousBytes, jpeg.subarray(startOfScan)]);

  expect(await listPageTexts(await mergeReceipts({ format: 'image', bytes }))).toEqual(['']);
});
