import type { NewBankTransaction } from '@corporate-card/server/integrations/xero/accounting-api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findGrant, type MockGrant } from './mock-identity.ts';
import { MOCK_TAX_RATES, type MockOrganisation } from './mock-organisation.ts';

function getOrganisation(request: FastifyRequest): MockOrganisation {
  return request.getDecorator<MockOrganisation>('organisation');
}

/** Idempotency keys are ignored, which is how Xero behaves once a key is six minutes old. */
export function registerAccountingRoutes(server: FastifyInstance, grants: MockGrant[]): void {
  server.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  server.decorateRequest('organisation', null);
  server.addHook('preHandler', async (request, reply) => {
    const grant = findGrant(grants, request);
    if (!grant) return reply.code(401).send();
    const organisation = grant.organisations.find(
      ({ tenantId }) => tenantId === request.headers['xero-tenant-id'],
    );
    if (!organisation) return reply.code(403).send();
    request.setDecorator('organisation', organisation);
  });

  server.get('/Accounts', (request) => ({ Accounts: getOrganisation(request).accounts }));

  server.get('/TaxRates', () => ({ TaxRates: MOCK_TAX_RATES }));

  server.get<{ Querystring: { References: string } }>('/BankTransactions', (request) => {
    const references = request.query.References.split(',');
    const { bankTransactions } = getOrganisation(request);
    return { BankTransactions: bankTransactions.filter(({ Reference }) => references.includes(Reference)) };
  });

  server.put<{ Body: { BankTransactions: NewBankTransaction[] } }>('/BankTransactions', (request) => ({
    BankTransactions: request.body.BankTransactions.map((item) =>
      getOrganisation(request).createBankTransaction(item),
    ),
  }));

  server.get<{ Params: { BankTransactionID: string } }>(
    '/BankTransactions/:BankTransactionID/Attachments',
    (request) => ({
      Attachments: getOrganisation(request)
        .attachments.filter(({ bankTransactionId }) => bankTransactionId === request.params.BankTransactionID)
        .map(({ fileName }) => ({ FileName: fileName })),
    }),
  );

  server.post<{ Params: { BankTransactionID: string; FileName: string }; Body: Buffer }>(
    '/BankTransactions/:BankTransactionID/Attachments/:FileName',
    (request, reply) => {
      const { BankTransactionID: bankTransactionId, FileName: fileName } = request.params;
      const { bankTransactions, attachments } = getOrganisation(request);
      const bankTransaction = bankTransactions.find((item) => item.BankTransactionID === bankTransactionId);
      if (!bankTransaction) return reply.code(404).send();
      bankTransaction.HasAttachments = true;
      attachments.push({ bankTransactionId, fileName, bytes: request.body });
      return { Attachments: [{ FileName: fileName, ContentLength: request.body.length }] };
    },
  );
}
