import type { ReceiptMimeType } from '@corporate-card/core/schemas/receipts';
import { fileTypeFromBuffer } from 'file-type';
import { DomainError } from '../../../errors.ts';

// PDF readers accept a header anywhere in the first 1024 bytes.
const HEADER_LENGTH = 1024;

const MIME_TYPES_BY_DETECTED_TYPE: Record<string, ReceiptMimeType> = {
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heic': 'image/heic',
  'image/heif': 'image/heic',
  'application/pdf': 'application/pdf',
};

/** Looks at the content only: file names and declared types are often wrong. */
export async function detectMimeType(content: Uint8Array): Promise<ReceiptMimeType> {
  if (content.length === 0) throw new DomainError('file_corrupt', 'file is empty');

  const detectedType = (await fileTypeFromBuffer(content))?.mime;
  const mimeType = MIME_TYPES_BY_DETECTED_TYPE[detectedType ?? ''];
  if (mimeType) return mimeType;

  const header = new TextDecoder().decode(content.subarray(0, HEADER_LENGTH));
  if (!detectedType && header.includes('%PDF-')) return 'application/pdf';
  // The XML declaration, which file-type looks for, is optional.
  if (header.trimStart().startsWith('<')) return 'application/xml';
  throw new DomainError(
    'file_type_unsupported',
    `file must be a JPEG, PNG, HEIC, PDF or XML e-invoice, received ${detectedType ?? 'an unknown type'}`,
  );
}
