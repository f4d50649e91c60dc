import { z } from 'zod';
import { LOCALES } from '../locales.ts';
import { monthSchema } from './primitives.ts';

/** amountDue = openingBalance + purchases − refunds − cashback − repayments. */
export const statementSchema = z.object({
  month: z.string(),
  isFinal: z.boolean().describe('False for the current month'),
  currency: z.string(),
  openingBalanceMinor: z.int(),
  purchasesMinor: z.int(),
  refundsMinor: z.int(),
  cashbackMinor: z.int(),
  repaymentsMinor: z.int(),
  amountDueMinor: z.int().describe('Negative when the company is in credit'),
  dueOn: z.iso.date(),
});
export type Statement = z.infer<typeof statementSchema>;

export const statementFileParamsSchema = z.object({ month: monthSchema, format: z.enum(['pdf', 'csv']) });
export type StatementFormat = z.infer<typeof statementFileParamsSchema>['format'];

export const statementFileQuerySchema = z.object({
  locale: z.enum(LOCALES).optional().describe("Defaults to the user's language"),
});
