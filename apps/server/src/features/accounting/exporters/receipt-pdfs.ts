import { degrees, PageSizes, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { openJpegOrPng } from '../../receipts/decoding/open-image.ts';

/** A receipt in a format that a PDF can hold. */
export interface ReceiptDocument {
  format: 'pdf' | 'image';
  bytes: Buffer;
  /** Of a PDF, as the upload counted them. */
  pageCount?: number;
  /** The e-invoice that `bytes` depicts. Tax law requires it unchanged, so the PDF gets it as an attachment. */
  original?: { extension: 'xml' | 'pdf'; bytes: Buffer };
}

/** A receipt file is missing or cannot be converted to PDF. */
export class ReceiptConversionError extends Error {}

const [PAGE_WIDTH] = PageSizes.A4;
// Five images of this size fit into one file of a DATEV document package.
const MAX_UNCHANGED_JPEG_BYTES = 3_500_000;
const MAX_IMAGE_SIZE = { width: 2480, height: 7000, fit: 'inside', withoutEnlargement: true } as const;
/** Clockwise, by EXIF orientation. The other orientations are mirrored. */
const ROTATION_DEGREES: Partial<Record<number, number>> = { 1: 0, 3: 180, 6: 90, 8: 270 };

type PreparedDocument = ReceiptDocument & { rotationDegrees?: number };

/** A PDF viewer ignores the EXIF orientation, so either the page is rotated or the image is encoded again. */
async function prepareImage(receipt: ReceiptDocument): Promise<PreparedDocument> {
  const image = await openJpegOrPng(receipt.bytes);
  const { format, space, orientation = 1 } = await image.metadata();
  const rotationDegrees = ROTATION_DEGREES[orientation];
  const isEmbeddable = format === 'jpeg' && space !== 'cmyk' && rotationDegrees !== undefined;
  if (isEmbeddable && receipt.bytes.length <= MAX_UNCHANGED_JPEG_BYTES)
    return { ...receipt, rotationDegrees };

  const uprightImage = image.resize(MAX_IMAGE_SIZE).flatten({ background: 'white' });
  return { ...receipt, bytes: await uprightImage.jpeg({ quality: 85 }).toBuffer() };
}

async function appendImage(target: PDFDocument, jpeg: Buffer, rotationDegrees = 0): Promise<void> {
  const image = await target.embedJpg(jpeg);
  const { width, height } = image.scale(PAGE_WIDTH / Math.min(image.width, image.height));
  const page = target.addPage([width, height]);
  page.drawImage(image, { width, height });
  page.setRotation(degrees(rotationDegrees));
}

async function loadPdf(bytes: Buffer): Promise<PDFDocument> {
  // The empty password opens a PDF that only restricts printing or editing.
  return PDFDocument.load(bytes, { password: '', updateMetadata: false });
}

/** Copying pages leaves embedded files behind, such as a ZUGFeRD invoice's XML, so such a PDF is attached too. */
async function preparePdf(receipt: ReceiptDocument): Promise<PreparedDocument> {
  const pdf = await loadPdf(receipt.bytes);
  // pdf-lib skips a malformed page without an error.
  if (pdf.getPageCount() < (receipt.pageCount ?? 1)) {
    throw new Error(`pdf-lib reads ${pdf.getPageCount()} of ${receipt.pageCount} pages`);
  }
  const hasEmbeddedFiles = pdf.catalog
    .lookupMaybe(PDFName.of('Names'), PDFDict)
    ?.has(PDFName.of('EmbeddedFiles'));
  return hasEmbeddedFiles ? { ...receipt, original: { extension: 'pdf', bytes: receipt.bytes } } : receipt;
}

async function appendPdf(target: PDFDocument, bytes: Buffer): Promise<void> {
  const source = await loadPdf(bytes);
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
}

/** A single PDF stays byte for byte the same, which keeps its digital signature valid. */
function findSinglePdf(documents: ReceiptDocument[]): Buffer | undefined {
  const [first] = documents;
  return documents.length === 1 && first?.format === 'pdf' ? first.bytes : undefined;
}

async function mergeDocuments(documents: PreparedDocument[]): Promise<Buffer> {
  const merged = await PDFDocument.create({ updateMetadata: false });
  for (const [index, { format, bytes, original, rotationDegrees }] of documents.entries()) {
    await (format === 'pdf' ? appendPdf(merged, bytes) : appendImage(merged, bytes, rotationDegrees));
    if (!original) continue;
    const { extension } = original;
    await merged.attach(original.bytes, `original-${index + 1}.${extension}`, {
      mimeType: `application/${extension}`,
    });
  }
  return Buffer.from(await merged.save({ useObjectStreams: false }));
}

function groupBySize(documents: PreparedDocument[], maxSizeBytes: number): PreparedDocument[][] {
  const groups: PreparedDocument[][] = [];
  let groupSizeBytes = 0;
  for (const document of documents) {
    const sizeBytes = document.bytes.length + (document.original?.bytes.length ?? 0);
    const lastGroup = groups.at(-1);
    if (lastGroup && groupSizeBytes + sizeBytes <= maxSizeBytes) {
      lastGroup.push(document);
      groupSizeBytes += sizeBytes;
    } else {
      groups.push([document]);
      groupSizeBytes = sizeBytes;
    }
  }
  return groups;
}

async function mergeIntoPdfs(receipts: ReceiptDocument[], maxSizeBytes: number): Promise<Buffer[]> {
  const singlePdf = findSinglePdf(receipts);
  if (singlePdf) return [singlePdf];
  const documents: PreparedDocument[] = [];
  for (const receipt of receipts) {
    documents.push(await (receipt.format === 'image' ? prepareImage(receipt) : preparePdf(receipt)));
  }
  const groups = groupBySize(documents, maxSizeBytes);
  return Promise.all(groups.map(async (group) => findSinglePdf(group) ?? mergeDocuments(group)));
}

/** Viewers, and so the upload, accept damaged PDFs that pdf-lib cannot copy. Each PDF stays a file of its own. */
async function mergeOnlyImages(receipts: ReceiptDocument[], maxSizeBytes: number): Promise<Buffer[]> {
  const { pdf: pdfs = [], image: images = [] } = Object.groupBy(receipts, ({ format }) => format);
  try {
    return [...pdfs.map(({ bytes }) => bytes), ...(await mergeIntoPdfs(images, maxSizeBytes))];
  } catch (cause) {
    throw new ReceiptConversionError('A receipt image cannot be converted to PDF', { cause });
  }
}

/** Merges a transaction's receipts into one PDF, or into several if their content exceeds maxSizeBytes. */
export async function createReceiptPdfs(
  receipts: ReceiptDocument[],
  maxSizeBytes: number,
): Promise<Buffer[]> {
  return mergeIntoPdfs(receipts, maxSizeBytes).catch(() => mergeOnlyImages(receipts, maxSizeBytes));
}
