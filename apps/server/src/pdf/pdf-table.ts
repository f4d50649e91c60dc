import { flushPages, type PdfFooter } from './pdf-pages.ts';
import { applyTextStyle, COLORS, CONTENT_WIDTH, PAGE, type TextStyle, toPrintableText } from './pdf-theme.ts';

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
const AMOUNT_OPTIONS: PDFKit.Mixins.TextOptions = { align: 'right', features: ['tnum'] };

function layOutCells(columns: PdfColumn[], texts: string[], rowStyle?: TextStyle) {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  const availableWidth = CONTENT_WIDTH - COLUMN_GAP * (columns.length - 1);
  let nextX = PAGE.margin;
  return columns.map((column, index) => {
    const x = nextX;
    const width = (availableWidth * column.weight) / totalWeight;
    nextX += width + COLUMN_GAP;
    const text = toPrintableText(texts[index] ?? '');
    const options = column.align === 'right' ? { width, ...AMOUNT_OPTIONS } : { width };
    return { x, text, style: rowStyle ?? column.style ?? 'body', options };
  });
}
type Cells = ReturnType<typeof layOutCells>;

function measureRow(document: PDFKit.PDFDocument, cells: Cells): number {
  const heights = cells.map((cell) =>
    applyTextStyle(document, cell.style).heightOfString(cell.text, cell.options),
  );
  return Math.max(...heights) + 2 * CELL_PADDING;
}

function drawRow(document: PDFKit.PDFDocument, cells: Cells, height: number): void {
  const { y: top, page } = document;
  for (const cell of cells) {
    const y = document.page === page ? top + CELL_PADDING : PAGE.margin;
    applyTextStyle(document, cell.style).text(cell.text, cell.x, y, cell.options);
  }
  // A cell that is taller than a page has continued on the next one.
  const bottom = document.page === page ? top + height : document.y + CELL_PADDING;
  document.rect(PAGE.margin, bottom, CONTENT_WIDTH, 0.6).fill(COLORS.border);
  document.y = bottom;
}

/** Repeats the column titles on each page, and omits them if all are empty. */
export function drawTable(document: PDFKit.PDFDocument, table: PdfTable, footer: PdfFooter): void {
  const { columns, rows, totalRow } = table;
  const titles = columns.map((column) => column.title);

  function drawTitles(): void {
    if (titles.every((title) => title === '')) return;
    const cells = layOutCells(columns, titles, 'caption');
    drawRow(document, cells, measureRow(document, cells));
  }

  function addRow(texts: string[], style?: TextStyle): void {
    const cells = layOutCells(columns, texts, style);
    const height = measureRow(document, cells);
    if (document.y + height > document.page.maxY()) {
      flushPages(document, footer);
      document.addPage();
      drawTitles();
    }
    drawRow(document, cells, height);
  }

  drawTitles();
  for (const row of rows) addRow(row);
  if (totalRow) addRow(totalRow, 'strong');
}
