import { z } from 'zod';
import { CATEGORIES } from '../categories.ts';
import { cardTypeSchema } from './cards.ts';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  listScopeSchema,
  pageQuerySchema,
  searchSchema,
} from './primitives.ts';
import { receiptSchema } from './receipts.ts';

const transactionStatusSchema = z.enum(['pending', 'declined', 'settled', 'reversed']);
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;

const declineReasonSchema = z.enum(['locked', 'limit', 'transaction_limit', 'category', 'credit', 'issuer']);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

export const transactionSchema = z.object({
  id: z.uuid(),
  cardId: z.uuid(),
  cardType: cardTypeSchema,
  cardLast4: z.string(),
  holderId: z.uuid(),
  holderName: z.string(),
  issuerRef: z.string(),
  kind: z.enum(['purchase', 'refund']),
  status: transactionStatusSchema,
  declineReason: declineReasonSchema.nullable(),
  shortfallMinor: z
    .int()
    .nullable()
    .describe('For a limit decline, the amount by which the limit was exceeded'),
  merchantName: z.string(),
  merchantCategory: z.enum(CATEGORIES),
  amountMinor: z.int().describe('Billed amount; negative for a refund'),
  currency: z.string(),
  originalAmountMinor: z.int().nullable(),
  originalCurrency: z.string().nullable(),
  authorizedMinor: z.int().nullable().describe('Sum of the approved authorization requests'),
  heldMinor: z.int(),
  refundedMinor: z.int(),
  linkedPurchaseId: z.uuid().nullable(),
  cashbackMinor: z.int(),
  comment: z.string().nullable(),
  receiptCount: z.int(),
  hasLostReceiptDeclaration: z.boolean(),
  receiptRequired: z.boolean(),
  isReceiptMissing: z.boolean(),
  occurredAt: instantSchema,
  settledAt: instantSchema.nullable(),
  exportedAt: instantSchema.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const transactionDetailSchema = transactionSchema.extend({ receipts: z.array(receiptSchema) });
export type TransactionDetail = z.infer<typeof transactionDetailSchema>;

export const listTransactionsQuerySchema = pageQuerySchema.extend({
  scope: listScopeSchema,
  cardId: idSchema.optional(),
  holderId: idSchema.optional(),
  status: transactionStatusSchema.optional(),
  missingReceipt: z.stringbool().optional(),
  search: searchSchema.optional(),
});
export type ListTransactionsQuery = z.infer<typeof listTransactionsQuerySchema>;

export const transactionPageSchema = createPageSchema(transactionSchema);

/** Response of GET /transactions/summary, for the signed-in user's own cards. */
export const transactionSummarySchema = z.object({
  missingReceiptCount: z.int(),
  inboxItemCount: z.int().describe('Saves Home a request for GET /inbox/summary'),
});
export type TransactionSummary = z.infer<typeof transactionSummarySchema>;
