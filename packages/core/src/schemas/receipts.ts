import { z } from 'zod';
import { instantSchema } from './primitives.ts';

export const receiptSchema = z.object({
  id: z.uuid(),
  transactionId: z.uuid().nullable(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  uploadState: z.literal('done'),
  uploadedBy: z.uuid(),
  createdAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;
