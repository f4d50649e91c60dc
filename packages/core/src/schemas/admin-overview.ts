import { z } from 'zod';
import { COMPANY_CURRENCIES } from '../currencies.ts';
import { monthSchema } from './primitives.ts';

const monthSpendSchema = z.object({
  month: monthSchema,
  spentMinor: z.int().describe('Settled spend plus holds'),
  dailySpendMinor: z.array(z.int()).describe('One amount per day from the 1st; the current month ends today'),
});
export type MonthSpend = z.infer<typeof monthSpendSchema>;

export const adminOverviewSchema = z.object({
  currency: z.enum(COMPANY_CURRENCIES),
  currentMonth: monthSpendSchema,
  previousMonth: monthSpendSchema,
  creditLimitMinor: z.int(),
  availableCreditMinor: z.int().describe('Negative when captures have exceeded the credit limit'),
  missingReceiptCount: z.int(),
  openRequestCount: z.int(),
});
export type AdminOverview = z.infer<typeof adminOverviewSchema>;
