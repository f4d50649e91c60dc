import { formatMoney } from '@corporate-card/core/money';
import { REGULAR_FONT } from '@corporate-card/server/pdf/pdf-theme';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

const FONT_FAMILY = 'Demo Receipt';
const PHOTO = { width: 480, height: 640 };
const PAPER = { width: 340, height: 560, margin: 28 };
const TABLE_COLORS = ['#B8A58A', '#8C9691', '#A9805B', '#5F6B73'];

interface DemoReceipt {
  merchantName: string;
  date: string;
  currency: string;
  lines: { name: string; amountMinor: number }[];
  cardLast4: string;
  /** Selects the table's colour and the paper's angle. */
  variant: number;
}

GlobalFonts.registerFromPath(REGULAR_FONT, FONT_FAMILY);

function drawText(
  context: SKRSContext2D,
  text: string,
  y: number,
  size: number,
  align: 'left' | 'center' | 'right',
) {
  const x = { left: PAPER.margin, center: PAPER.width / 2, right: PAPER.width - PAPER.margin }[align];
  context.font = `${size}px "${FONT_FAMILY}"`;
  context.textAlign = align;
  context.fillText(text, x, y, PAPER.width - 2 * PAPER.margin);
}

function drawContent(
  context: SKRSContext2D,
  { merchantName, date, currency, lines, cardLast4 }: DemoReceipt,
) {
  function drawRule(y: number) {
    context.fillRect(PAPER.margin, y, PAPER.width - 2 * PAPER.margin, 1);
  }
  function drawAmount(name: string, amountMinor: number, y: number, size: number) {
    drawText(context, name, y, size, 'left');
    drawText(context, formatMoney(amountMinor, currency, 'de'), y, size, 'right');
  }

  context.fillStyle = '#2B2D31';
  drawText(context, merchantName.toUpperCase(), 70, 24, 'center');
  drawText(context, date, 100, 15, 'center');
  drawRule(128);
  lines.forEach(({ name, amountMinor }, index) => drawAmount(name, amountMinor, 168 + 32 * index, 16));
  drawRule(290);
  const totalMinor = lines.reduce((sum, line) => sum + line.amountMinor, 0);
  drawAmount('SUMME', totalMinor, 332, 22);
  drawAmount(`Karte •••• ${cardLast4}`, totalMinor, 368, 15);
  drawRule(400);
  drawText(context, 'Vielen Dank!', 456, 18, 'center');
  drawText(context, 'Demo-Beleg', 510, 13, 'center');
}

/** Returns a JPEG of a paper receipt on a table. */
export function drawReceipt(receipt: DemoReceipt): Promise<Buffer> {
  const canvas = createCanvas(PHOTO.width, PHOTO.height);
  const context = canvas.getContext('2d');
  context.fillStyle = TABLE_COLORS[receipt.variant % TABLE_COLORS.length] ?? 'gray';
  context.fillRect(0, 0, PHOTO.width, PHOTO.height);

  context.translate(PHOTO.width / 2, PHOTO.height / 2);
  context.rotate(((receipt.variant % 7) - 3) * 0.012);
  context.translate(-PAPER.width / 2, -PAPER.height / 2);
  context.fillStyle = '#00000030';
  context.fillRect(4, 5, PAPER.width, PAPER.height);
  context.fillStyle = '#FCFBF7';
  context.fillRect(0, 0, PAPER.width, PAPER.height);
  drawContent(context, receipt);
  return canvas.encode('jpeg', 80);
}
