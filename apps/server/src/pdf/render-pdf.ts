import { buffer } from 'node:stream/consumers';
import type { Locale } from '@corporate-card/core/locales';
import PDFDocument from 'pdfkit';
import { drawLogo } from './pdf-logo.ts';
import { flushPages, type PdfFooter } from './pdf-pages.ts';
import { drawTable, type PdfTable } from './pdf-table.ts';
import {
  applyTextStyle,
  COLORS,
  CONTENT_WIDTH,
  PAGE,
  REGULAR_FONT,
  type TextStyle,
  toPrintableText,
} from './pdf-theme.ts';

export type PdfBlock =
  | { type: 'highlight'; label: string; value: string; note?: string }
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'note'; text: string }
  | { type: 'fields'; fields: [label: string, value: string][] }
  | { type: 'signatures'; labels: string[] }
  | ({ type: 'table' } & PdfTable);

export interface PdfContent {
  title: string;
  subtitle?: string;
  /** Printed at the top right of the first page, such as the company's name and address. */
  letterhead?: string[];
  locale: Locale;
  createdAt: Date;
  blocks: PdfBlock[];
}

const PRODUCT_NAME = 'Corporate Card';
const BLOCK_GAP = 20;
/** A block that starts lower on the page would leave its heading or first line alone there. */
const MIN_BLOCK_HEIGHT = 100;
const TEXT_OPTIONS = { width: CONTENT_WIDTH, lineGap: 3 };
const FIELD_COLUMNS: PdfTable['columns'] = [
  { title: '', weight: 1, style: 'label' },
  { title: '', weight: 2.4 },
];

function drawText(document: PDFKit.PDFDocument, style: TextStyle, text: string): void {
  applyTextStyle(document, style).text(toPrintableText(text), PAGE.margin, document.y, TEXT_OPTIONS);
}

function drawHeader(document: PDFKit.PDFDocument, { title, subtitle, letterhead = [] }: PdfContent): void {
  const { margin } = PAGE;
  drawLogo(document, { x: margin, y: margin - 3.5, size: 22 });
  applyTextStyle(document, 'brand').text(PRODUCT_NAME, margin + 29, margin + 1);

  document.y = margin + 1;
  for (const [index, line] of letterhead.entries()) {
    applyTextStyle(document, index === 0 ? 'strong' : 'label');
    const options = { width: CONTENT_WIDTH / 2, align: 'right', lineGap: 2 } as const;
    document.text(toPrintableText(line), PAGE.width / 2, document.y, options);
  }

  document.y = Math.max(document.y + 12, margin + 56);
  drawText(document, 'title', title);
  if (subtitle) drawText(document, 'subtitle', subtitle);
}

function drawHighlight(document: PDFKit.PDFDocument, label: string, value: string, note = ''): void {
  const [top, height, padding] = [document.y, 88, 20];
  const left = PAGE.margin + padding;
  const line = { width: CONTENT_WIDTH - 2 * padding, height: 40, ellipsis: true };
  document.roundedRect(PAGE.margin, top, CONTENT_WIDTH, height, 14).fill(COLORS.primary);
  applyTextStyle(document, 'highlightLabel').text(toPrintableText(label), left, top + padding, line);
  document.text(toPrintableText(note), left, top + padding, { ...line, align: 'right' });
  applyTextStyle(document, 'highlightValue').text(toPrintableText(value), left, top + padding + 17, line);
  document.y = top + height;
}

function drawSignatures(document: PDFKit.PDFDocument, labels: string[]): void {
  const gap = 28;
  const width = (CONTENT_WIDTH - gap * (labels.length - 1)) / labels.length;
  const lineY = document.y + 36;
  for (const [index, label] of labels.entries()) {
    const x = PAGE.margin + index * (width + gap);
    document.rect(x, lineY, width, 0.6).fill(COLORS.secondary);
    applyTextStyle(document, 'caption').text(toPrintableText(label), x, lineY + 6, { width });
  }
}

function drawBlock(document: PDFKit.PDFDocument, block: PdfBlock, footer: PdfFooter): void {
  switch (block.type) {
    case 'highlight':
      drawHighlight(document, block.label, block.value, block.note);
      break;
    case 'heading':
      drawText(document, 'heading', block.text);
      break;
    case 'paragraph':
      drawText(document, 'body', block.text);
      break;
    case 'note':
      drawText(document, 'caption', block.text);
      break;
    case 'signatures':
      drawSignatures(document, block.labels);
      break;
    case 'table':
      drawTable(document, block, footer);
      break;
    case 'fields':
      drawTable(document, { columns: FIELD_COLUMNS, rows: block.fields }, footer);
  }
}

/** The space that `block` needs to start on the current page. A note is never split. */
function measureMinHeight(document: PDFKit.PDFDocument, block: PdfBlock): number {
  if (block.type !== 'note') return MIN_BLOCK_HEIGHT;
  return applyTextStyle(document, 'caption').heightOfString(toPrintableText(block.text), TEXT_OPTIONS);
}

/**
 * Renders an A4 document in the product's look. Text wraps, and blocks continue across pages.
 * The layout blocks the event loop, so call it in a worker process.
 */
export async function renderPdf(content: PdfContent): Promise<Buffer> {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: PAGE.bottomMargin },
    font: REGULAR_FONT,
    lang: content.locale,
    bufferPages: true,
    info: { Title: content.title, Creator: PRODUCT_NAME, CreationDate: content.createdAt },
  });

  drawHeader(document, content);
  for (const [index, block] of content.blocks.entries()) {
    const followsHeading = content.blocks[index - 1]?.type === 'heading';
    const minHeight = followsHeading ? 0 : measureMinHeight(document, block);
    document.y += followsHeading ? 4 : BLOCK_GAP;
    if (document.y + minHeight > document.page.maxY()) document.addPage();
    drawBlock(document, block, content);
  }
  flushPages(document, content);

  document.end();
  return buffer(document);
}
