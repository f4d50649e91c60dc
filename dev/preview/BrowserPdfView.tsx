import type { PdfViewProps } from '@corporate-card/mobile/src/services/pdf-view';

export function BrowserPdfView({ uri }: PdfViewProps) {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;
}
