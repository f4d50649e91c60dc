import {
  listTransactionsQuerySchema,
  transactionPageSchema,
  transactionSummarySchema,
} from '@corporate-card/core/schemas/transactions';
import type { Feature } from '../../feature.ts';
import { getTransactionSummary, listTransactions } from './list-transactions.ts';

export const transactionsFeature: Feature = {
  registerRoutes(api, context) {
    api.get(
      '/transactions',
      { schema: { querystring: listTransactionsQuerySchema, response: { 200: transactionPageSchema } } },
      (request) => listTransactions(context, request.actor, request.query),
    );

    api.get('/transactions/summary', { schema: { response: { 200: transactionSummarySchema } } }, (request) =>
      getTransactionSummary(context, request.actor),
    );
  },
};
