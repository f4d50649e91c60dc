import { COLORS } from '@corporate-card/core/design-tokens';

const VIEW_BOX_SIZE = 32;

/** Draws the app icon: two cards on a rounded square of `size` points. */
export function drawLogo(
  document: PDFKit.PDFDocument,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  document.save();
  document.translate(x, y).scale(size / VIEW_BOX_SIZE);
  document.roundedRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, 8).fill(COLORS.light.primary);

  document.save();
  document.rotate(-13, { origin: [14, 14] });
  document.roundedRect(5.5, 8.2, 17.5, 11.5, 2).fill(COLORS.dark.positive);
  document.restore();

  document.rotate(5, { origin: [17, 18] });
  document.roundedRect(7.3, 12.2, 18.8, 11.8, 2).fill(COLORS.light.accent);
  document.roundedRect(9.1, 13.8, 6, 1.4, 0.7).fill(COLORS.light.onAccent);
  document.restore();
}
