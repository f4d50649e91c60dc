import path from 'node:path';
import { formatMoney } from '@corporate-card/core/money';
import { idSchema } from '@corporate-card/core/schemas/primitives';
import { selectCards } from '@corporate-card/server/features/cards/card-queries';
import { selectTransactions } from '@corporate-card/server/features/transactions/transaction-queries';
import type { Api } from '@corporate-card/server/http/api';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import type { DevServer } from '../dev-server.ts';
import { FIXTURE_PASSWORD } from '../fixtures.ts';

const MAX_LISTED_COUNT = 100;
const MAX_TRANSACTION_COUNT = 8;

/** Open holds come first, so that later payments do not hide their buttons. */
async function listCardTransactions({ context }: DevServer, cardId: string) {
  const rows = await selectTransactions(context.database)
    .select(['transactions.paymentRef', 'transactions.mcc'])
    .where('transactions.cardId', '=', cardId)
    .orderBy((builder) => builder('transactions.heldMinor', '>', 0), 'desc')
    .orderBy('transactions.occurredAt', 'desc')
    .limit(MAX_TRANSACTION_COUNT)
    .execute();
  return rows.map((row) => ({ ...row, amountText: formatMoney(row.amountMinor, row.currency, 'en') }));
}

async function getPageState(server: DevServer, cardId: string | undefined) {
  const { context, clock, cardIssuer, smtpSink } = server;
  const users = await context.database
    .selectFrom('users')
    .select(['id', 'fullName', 'email', 'role', 'status'])
    .orderBy('createdAt')
    .orderBy('role', 'desc')
    .orderBy('fullName')
    .limit(MAX_LISTED_COUNT)
    .execute();
  return {
    now: clock.now(),
    availability: cardIssuer.availability,
    isWalletOffered: cardIssuer.isWalletOffered,
    password: FIXTURE_PASSWORD,
    users,
    cards: await selectCards(context).orderBy('cards.createdAt').limit(MAX_LISTED_COUNT).execute(),
    transactions: cardId ? await listCardTransactions(server, cardId) : [],
    emails: smtpSink
      .listEmails()
      .slice(0, MAX_LISTED_COUNT)
      .map(({ html, ...email }) => email),
  };
}

export function registerPageRoutes(api: Api, server: DevServer): void {
  void api.register(fastifyStatic, {
    root: path.join(import.meta.dirname, 'page'),
    setHeaders: (reply) =>
      void reply.header('content-security-policy', "default-src 'self'; frame-ancestors 'none'"),
  });

  api.get('/favicon.ico', (_request, reply) => reply.code(204).send());

  api.get('/state', { schema: { querystring: z.object({ cardId: idSchema.optional() }) } }, ({ query }) =>
    getPageState(server, query.cardId),
  );
}
