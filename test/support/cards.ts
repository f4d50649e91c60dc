import { createTestAccount } from './ledger.ts';

/** An account with its card's API path, and readers for the card at the server and at the fake issuer. */
export async function createCardAccount(server, cardFields = {}) {
  const account = await createTestAccount(server, cardFields);
  const path = `/cards/${account.card.id}`;
  return {
    ...account,
    path,
    getCard: async () => (await account.holder.get(path)).body,
    getIssuerStatus: async () => (await server.cardIssuer.getCard(account.card.issuerCardId)).status,
  };
}
