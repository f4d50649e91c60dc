import { randomUUID } from 'node:crypto';
import { createCompanyWithCard } from './card-steps';
import { server } from './test-server';

export function sendRequest({ holder }, fields) {
  return server.callApi(holder, 'POST', '/requests', { id: randomUUID(), ...fields });
}

/** The holder requests 800 for a card with a limit of 500, with the reason "Hotel in Oslo". */
export async function createLimitRequest() {
  const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 500_00 });
  const request = await sendRequest(company, {
    kind: 'higher_limit',
    cardId: card.id,
    requestedLimitMinor: 800_00,
    reason: 'Hotel in Oslo',
  });
  return { company, request };
}
