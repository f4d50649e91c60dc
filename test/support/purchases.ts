import { createTestPurchase } from './fixtures.ts';
import { createTestAccount } from './ledger.ts';

/** An account with one settled purchase. `refundPurchase` sends a refund that names this purchase. */
export async function createAccountWithPurchase(server, amountMinor, accountOptions = {}) {
  const merchantName = 'Büro Meister';
  const account = await createTestAccount(server, accountOptions);
  const purchase = await createTestPurchase(account, account.card, { amountMinor, merchantName });

  function refundPurchase(refundMinor, { card = account.card, ...fields } = {}) {
    const refund = { amountMinor: refundMinor, merchantName, authorizationRef: purchase.issuerRef };
    return server.issuer.simulateRefund(card, { ...refund, ...fields });
  }

  return { ...account, purchase, refundPurchase };
}
