import { z } from 'zod';
import { COMPANY_CURRENCIES } from '../currencies.ts';
import { monthSchema } from './primitives.ts';

const cashbackMonthSchema = z.object({
  month: monthSchema,
  amountMinor: z.int(),
  status: z.enum(['accruing', 'credited']),
  creditDate: z.iso.date().describe('The date on which the month was credited, or is due to be credited'),
});
export type CashbackMonth = z.infer<typeof cashbackMonthSchema>;

export const cashbackSchema = z.object({
  scope: z.enum(['company', 'own']).describe('company for an admin, own for a cardholder'),
  currency: z.enum(COMPANY_CURRENCIES),
  cashbackBasisPoints: z.int(),
  currentMonth: monthSchema.describe("In the company's time zone"),
  monthTotalMinor: z.int(),
  lifetimeTotalMinor: z.int(),
  months: z
    .array(cashbackMonthSchema)
    .describe('Newest first. Holds the current month and each other month with cashback entries.'),
});
export type Cashback = z.infer<typeof cashbackSchema>;
