import { MAX_RECEIPT_PAGE_COUNT, MAX_RECEIPT_PIXEL_COUNT } from '@corporate-card/core/limits';
import { getDocumentProxy, renderPageAsImage } from 'unpdf';
import { DomainError } from '../../../errors.ts';

const ERRORS_ONLY_VERBOSITY = 0;

/**
 * Opens a PDF that has only an owner password, as every viewer does.
 * unpdf takes the standard fonts and character maps from pdfjs-dist, so the host needs no fonts.
 */
export async function openPdf(content: Uint8Array) {
  try {
    // PDF.js detaches the buffer that it receives, so it gets a copy.
    return await getDocumentProxy(Uint8Array.from(content), {
      maxImageSize: MAX_RECEIPT_PIXEL_COUNT,
      verbosity: ERRORS_ONLY_VERBOSITY,
    });
  } catch (cause) {
    if (cause instanceof Error && cause.name === 'PasswordException') {
      throw new DomainError('file_password_protected', 'PDF requires a password to open', { cause });
    }
    throw cause;
  }
}

/** Renders the page as a PNG that fits into maxSize, in pixels. */
export async function renderPdfPage(
  content: Uint8Array,
  pageNumber: number,
  maxSize: { width: number; height: number },
): Promise<{ image: Uint8Array; pageCount: number }> {
  const pdf = await openPdf(content);
  try {
    if (pdf.numPages > MAX_RECEIPT_PAGE_COUNT) {
      throw new DomainError(
        'too_many_pages',
        `PDF must have at most ${MAX_RECEIPT_PAGE_COUNT} pages, received ${pdf.numPages}`,
      );
    }
    const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
    const image = await renderPageAsImage(pdf, pageNumber, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: Math.min(maxSize.width / width, maxSize.height / height),
    });
    return { image, pageCount: pdf.numPages };
  } finally {
    await pdf.loadingTask.destroy();
  }
}
