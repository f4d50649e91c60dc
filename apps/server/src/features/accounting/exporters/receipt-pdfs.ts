import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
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

/** A PDF viewer ignores the EXIF orientation, so a rotated photo is encoded again. */
async function convertToUprightJpeg(bytes: Buffer): Promise<Buffer> {
  const image = sharp(bytes);
  const { format, space, orientation = 1 } = await image.metadata();
  const isUsable = format === 'jpeg' && space !== 'cmyk' && orientation === 1;
  if (isUsable && bytes.length <= MAX_UNCHANGED_JPEG_BYTES) return bytes;
  return image
    .autoOrient()
    .resize(MAX_IMAGE_SIZE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

async function appendImage(target: PDFDocument, jpeg: Buffer): Promise<void> {
  const image = await target.embedJpg(jpeg);
  const { width, height } = image.scale(PAGE_WIDTH / image.width);
  target.addPage([width, height]).drawImage(image, { width, height });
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

async function mergeDocuments(documents: ReceiptDocument[]): Promise<Buffer> {
  const [first] = documents;
  // A single PDF stays byte for byte the same, which keeps its digital signature valid.
  if (documents.length === 1 && first?.format === 'pdf' && !first.invoiceXml) return first.bytes;

  const merged = await PDFDocument.create({ updateMetadata: false });
  for (const [index, { format, bytes, invoiceXml }] of documents.entries()) {
    const namePrefix = `${index + 1}-`;
    await (format === 'pdf' ? appendPdf(merged, bytes, namePrefix) : appendImage(merged, bytes));
    if (invoiceXml)
      await merged.attach(invoiceXml, `${namePrefix}invoice.xml`, { mimeType: 'application/xml' });
  }
  return Buffer.from(await merged.save());
}

function groupBySize(documents: ReceiptDocument[], maxSizeBytes: number): ReceiptDocument[][] {
  const groups: ReceiptDocument[][] = [];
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
    const documents: ReceiptDocument[] = [];
    for (const receipt of receipts) {
      const bytes = receipt.format === 'image' ? await convertToUprightJpeg(receipt.bytes) : receipt.bytes;
      documents.push({ ...receipt, bytes });
    }
    return await Promise.all(groupBySize(documents, maxSizeBytes).map(mergeDocuments));
  } catch (cause) {
    throw new UnreadableReceiptError('A receipt cannot be converted to PDF', { cause });
  }
}
