import { flushPages, type PdfFooter } from './pdf-pages.ts';
import {
  applyFont,
  applyTextStyle,
  COLORS,
  CONTENT_WIDTH,
  PAGE,
  type TextStyle,
  toPrintableText,
} from './pdf-theme.ts';

interface PdfColumn {
  title: string;
  /** Share of the table's width, relative to the other columns. */
  weight: number;
  align?: 'left' | 'right';
  style?: TextStyle;
}

export interface PdfTable {
  columns: PdfColumn[];
  rows: string[][];
  totalRow?: string[];
}

const CELL_PADDING = 6;
const COLUMN_GAP = 10;
// PDFKit caches no layout of text with features, and Inter's contextual substitutions, which no amount needs,
// take three quarters of a layout's time. PDFKit's types omit the form of fontkit that turns a feature off.
const AMOUNT_FEATURES = {
  tnum: true,
  calt: false,
  ccmp: false,
} as unknown as PDFKit.Mixins.OpenTypeFeatures[];

interface Cell {
  text: string;
  style: TextStyle;
  x: number;
  height: number;
  options: PDFKit.Mixins.TextOptions;
}

function layOutColumns(columns: PdfColumn[]) {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  const availableWidth = CONTENT_WIDTH - COLUMN_GAP * (columns.length - 1);
  let nextX = PAGE.margin;
  return columns.map((column) => {
    const x = nextX;
    const width = (availableWidth * column.weight) / totalWeight;
    nextX += width + COLUMN_GAP;
    return { ...column, x, width };
  });
}
type ColumnLayout = ReturnType<typeof layOutColumns>[number];

function layOutCell(
  document: PDFKit.PDFDocument,
  column: ColumnLayout,
  text: string,
  style: TextStyle,
): Cell {
  const { x, width, align } = column;
  const features = align === 'right' ? AMOUNT_FEATURES : undefined;
  const textWidth = applyFont(document, style).widthOfString(text, { features });
  if (textWidth > width || text.includes('\n')) {
    const options = { width, align, features };
    return { text, style, x, height: document.heightOfString(text, options), options };
  }
  // Nearly every cell has one line, and PDFKit's line breaking would take most of a long table's time.
  return {
    text,
    style,
    x: align === 'right' ? x + width - textWidth : x,
    height: document.currentLineHeight(true),
    options: { lineBreak: false, features },
  };
}

function layOutRow(
  document: PDFKit.PDFDocument,
  columns: ColumnLayout[],
  texts: string[],
  rowStyle?: TextStyle,
) {
  const cells = columns.map((column, index) =>
    layOutCell(document, column, toPrintableText(texts[index] ?? ''), rowStyle ?? column.style ?? 'body'),
  );
  return { cells, height: Math.max(...cells.map((cell) => cell.height)) + 2 * CELL_PADDING };
}
type Row = ReturnType<typeof layOutRow>;

function drawRow(document: PDFKit.PDFDocument, { cells, height }: Row): void {
  const { y: top, page } = document;
  let bottom = top + height;
  for (const cell of cells) {
    const cellPage = document.page;
    const y = cellPage === page ? top + CELL_PADDING : PAGE.margin;
    applyTextStyle(document, cell.style).text(cell.text, cell.x, y, cell.options);
    // A cell that is taller than a page has continued on the next one.
    if (document.page !== cellPage) bottom = document.y + CELL_PADDING;
  }
  document.rect(PAGE.margin, bottom, CONTENT_WIDTH, 0.6).fill(COLORS.border);
  document.y = bottom;
}

/** Repeats the column titles on each page, and omits them if all are empty. */
export function drawTable(document: PDFKit.PDFDocument, table: PdfTable, footer: PdfFooter): void {
  const { rows, totalRow } = table;
  const columns = layOutColumns(table.columns);
  const titles = columns.map((column) => column.title);

  function drawTitles(): void {
    if (titles.some((title) => title !== ''))
      drawRow(document, layOutRow(document, columns, titles, 'caption'));
  }

  function addRow(texts: string[], style?: TextStyle): void {
    const row = layOutRow(document, columns, texts, style);
    if (document.y + row.height > document.page.maxY()) {
      flushPages(document, footer);
      document.addPage();
      drawTitles();
    }
    drawRow(document, row);
  }

  drawTitles();
  for (const row of rows) addRow(row);
  if (totalRow) addRow(totalRow, 'strong');
}
