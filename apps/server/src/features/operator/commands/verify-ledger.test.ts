import { createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, onTestFinished, test } from 'vitest';
import { verifyLedgerCommand } from './verify-ledger.ts';

const server = useTestServer();

async function setOwedTotal(companyId, owedMinor) {
  await server.context.database
    .updateTable('companyBalances')
    .set({ owedMinor })
    .where('companyId', '=', companyId)
    .execute();
}

test('passes after holds, captures and refunds', async () => {
  const account = await createTestAccount(server);
  await account.authorizePayment(40_00);
  const { issuerRef } = await createTestPurchase(account, account.card, { amountMinor: 200_00 });
  await server.issuer.simulateRefund(account.card, { amountMinor: 50_00, authorizationRef: issuerRef });

  expect(await verifyLedgerCommand.run(server.context, {})).toBe(
    'All stored totals equal the ledger entries',
  );
});

test('names a total that differs by one cent', async () => {
  const { companyId } = await createTestAccount(server);
  await setOwedTotal(companyId, 1);
  onTestFinished(() => setOwedTotal(companyId, 0));

  await expect(verifyLedgerCommand.run(server.context, {})).rejects.toThrow(
    `company_balances.owed_minor of ${companyId} is 1, expected 0`,
  );
});
