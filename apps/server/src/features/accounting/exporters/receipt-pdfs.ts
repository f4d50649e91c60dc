import { degrees, PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** A receipt in a format that a PDF can hold. */
export interface ReceiptDocument {
  format: 'pdf' | 'image';
  bytes: Buffer;
  /** The XML of an e-invoice that `bytes` depicts. Tax law treats the XML as the original. */
  invoiceXml?: Buffer;
}

export class UnreadableReceiptError extends Error {}

const [PAGE_WIDTH] = PageSizes.A4;
// Five images of this size fit into one file of a DATEV document package.
const MAX_UNCHANGED_JPEG_BYTES = 3_500_000;
const MAX_IMAGE_SIZE = { width: 2480, height: 7000, fit: 'inside', withoutEnlargement: true } as const;
/** Clockwise, by EXIF orientation. The other orientations are mirrored. */
const ROTATION_DEGREES: Partial<Record<number, number>> = { 1: 0, 3: 180, 6: 90, 8: 270 };

type PreparedDocument = ReceiptDocument & { rotationDegrees?: number };

/** A PDF viewer ignores the EXIF orientation, so either the page is rotated or the image is encoded again. */
async function prepareImage(receipt: ReceiptDocument): Promise<PreparedDocument> {
  const image = sharp(receipt.bytes);
  const { format, space, orientation = 1 } = await image.metadata();
  const rotationDegrees = ROTATION_DEGREES[orientation];
  const isEmbeddable = format === 'jpeg' && space !== 'cmyk' && rotationDegrees !== undefined;
  if (isEmbeddable && receipt.bytes.length <= MAX_UNCHANGED_JPEG_BYTES)
    return { ...receipt, rotationDegrees };

  const uprightImage = image.autoOrient().resize(MAX_IMAGE_SIZE).flatten({ background: 'white' });
  return { ...receipt, bytes: await uprightImage.jpeg({ quality: 85 }).toBuffer() };
}

async function appendImage(target: PDFDocument, jpeg: Buffer, rotationDegrees = 0): Promise<void> {
  const image = await target.embedJpg(jpeg);
  const { width, height } = image.scale(PAGE_WIDTH / Math.min(image.width, image.height));
  const page = target.addPage([width, height]);
  page.drawImage(image, { width, height });
  page.setRotation(degrees(rotationDegrees));
}

async function appendPdf(target: PDFDocument, pdf: Buffer, namePrefix: string): Promise<void> {
  // The empty password opens a PDF that only restricts printing or editing.
  const source = await PDFDocument.load(pdf, { password: '', updateMetadata: false });
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
  // A ZUGFeRD invoice carries its XML as an attachment, which is looked up by its unchanged name.
  const usedNames = target.getAttachments().map((attachment) => attachment.name);
  for (const { name, data, mimeType } of source.getAttachments()) {
    await target.attach(data, usedNames.includes(name) ? namePrefix + name : name, { mimeType });
  }
}

async function mergeDocuments(documents: PreparedDocument[]): Promise<Buffer> {
  const [first] = documents;
  // A single PDF stays byte for byte the same, which keeps its digital signature valid.
  if (documents.length === 1 && first?.format === 'pdf' && !first.invoiceXml) return first.bytes;

  const merged = await PDFDocument.create({ updateMetadata: false });
  for (const [index, { format, bytes, invoiceXml, rotationDegrees }] of documents.entries()) {
    const namePrefix = `${index + 1}-`;
    await (format === 'pdf'
      ? appendPdf(merged, bytes, namePrefix)
      : appendImage(merged, bytes, rotationDegrees));
    if (invoiceXml)
      await merged.attach(invoiceXml, `${namePrefix}invoice.xml`, { mimeType: 'application/xml' });
  }
  return Buffer.from(await merged.save({ useObjectStreams: false }));
}

function groupBySize(documents: PreparedDocument[], maxSizeBytes: number): PreparedDocument[][] {
  const groups: PreparedDocument[][] = [];
  let groupSizeBytes = 0;
  for (const document of documents) {
    const sizeBytes = document.bytes.length + (document.invoiceXml?.length ?? 0);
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

/** Merges a transaction's receipts into one PDF, or into several if their content exceeds maxSizeBytes. */
export async function createReceiptPdfs(
  receipts: ReceiptDocument[],
  maxSizeBytes: number,
): Promise<Buffer[]> {
  try {
    const documents: PreparedDocument[] = [];
    for (const receipt of receipts) {
      documents.push(receipt.format === 'image' ? await prepareImage(receipt) : receipt);
    }
    return await Promise.all(groupBySize(documents, maxSizeBytes).map(mergeDocuments));
  } catch (cause) {
    throw new UnreadableReceiptError('A receipt cannot be converted to PDF', { cause });
  }
}
