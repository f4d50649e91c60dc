import { createCompanyWithTwoMonths } from '@corporate-card/test/support/accounting/statement-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';
import { getCompanyCredit } from '../ledger/company-balance.ts';

const server = useTestServer();

async function listStatements({ admin }, query = '') {
  return (await admin.get(`/statements${query}`)).body;
}

test('sums a month by the date of posting', async () => {
  const { items } = await listStatements(await createCompanyWithTwoMonths(server));

  expect(items[1]).toEqual({
    month: '2027-02',
    isFinal: true,
    currency: 'EUR',
    openingBalanceMinor: 1_200_00,
    purchasesMinor: 487_30,
    refundsMinor: 30_05,
    cashbackMinor: 12_00,
    repaymentsMinor: 1_000_00,
    amountDueMinor: 645_25,
    dueOn: '2027-03-15',
  });
});

test('ends the current month at the balance of the ledger', async () => {
  const company = await createCompanyWithTwoMonths(server);

  const { items } = await listStatements(company);

  const { owedMinor } = await getCompanyCredit(server.context.database, company.companyId);
  expect(items[0]).toMatchObject({ month: '2027-03', isFinal: false, amountDueMinor: owedMinor });
});

test('continues the list at the cursor', async () => {
  const company = await createCompanyWithTwoMonths(server);
  const { nextCursor } = await listStatements(company, '?pageSize=2');

  expect(await listStatements(company, `?cursor=${nextCursor}`)).toMatchObject({
    items: [{ month: '2027-01' }],
    nextCursor: null,
  });
});
