export { renderPdf as default } from './render-pdf.ts';
