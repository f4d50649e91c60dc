import { z } from 'zod';
import { getCommentLength, normalizeComment } from '../comment-text.ts';
import { MAX_COMMENT_LENGTH } from '../limits.ts';
import { idParamsSchema, idSchema, instantSchema } from './primitives.ts';

const receiptKindSchema = z.enum(['upload', 'lost_receipt_declaration', 'business_meal_record']);
export type ReceiptKind = z.infer<typeof receiptKindSchema>;

const receiptMimeTypeSchema = z.enum([
  'image/jpeg',
  'image/png',
  'image/heic',
  'application/pdf',
  'application/xml',
]);
export type ReceiptMimeType = z.infer<typeof receiptMimeTypeSchema>;

export const receiptSchema = z.object({
  id: z.uuid(),
  transactionId: z.uuid().nullable().describe('null while the receipt is in the inbox'),
  kind: receiptKindSchema,
  mimeType: receiptMimeTypeSchema,
  sizeBytes: z.int(),
  sha256: z.string(),
  pageCount: z.int(),
  uploadState: z.literal('done'),
  uploadedBy: z.uuid(),
  createdAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const uploadReceiptQuerySchema = z.object({ transactionId: idSchema.optional() });

export const receiptPageParamsSchema = idParamsSchema.extend({ pageNumber: z.coerce.number().int().min(1) });

export const updateCommentSchema = z.object({
  comment: z
    .string()
    .overwrite(normalizeComment)
    .regex(/^(?:[^\p{Cc}\p{Cs}]|[\n\t])*$/u, 'Must not contain control characters')
    .refine(
      (comment) => getCommentLength(comment) <= MAX_COMMENT_LENGTH,
      `Must have at most ${MAX_COMMENT_LENGTH} characters`,
    )
    .nullable()
    .describe('An empty string or null removes the comment'),
});
