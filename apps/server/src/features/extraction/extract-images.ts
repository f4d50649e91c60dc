import { type ExtractedReceipt, hasTotalOrDate, UnreadableReceiptError } from './extracted-receipt.ts';
import { type FiscalCode, parseFiscalCode } from './fiscal-code.ts';
import { drawTextLine } from './image/draw-text-line.ts';
import { enhanceContrast } from './image/enhance-contrast.ts';
import type { GrayImage } from './image/gray-image.ts';
import { type PreparedPage, preparePage } from './image/prepare-page.ts';
import { readQrCodes } from './image/read-qr-codes.ts';
import { recognizeText } from './image/recognize-text.ts';
import { findMerchantName } from './text/find-merchant.ts';
import { getLineLabel } from './text/line-labels.ts';
import { type ParsedText, parseReceiptText } from './text/parse-receipt-text.ts';

const HEADER_LINE_COUNT = 8;
const MIN_LEGIBLE_CONFIDENCE = 60;
const MAX_ILLEGIBLE_LINE_COUNT = 25;
// Another model and other proportions make other mistakes than the first pass, so agreement is evidence.
const REREADING_PASSES = [
  { language: 'deu', blurSigma: 1.3, widthScale: 1 },
  { language: 'eng', blurSigma: 1.1, widthScale: 1.35 },
] as const;
const DATE_LIKE_PATTERN = /\d\W{1,2}\w{1,3}\W{1,2}\d{2}|20[12]\d|dat(e|um)/i;
const MAX_VAT_TABLE_LINE_COUNT = 6;
const VAT_ROW_PATTERN = /\d[.,]\d{2}\s.*\d[.,]\d{2}/;
const AMOUNT_LIKE_PATTERN = /\d ?[.,] ?\d/;

type ParseReadings = (readings: string[][]) => ParsedText;

interface FirstReading {
  texts: string[];
  /** Taken from the legible lines only, because OCR returns random characters for a logo. */
  merchantName: string | null;
}

function listLines(pages: PreparedPage[]) {
  return pages.flatMap((page) => page.lines.map((line) => ({ page, line })));
}

/** Reads from the top until isComplete accepts the lines so far. The rest is usually a signature and advertising. */
async function readLines(
  pages: PreparedPage[],
  isComplete: (texts: string[]) => boolean,
): Promise<FirstReading> {
  const texts: string[] = [];
  const legibleTexts: string[] = [];
  for (const { page, line } of listLines(pages)) {
    const { text, confidence } = await recognizeText(drawTextLine(page.enhancedImage, line), 'eng', 'line');
    texts.push(text);
    legibleTexts.push(confidence >= MIN_LEGIBLE_CONFIDENCE ? text : '');
    const hasNoLegibleText = texts.length >= MAX_ILLEGIBLE_LINE_COUNT && !legibleTexts.some(Boolean);
    if (hasNoLegibleText || isComplete(texts)) break;
  }
  return { texts, merchantName: findMerchantName(legibleTexts) };
}

/** Reads the lines that may hold an unconfirmed field again. */
async function rereadLines(
  pages: PreparedPage[],
  firstReading: string[],
  { receipt, isTotalConfirmed }: ParsedText,
  { language, blurSigma, widthScale }: (typeof REREADING_PASSES)[number],
): Promise<string[]> {
  const needsRereading = (text: string) =>
    (!receipt.isDateConfirmed && DATE_LIKE_PATTERN.test(text)) ||
    (!isTotalConfirmed && (AMOUNT_LIKE_PATTERN.test(text) || getLineLabel(text) !== null));

  const lines: string[] = [];
  for (const [index, { page, line }] of listLines(pages).entries()) {
    if (!needsRereading(firstReading[index] ?? '')) continue;
    const lineImage = await enhanceContrast(drawTextLine(page.image, line, widthScale), blurSigma);
    lines.push((await recognizeText(lineImage, language, 'line')).text);
  }
  return lines;
}

/** Leaves the segmentation to Tesseract, for layouts in which findTextLines lost a line. */
async function readWholePages(pages: PreparedPage[]): Promise<string[]> {
  const lines: string[] = [];
  for (const page of pages) lines.push(...(await recognizeText(page.image, 'eng', 'page')).text.split('\n'));
  return lines;
}

function hasPassedVatTable(lines: string[]): boolean {
  const earlierLines = lines.slice(0, -MAX_VAT_TABLE_LINE_COUNT);
  return earlierLines.some(
    (text, index) => getLineLabel(text) === 'tax' && VAT_ROW_PATTERN.test(`${text} ${lines[index + 1]}`),
  );
}

async function readUntilConfirmed(pages: PreparedPage[], parse: ParseReadings): Promise<ExtractedReceipt> {
  const { texts: firstReading, merchantName } = await readLines(pages, (lines) => {
    const { receipt, isTotalConfirmed } = parse([lines]);
    const hasVat = receipt.vatLines.length > 0 || hasPassedVatTable(lines);
    return isTotalConfirmed && hasVat && receipt.time !== null;
  });
  const readings = [firstReading];
  for (const pass of REREADING_PASSES)
    readings.push(await rereadLines(pages, firstReading, parse(readings), pass));

  const { receipt, isTotalConfirmed } = parse(readings);
  const isConfirmed = isTotalConfirmed && receipt.isDateConfirmed;
  if (hasTotalOrDate(receipt) && !isConfirmed) readings.push(await readWholePages(pages));
  return { ...parse(readings).receipt, merchantName };
}

async function findFiscalCode(images: GrayImage[]): Promise<FiscalCode | null> {
  for (const image of images) {
    const code = (await readQrCodes(image)).map(parseFiscalCode).find(Boolean);
    if (code) return code;
  }
  return null;
}

/** Extracts one receipt from its page images: by its fiscal QR code if it has one, and otherwise by OCR. */
export async function extractImages(images: GrayImage[], latestDate: string): Promise<ExtractedReceipt> {
  const parse: ParseReadings = (readings) => parseReceiptText(readings, 'ocr', latestDate);
  const pages: PreparedPage[] = [];
  for (const image of images) {
    const page = await preparePage(image);
    if (page) pages.push(page);
  }

  const fiscalCode = await findFiscalCode([...images, ...pages.map((page) => page.enhancedImage)]);
  if (fiscalCode) {
    // The code does not name the merchant.
    const { texts, merchantName } = await readLines(pages, (lines) => lines.length >= HEADER_LINE_COUNT);
    const { signature, ...fields } = fiscalCode;
    return {
      ...parse([texts]).receipt,
      ...fields,
      merchantName,
      source: 'fiscal_code',
      documentType: 'till_receipt',
      currency: 'EUR',
      alternativeTotalsMinor: [],
      alternativeDates: [],
      isDateConfirmed: true,
      documentId: signature || null,
    };
  }
  if (pages.length === 0) throw new UnreadableReceiptError('no_text', 'Image contains no lines of text');
  return readUntilConfirmed(pages, parse);
}
