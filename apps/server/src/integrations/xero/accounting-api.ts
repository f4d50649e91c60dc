import { z } from 'zod';
import { XeroAuthorizationError, XeroUnavailableError, XeroValidationError } from './errors.ts';
import { assertSuccess, sendRequest, type XeroRequest } from './send-request.ts';
import { createXeroUrl, type XeroSettings } from './settings.ts';

export interface NewBankTransaction {
  Type: 'SPEND' | 'RECEIVE';
  Reference: string;
  Date: string;
  CurrencyCode: string;
  BankAccount: { AccountID: string };
  Contact: { Name: string };
  LineAmountTypes: 'Inclusive' | 'NoTax';
  LineItems: {
    Description: string;
    Quantity: number;
    UnitAmount: number;
    AccountCode: string;
    TaxType?: string;
  }[];
}

type CreationResult = { reference: string } & ({ id: string } | { errorMessage: string });

interface XeroAccess {
  /** Returns a valid access token, other than `rejectedToken` if that is given. */
  getAccessToken: (rejectedToken?: string) => Promise<string>;
  /** Called when the organisation no longer accepts the connection. */
  onAccessDenied: () => Promise<void>;
}

const validationErrorsSchema = z.array(z.object({ Message: z.string() })).default([]);
const errorSchema = z.object({
  Message: z.string().default('Validation failed'),
  Elements: z.array(z.object({ ValidationErrors: validationErrorsSchema })).default([]),
});
const bankTransactionsSchema = z.object({
  BankTransactions: z.array(
    z.object({
      BankTransactionID: z.string().default(''),
      Reference: z.string().default(''),
      Status: z.string().optional(),
      HasAttachments: z.boolean().default(false),
      ValidationErrors: validationErrorsSchema,
    }),
  ),
});
const accountSchema = z.object({
  AccountID: z.string(),
  Name: z.string(),
  Type: z.string(),
  Status: z.string(),
  Code: z.string().optional(),
  BankAccountType: z.string().optional(),
  CurrencyCode: z.string().optional(),
  SystemAccount: z.string().nullish(),
});
const taxRateSchema = z.object({
  TaxType: z.string(),
  Status: z.string(),
  EffectiveRate: z.number(),
  CanApplyToExpenses: z.boolean(),
  ReportTaxType: z.string().optional(),
});
export type XeroTaxRate = z.infer<typeof taxRateSchema>;

function joinMessages(errors: { Message: string }[]): string {
  return errors.map((error) => error.Message).join(' ');
}

export type XeroAccountingApi = ReturnType<typeof createAccountingApi>;

/** Calls are sequential, which keeps them below Xero's limit of five concurrent calls an organisation. */
export function createAccountingApi(
  settings: XeroSettings,
  tenantId: string,
  { getAccessToken, onAccessDenied }: XeroAccess,
) {
  async function callApi(path: string, request: XeroRequest = { headers: {} }): Promise<unknown> {
    const url = createXeroUrl(settings, 'api', `/api.xro/2.0/${path}`);
    async function sendWithToken(accessToken: string) {
      const headers = {
        ...request.headers,
        authorization: `Bearer ${accessToken}`,
        'xero-tenant-id': tenantId,
      };
      return sendRequest(settings, url, { ...request, headers });
    }

    const accessToken = await getAccessToken();
    let response = await sendWithToken(accessToken);
    if (response.status === 401) response = await sendWithToken(await getAccessToken(accessToken));

    if (response.status === 401 || response.status === 403) {
      await onAccessDenied();
      throw new XeroAuthorizationError(
        `Xero denied access to ${url.pathname} with status ${response.status}`,
      );
    }
    if (response.status === 400) {
      const { Message, Elements } = errorSchema.parse(response.body ?? {});
      throw new XeroValidationError(
        joinMessages(Elements.flatMap((element) => element.ValidationErrors)) || Message,
      );
    }
    assertSuccess(response, url);
    return response.body;
  }

  return {
    async listActiveAccounts() {
      const { Accounts } = z.object({ Accounts: z.array(accountSchema) }).parse(await callApi('Accounts'));
      return Accounts.filter((account) => account.Status === 'ACTIVE');
    },

    async listExpenseTaxRates(): Promise<XeroTaxRate[]> {
      const { TaxRates } = z.object({ TaxRates: z.array(taxRateSchema) }).parse(await callApi('TaxRates'));
      return TaxRates.filter((taxRate) => taxRate.Status === 'ACTIVE' && taxRate.CanApplyToExpenses);
    },

    /** Returns the bank transactions that are not deleted, by their Reference. */
    async findBankTransactions(
      references: string[],
    ): Promise<Map<string, { id: string; hasAttachments: boolean }>> {
      const query = new URLSearchParams({ References: references.join(',') });
      const { BankTransactions } = bankTransactionsSchema.parse(
        await callApi(`BankTransactions?${query.toString()}`),
      );
      return new Map(
        BankTransactions.filter(({ Status }) => Status === 'AUTHORISED').map((item) => [
          item.Reference,
          { id: item.BankTransactionID, hasAttachments: item.HasAttachments },
        ]),
      );
    },

    async createBankTransactions(
      items: NewBankTransaction[],
      idempotencyKey: string,
    ): Promise<CreationResult[]> {
      // With summarizeErrors=false Xero creates the valid items and reports the others in a 200 response.
      const body = await callApi('BankTransactions?summarizeErrors=false', {
        method: 'PUT',
        headers: { 'content-type': 'application/json', 'idempotency-key': idempotencyKey },
        body: JSON.stringify({ BankTransactions: items }),
      });
      const { BankTransactions } = bankTransactionsSchema.parse(body);
      return items.map(({ Reference: reference }) => {
        const result = BankTransactions.find((item) => item.Reference === reference);
        if (!result) throw new XeroUnavailableError(`Xero's response lacks the Reference ${reference}`);
        const errorMessage = joinMessages(result.ValidationErrors);
        return errorMessage ? { reference, errorMessage } : { reference, id: result.BankTransactionID };
      });
    },

    async listAttachmentNames(bankTransactionId: string): Promise<string[]> {
      const body = await callApi(`BankTransactions/${bankTransactionId}/Attachments`);
      const { Attachments } = z
        .object({ Attachments: z.array(z.object({ FileName: z.string() })) })
        .parse(body);
      return Attachments.map((attachment) => attachment.FileName);
    },

    async uploadAttachment(bankTransactionId: string, fileName: string, bytes: Buffer): Promise<void> {
      // POST replaces an attachment of the same name, so a repeated upload adds no second one.
      await callApi(`BankTransactions/${bankTransactionId}/Attachments/${encodeURIComponent(fileName)}`, {
        method: 'POST',
        headers: { 'content-type': 'application/octet-stream' },
        body: bytes,
      });
    },
  };
}
