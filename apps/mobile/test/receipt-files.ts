import { randomUUID } from 'node:crypto';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** Decoders ignore the trailing bytes, which make each photo's content unique and give it its size. */
export function createPhoto({ sizeBytes = 200 } = {}) {
  return {
    mimeType: 'image/png',
    content: Buffer.concat([ONE_PIXEL_PNG, Buffer.from(randomUUID())], sizeBytes),
  };
}

export function createPdf({ pageCount = 1 } = {}) {
  const pageIds = Array.from({ length: pageCount }, (_, index) => index + 3);
  const lines = [
    `%PDF-1.4\n%${randomUUID()}`,
    '1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj',
    `2 0 obj << /Type /Pages /Count ${pageCount} /Kids [${pageIds.map((id) => `${id} 0 R`).join(' ')}] >> endobj`,
    ...pageIds.map((id) => `${id} 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 10 600] >> endobj`),
    'trailer << /Root 1 0 R >>',
  ];
  return { mimeType: 'application/pdf', content: Buffer.from(lines.join('\n')) };
}

export function createCorruptPdf() {
  return { mimeType: 'application/pdf', content: Buffer.from(`%PDF-1.4\n%${randomUUID()}`) };
}
