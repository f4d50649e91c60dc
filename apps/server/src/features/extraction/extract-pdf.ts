import sharp from 'sharp';
import { extractAttachments, extractTextItems, inspectPages, type PageInspection } from 'unpdf';
import { openPdf, renderPdfPage } from '../receipts/decoding/render-pdf-page.ts';
import { extractEInvoice } from './e-invoice/extract-e-invoice.ts';
import { extractImages } from './extract-images.ts';
import { type ExtractedReceipt, UnreadableReceiptError } from './extracted-receipt.ts';
import { type GrayImage, toGrayImage } from './image/gray-image.ts';
import { arrangeLines } from './text/arrange-lines.ts';
import { parseReceiptText } from './text/parse-receipt-text.ts';

const MAX_PAGE_COUNT = 30;
const MAX_OCR_PAGE_COUNT = 3;
const MAX_RENDERED_SIZE = { width: 2000, height: 4000 };
const MIN_SCAN_IMAGE_COVERAGE = 0.8;

type PdfDocument = Awaited<ReturnType<typeof openPdf>>;

/** A ZUGFeRD or Factur-X PDF embeds its invoice as XML. Other attachments are ignored. */
async function extractEmbeddedInvoice(pdf: PdfDocument): Promise<ExtractedReceipt | null> {
  for (const { filename, data } of await extractAttachments(pdf)) {
    if (!filename.toLowerCase().endsWith('.xml')) continue;
    try {
      return extractEInvoice(data);
    } catch (error) {
      if (!(error instanceof UnreadableReceiptError)) throw error;
    }
  }
  return null;
}

/** Scanners add a hidden text layer from their own OCR, which misreads digits without any sign of it. */
function isScan(page: PageInspection): boolean {
  return page.imageCoverage >= MIN_SCAN_IMAGE_COVERAGE && page.invisibleTextLength >= page.textLength / 2;
}

/** False for the text of a font without a Unicode mapping, which only OCR can read. */
function isLegibleText(text: string): boolean {
  return (text.match(/\p{Ll}{3,}/gu) ?? []).join('').length > text.length / 2;
}

/** Renders the first pages and the last, which has the total of a long invoice. */
async function renderPages(content: Uint8Array, pageCount: number): Promise<GrayImage[]> {
  const firstPageNumbers = Array.from(
    { length: Math.min(pageCount, MAX_OCR_PAGE_COUNT) - 1 },
    (_, index) => index + 1,
  );
  const images: GrayImage[] = [];
  for (const pageNumber of [...firstPageNumbers, pageCount]) {
    const { image } = await renderPdfPage(content, pageNumber, MAX_RENDERED_SIZE);
    images.push(await toGrayImage(sharp(image)));
  }
  return images;
}

async function extractDocument(
  content: Uint8Array,
  pdf: PdfDocument,
  latestDate: string,
): Promise<ExtractedReceipt> {
  const embeddedInvoice = await extractEmbeddedInvoice(pdf);
  if (embeddedInvoice) return embeddedInvoice;
  if (pdf.numPages > MAX_PAGE_COUNT) {
    throw new UnreadableReceiptError(
      'too_many_pages',
      `PDF must have at most ${MAX_PAGE_COUNT} pages, has ${pdf.numPages}`,
    );
  }
  const [firstPage] = (await inspectPages(pdf, { pages: [1] })).pages;
  if (firstPage && !isScan(firstPage)) {
    const lines = (await extractTextItems(pdf)).items.flatMap(arrangeLines);
    const { receipt } = parseReceiptText([lines], 'pdf_text', latestDate);
    const hasOnlyText = firstPage.imageCount === 0 && isLegibleText(lines.join(' '));
    if (receipt.totalMinor !== null || hasOnlyText) return receipt;
  }
  return extractImages(await renderPages(content, pdf.numPages), latestDate);
}

export async function extractPdf(content: Uint8Array, latestDate: string): Promise<ExtractedReceipt> {
  const pdf = await openPdf(content);
  try {
    return await extractDocument(content, pdf, latestDate);
  } finally {
    await pdf.loadingTask.destroy();
  }
}
