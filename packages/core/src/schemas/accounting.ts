import { z } from 'zod';
import { CATEGORIES } from '../categories.ts';
import {
  CHARTS_OF_ACCOUNTS,
  EXPORT_SCHEDULES,
  EXPORT_TARGETS,
  isValidAccount,
  MAX_ACCOUNT_LENGTH,
  MIN_ACCOUNT_LENGTH,
} from '../ledger-accounts.ts';
import {
  createLineSchema,
  digitsSchema,
  idSchema,
  instantSchema,
  monthSchema,
  pageQuerySchema,
} from './primitives.ts';
import { transactionSchema } from './transactions.ts';

export const MAX_VAT_LINE_COUNT = 5;
const MAX_SELECTED_ITEM_COUNT = 500;

const accountSchema = createLineSchema(10);

/** Accepts 29098 and "29 098", as a tax adviser's letter prints it. */
function createDatevNumberSchema(min: number, max: number) {
  return z.union([z.number(), digitsSchema.transform(Number)]).pipe(z.int().min(min).max(max));
}

/** Body of PUT /accounting/settings. It replaces the settings; an omitted field takes its default. */
export const updateAccountingSettingsSchema = z
  .object({
    exportTarget: z.enum(EXPORT_TARGETS),
    schedule: z.enum(EXPORT_SCHEDULES).optional(),
    chartOfAccounts: z.enum(CHARTS_OF_ACCOUNTS).default('SKR03'),
    consultantNumber: createDatevNumberSchema(1001, 9_999_999).nullable().default(null),
    clientNumber: createDatevNumberSchema(1, 99_999).nullable().default(null),
    fiscalYearStartMonth: z.int().min(1).max(12).default(1),
    accountLength: z.int().min(MIN_ACCOUNT_LENGTH).max(MAX_ACCOUNT_LENGTH).default(MIN_ACCOUNT_LENGTH),
    cardAccount: accountSchema.optional(),
    cashbackAccount: accountSchema.optional(),
    categoryAccounts: z.partialRecord(z.enum(CATEGORIES), accountSchema).optional(),
    xeroBankAccountId: z.guid().nullable().default(null),
  })
  .superRefine((settings, context) => {
    function addIssue(path: string[], message: string): void {
      context.addIssue({ code: 'custom', path, message });
    }
    function checkAccount(path: string[], account: string | undefined): void {
      if (account === undefined || isValidAccount(account, settings)) return;
      addIssue(path, `Expected at most ${settings.accountLength + 1} digits`);
    }
    if (settings.exportTarget === 'datev') {
      if (settings.consultantNumber === null) addIssue(['consultantNumber'], 'Required for DATEV');
      if (settings.clientNumber === null) addIssue(['clientNumber'], 'Required for DATEV');
    }
    checkAccount(['cardAccount'], settings.cardAccount);
    checkAccount(['cashbackAccount'], settings.cashbackAccount);
    for (const category of CATEGORIES) {
      checkAccount(['categoryAccounts', category], settings.categoryAccounts?.[category]);
    }
  });
export type UpdateAccountingSettingsInput = z.input<typeof updateAccountingSettingsSchema>;

export const accountingSettingsSchema = z.object({
  isConfigured: z.boolean().describe('False until an admin saves; the other fields are then the defaults'),
  exportTarget: z.enum(EXPORT_TARGETS),
  schedule: z.enum(EXPORT_SCHEDULES),
  nextExportOn: z.iso.date().nullable(),
  chartOfAccounts: z.enum(CHARTS_OF_ACCOUNTS),
  consultantNumber: z.int().nullable(),
  clientNumber: z.int().nullable(),
  fiscalYearStartMonth: z.int(),
  accountLength: z.int(),
  cardAccount: z.string().describe('Not used for Xero, which books to xeroBankAccountId'),
  cashbackAccount: z.string(),
  categoryAccounts: z.record(z.enum(CATEGORIES), z.string()),
  xeroBankAccountId: z.string().nullable(),
});
export type AccountingSettings = z.infer<typeof accountingSettingsSchema>;
export type ExportSettings = Omit<AccountingSettings, 'isConfigured' | 'nextExportOn'>;

const vatLineSchema = z.object({
  rateBasisPoints: z.int().min(0).max(50_00).describe('1900 is 19%'),
  grossMinor: z.int().positive().describe('Includes the VAT; positive for a refund too'),
});
export type VatLine = z.infer<typeof vatLineSchema>;

/** Body of PUT /accounting/transactions/:id/coding. */
export const updateCodingSchema = z.object({
  account: accountSchema.nullable().describe("null uses the account of the transaction's category"),
  costCentre: createLineSchema(36)
    .regex(/^[A-Za-z0-9_ ]+$/, 'Expected letters A to Z, digits, underscore or space')
    .nullable(),
  vatLines: z
    .array(vatLineSchema)
    .max(MAX_VAT_LINE_COUNT)
    .describe("Empty, or adding up to the transaction's amount"),
});
export type UpdateCodingInput = z.infer<typeof updateCodingSchema>;

const itemStatusSchema = z
  .enum(['ready', 'missing_receipt', 'exporting', 'exported', 'failed'])
  .describe('exporting: locked by an export that has not delivered the item yet');
export type AccountingStatus = z.infer<typeof itemStatusSchema>;

const exportFailureSchema = z.object({
  code: z.enum([
    'account_invalid',
    'tax_rate_missing',
    'receipt_unreadable',
    'booking_rejected',
    'attachment_rejected',
    'xero_disconnected',
    'xero_unavailable',
    'export_interrupted',
  ]),
  detail: z.string().nullable().describe("The account, the rate or Xero's own message"),
});
export type ExportFailure = z.infer<typeof exportFailureSchema>;

export const accountingTransactionSchema = z.object({
  transaction: transactionSchema,
  status: itemStatusSchema,
  failure: exportFailureSchema.nullable(),
  exportId: z.uuid().nullable(),
  postedOn: z.iso.date().describe("Booking date in the company's time zone"),
  hasBusinessMealRecord: z.boolean(),
  account: z.string(),
  isDefaultAccount: z.boolean(),
  costCentre: z.string().nullable(),
  vatLines: z.array(vatLineSchema),
  vatSource: z.enum(['admin', 'receipt']).nullable().describe('receipt: read from the receipt automatically'),
});
export type AccountingTransaction = z.infer<typeof accountingTransactionSchema>;

export const monthParamsSchema = z.object({ month: monthSchema });

export const listAccountingTransactionsQuerySchema = pageQuerySchema.extend({
  month: monthSchema,
  status: itemStatusSchema.optional(),
});
export type ListAccountingTransactionsQuery = z.infer<typeof listAccountingTransactionsQuerySchema>;

export const accountingMonthSchema = z.object({
  month: z.string(),
  currency: z.string(),
  totals: z.record(itemStatusSchema, z.object({ count: z.int(), amountMinor: z.int() })),
  cashbackCredits: z
    .array(
      z.object({
        id: z.uuid(),
        postedOn: z.iso.date(),
        amountMinor: z.int().describe('Positive when credited to the company'),
        status: itemStatusSchema,
        failure: exportFailureSchema.nullable(),
      }),
    )
    .describe('Credited in this month. Not part of totals.'),
});
export type AccountingMonth = z.infer<typeof accountingMonthSchema>;

export const createExportSchema = z.object({
  month: monthSchema,
  itemIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_SELECTED_ITEM_COUNT)
    .optional()
    .describe('Limits the export to these transactions and cashback credits'),
  includeIncomplete: z.boolean().optional().describe('Also exports purchases without a receipt'),
});
export type CreateExportInput = z.infer<typeof createExportSchema>;

const exportFileSchema = z.object({ name: z.string(), sizeBytes: z.int() });
export type ExportFile = z.infer<typeof exportFileSchema>;

export const accountingExportSchema = z.object({
  id: z.uuid(),
  status: z.enum(['queued', 'running', 'completed', 'failed']),
  exportTarget: z.enum(EXPORT_TARGETS),
  month: z.string().nullable().describe('null for a scheduled export, which can span months'),
  createdByName: z.string().nullable().describe('null for a scheduled export'),
  itemCount: z.int(),
  processedCount: z.int(),
  failedCount: z.int(),
  firstFailedMonth: z
    .string()
    .nullable()
    .describe('The earliest month in which an item of this export is still failed'),
  failure: exportFailureSchema
    .nullable()
    .describe('Why the export failed, or why a queued export waits for its next attempt'),
  files: z.array(exportFileSchema.extend({ downloadPath: z.string() })),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
});
export type AccountingExport = z.infer<typeof accountingExportSchema>;

export const exportFileParamsSchema = z.object({ id: idSchema, name: z.string().max(255) });
