import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema } from './primitives.ts';
import { receiptSchema } from './receipts.ts';
import { transactionSchema } from './transactions.ts';

const unreadableReasonSchema = z.enum([
  'no_text',
  'no_total',
  'not_an_invoice',
  'corrupt',
  'too_many_pages',
  'too_large',
  'timeout',
]);
export type UnreadableReason = z.infer<typeof unreadableReasonSchema>;

const matchSignalSchema = z.enum(['amount', 'tip', 'date', 'merchant']);
/** What a receipt and a transaction have in common. `tip`: the charge exceeds the total by a plausible tip. */
export type MatchSignal = z.infer<typeof matchSignalSchema>;

const receiptFieldsSchema = z.object({
  totalMinor: z.int().nullable().describe('Negative for a credit note'),
  currency: z.string().describe("The company's currency if the receipt states none"),
  date: z.iso.date().nullable(),
  merchantName: z.string().nullable(),
  vatLines: z.array(z.object({ rateBasisPoints: z.int(), grossMinor: z.int() })),
});
export type ReceiptFields = z.infer<typeof receiptFieldsSchema>;

export const inboxItemSchema = z.object({
  receipt: receiptSchema,
  state: z
    .enum(['processing', 'unmatched', 'unreadable', 'duplicate', 'attached'])
    .describe('attached: receipt.transactionId is set'),
  unreadableReason: unreadableReasonSchema.nullable(),
  fields: receiptFieldsSchema.nullable().describe('null until the receipt has been read'),
  duplicateOf: z
    .object({ receiptId: z.uuid(), transactionId: z.uuid().nullable() })
    .nullable()
    .describe('The earlier copy of this receipt'),
  suggestions: z
    .array(z.object({ transaction: transactionSchema, signals: z.array(matchSignalSchema) }))
    .describe('Best first'),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxPageSchema = createPageSchema(inboxItemSchema);

const automaticMatchSchema = z.object({
  receipt: receiptSchema,
  transaction: transactionSchema,
  matchedAt: instantSchema,
});
export type AutomaticMatch = z.infer<typeof automaticMatchSchema>;

export const inboxSummarySchema = z.object({
  itemCount: z.int(),
  recentMatches: z.array(automaticMatchSchema).describe('Automatic matches that can be undone, newest first'),
});
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

export const attachInboxItemSchema = z.object({ transactionId: idSchema });
