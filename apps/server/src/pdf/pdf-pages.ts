import type { Locale } from '@corporate-card/core/locales';
import { applyTextStyle, CONTENT_WIDTH, PAGE, toPrintableText } from './pdf-theme.ts';

export interface PdfFooter {
  title: string;
  locale: Locale;
}

const PAGE_LABELS: Record<Locale, string> = { en: 'Page', de: 'Seite' };

/**
 * Draws the footers of the buffered pages and writes them out. A buffered page takes several hundred
 * kilobytes, so a long table calls this at each page break, when the page count is not known yet.
 */
export function flushPages(document: PDFKit.PDFDocument, { title, locale }: PdfFooter): void {
  const { start, count } = document.bufferedPageRange();
  const y = PAGE.height - PAGE.margin;
  // An explicit height keeps PDFKit from starting a new page for text inside the bottom margin.
  const line = { width: CONTENT_WIDTH, height: 10, ellipsis: true };
  for (let pageIndex = start; pageIndex < start + count; pageIndex++) {
    document.switchToPage(pageIndex);
    applyTextStyle(document, 'caption')
      .text(toPrintableText(title), PAGE.margin, y, { ...line, width: CONTENT_WIDTH * 0.75 })
      .text(`${PAGE_LABELS[locale]} ${pageIndex + 1}`, PAGE.margin, y, { ...line, align: 'right' });
  }
  document.flushPages();
}
