import { randomUUID } from 'node:crypto';
import { createTestCompany } from './fixtures.ts';
import { createTestAccount } from './ledger.ts';

export function requestLimit(holder, card, fields = {}) {
  return holder.post('/requests', {
    id: randomUUID(),
    kind: 'higher_limit',
    cardId: card.id,
    requestedLimitMinor: 20_000_00,
    ...fields,
  });
}

export function requestCard(holder, fields = {}) {
  return holder.post('/requests', {
    id: randomUUID(),
    kind: 'new_card',
    cardType: 'virtual',
    requestedLimitMinor: 300_00,
    ...fields,
  });
}

/** An account whose holder has an open request for a higher limit. `path` is the request's API path. */
export async function createLimitRequest(server, { requestedLimitMinor = 20_000_00, ...cardFields } = {}) {
  const account = await createTestAccount(server, cardFields);
  const { body: request } = await requestLimit(account.holder, account.card, { requestedLimitMinor });
  return { ...account, request, path: `/requests/${request.id}` };
}

/** A company whose holder has an open request for a new card. `path` is the request's API path. */
export async function createCardRequest(server, fields = {}) {
  const company = await createTestCompany(server);
  const { body: request } = await requestCard(company.holder, fields);
  return { ...company, path: `/requests/${request.id}` };
}
