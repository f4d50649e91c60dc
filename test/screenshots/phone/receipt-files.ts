import { PDFDocument, PageSizes, StandardFonts } from '@cantoo/pdf-lib';
import { drawReceipt } from '@corporate-card/dev/demo/draw-receipt';
import { createReceiptRows } from '../../support/generated-receipts.ts';

const MARGIN = 28;
const FONT_SIZE = 13;
const LINE_HEIGHT = 30;

/** A JPEG of a paper receipt. `variant` selects the background and the angle. */
export function createReceiptPhoto({ merchantName, amountMinor }, variant = 0) {
  const lines = [{ name: 'Dinner', amountMinor }];
  return drawReceipt({
    merchantName,
    date: '12.01.2027',
    currency: 'EUR',
    cardLast4: '4821',
    lines,
    variant,
  });
}

/** A PDF whose text fills its pages, so that a thumbnail shows it. `fields` are those of createReceiptRows. */
export async function createInvoicePdf({ pageCount = 1, ...fields } = {}) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const titleFont = await document.embedFont(StandardFonts.HelveticaBold);
  const [[title], ...rows] = createReceiptRows(fields);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = document.addPage(PageSizes.A6);
    const titleY = page.getHeight() - 3 * MARGIN;
    page.drawText(title, { x: MARGIN, y: titleY, size: 2 * FONT_SIZE, font: titleFont });
    for (const [rowIndex, [label, amount = '']] of rows.entries()) {
      const options = { y: titleY - (rowIndex + 1) * LINE_HEIGHT, size: FONT_SIZE, font };
      const amountX = page.getWidth() - MARGIN - font.widthOfTextAtSize(amount, FONT_SIZE);
      page.drawText(label, { ...options, x: MARGIN });
      page.drawText(amount, { ...options, x: amountX });
    }
  }
  return Buffer.from(await document.save());
}
