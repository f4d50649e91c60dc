import { z } from 'zod';

export const xeroConnectionSchema = z.object({
  status: z
    .enum(['unavailable', 'disconnected', 'connected', 'expired'])
    .describe('unavailable: this server has no Xero credentials. expired: an admin must connect again.'),
  organisations: z.array(z.object({ id: z.string(), name: z.string() })),
  organisationId: z.string().nullable().describe('null until an admin chooses one of several'),
});
export type XeroConnection = z.infer<typeof xeroConnectionSchema>;

export const xeroAuthorizationSchema = z.object({ url: z.string() });
export type XeroAuthorization = z.infer<typeof xeroAuthorizationSchema>;

/** The query parameters with which Xero redirects to the web app. */
export const connectXeroSchema = z.object({
  code: z.string().min(1).max(2000),
  state: z.string().min(1).max(200),
});
export type ConnectXeroInput = z.infer<typeof connectXeroSchema>;

export const selectXeroOrganisationSchema = z.object({ organisationId: z.guid() });

export const xeroAccountsSchema = z.object({
  bankAccounts: z
    .array(z.object({ id: z.string(), name: z.string(), isCreditCard: z.boolean() }))
    .describe("In the company's currency"),
  ledgerAccounts: z.array(z.object({ code: z.string(), name: z.string() })),
});
export type XeroAccounts = z.infer<typeof xeroAccountsSchema>;
