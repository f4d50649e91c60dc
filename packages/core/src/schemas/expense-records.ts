import { z } from 'zod';
import {
  LOST_RECEIPT_REASONS,
  MAX_ATTENDEE_COUNT,
  MAX_ATTENDEE_LENGTH,
  MAX_RECORD_TEXT_LENGTH,
  TIP_METHODS,
} from '../expense-records.ts';
import { createLineSchema, idSchema } from './primitives.ts';

const textSchema = createLineSchema(MAX_RECORD_TEXT_LENGTH);

export const lostReceiptDeclarationSchema = z.object({
  transactionId: idSchema,
  description: textSchema.describe('What was bought, and for which business purpose'),
  payeeAddress: textSchema,
  reason: z.enum(LOST_RECEIPT_REASONS),
});
export type LostReceiptDeclarationInput = z.infer<typeof lostReceiptDeclarationSchema>;

export const businessMealRecordSchema = z.object({
  transactionId: idSchema,
  occasion: textSchema,
  restaurantAddress: textSchema,
  attendees: z
    .array(createLineSchema(MAX_ATTENDEE_LENGTH))
    .min(1)
    .max(MAX_ATTENDEE_COUNT)
    .describe('Everyone except the cardholder, who is the host'),
  tipMinor: z.int().min(0).describe("In the transaction's billed currency"),
  tipMethod: z.enum(TIP_METHODS).describe('card: the tip is part of the charge'),
});
export type BusinessMealRecordInput = z.infer<typeof businessMealRecordSchema>;
