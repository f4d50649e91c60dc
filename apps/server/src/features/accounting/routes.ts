import {
  accountingMonthSchema,
  accountingSettingsSchema,
  accountingTransactionSchema,
  listAccountingTransactionsQuerySchema,
  monthParamsSchema,
  updateAccountingSettingsSchema,
  updateCodingSchema,
} from '@corporate-card/core/schemas/accounting';
import { createPageSchema, idParamsSchema } from '@corporate-card/core/schemas/primitives';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { updateCoding } from './coding.ts';
import { getAccountingMonth, listAccountingTransactions } from './month-end.ts';
import { getAccountingSettings, updateAccountingSettings } from './settings.ts';

export function registerAccountingRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;

  api.get(
    '/accounting/settings',
    { config, schema: { response: { 200: accountingSettingsSchema } } },
    (request) => getAccountingSettings(context.database, request.actor),
  );

  api.put(
    '/accounting/settings',
    { config, schema: { body: updateAccountingSettingsSchema, response: { 200: accountingSettingsSchema } } },
    (request) => updateAccountingSettings(context, request.actor, request.body),
  );

  api.get(
    '/accounting/months/:month',
    { config, schema: { params: monthParamsSchema, response: { 200: accountingMonthSchema } } },
    (request) => getAccountingMonth(context, request.actor, request.params.month),
  );

  api.get(
    '/accounting/transactions',
    {
      config,
      schema: {
        querystring: listAccountingTransactionsQuerySchema,
        response: { 200: createPageSchema(accountingTransactionSchema) },
      },
    },
    (request) => listAccountingTransactions(context, request.actor, request.query),
  );

  api.put(
    '/accounting/transactions/:id/coding',
    {
      config,
      schema: {
        params: idParamsSchema,
        body: updateCodingSchema,
        response: { 200: accountingTransactionSchema },
      },
    },
    (request) => updateCoding(context, request.actor, request.params.id, request.body),
  );
}
