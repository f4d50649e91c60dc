import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { AuthorizationEvent } from '../../integrations/issuer-events.ts';
import type { AuthorizationFacts } from './payment.ts';

export interface UnconfirmedAuthorization {
  issuerAccountId: string | null;
  /** Declines every request. Apply it if the issuer does not know the authorization. */
  releaseEvent: AuthorizationEvent;
}

/** Lists pending authorizations with a request whose result the issuer has not reported. */
export async function listUnconfirmedAuthorizations(
  database: Database,
  authorizedBefore: Date,
): Promise<UnconfirmedAuthorization[]> {
  const rows = await database
    .selectFrom('transactions')
    .innerJoin('cards', 'cards.id', 'transactions.cardId')
    .innerJoin('companies', 'companies.id', 'transactions.companyId')
    .select(['issuerAccountId', 'issuerCardId', 'paymentRef', 'merchantName', 'mcc', 'occurredAt'])
    .select(sql<AuthorizationFacts>`authorization_facts`.as('facts'))
    .where('transactions.status', '=', 'pending')
    .where('occurredAt', '<', authorizedBefore)
    .where(sql<boolean>`authorization_facts @> '{"requests": [{"isConfirmed": false}]}'`)
    .execute();

  return rows.map(({ issuerAccountId, issuerCardId, paymentRef, merchantName, mcc, occurredAt, facts }) => ({
    issuerAccountId,
    releaseEvent: {
      type: 'authorization',
      authorizationRef: paymentRef,
      issuerCardId,
      merchant: { name: merchantName, mcc },
      occurredAt,
      requests: facts.requests.map(({ amountMinor, original }) => ({
        amountMinor,
        original,
        declineReason: 'issuer',
      })),
      reversedMinor: 0,
      isClosed: true,
    },
  }));
}
