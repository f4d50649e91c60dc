import {
  calculateAvailableCredit,
  getCompanyCredit,
} from '@corporate-card/server/features/ledger/company-balance';
import { createTestCard, createTestCompany, listCardTransactions } from './fixtures.ts';
import type { TestServer } from './server.ts';

/** A company with one card, and readers for the totals that payments change. */
export async function createTestAccount(server: TestServer, { companyOptions = {}, ...cardFields } = {}) {
  const company = await createTestCompany(server, companyOptions);
  const card = await createTestCard(company, cardFields);
  const { companyId, admin } = company;

  return {
    ...company,
    card,
    authorizePayment: (amountMinor: number, fields = {}) =>
      server.issuer.simulateAuthorization(card, { amountMinor, ...fields }),
    listTransactions: () => listCardTransactions(company, card),
    /** The spend of the month that the clock is in. */
    getSpentMinor: async () => (await admin.get(`/cards/${card.id}`)).body.spentThisPeriodMinor,
    getAvailableCreditMinor: async () =>
      calculateAvailableCredit(await getCompanyCredit(server.context.database, companyId)),
    async getCashbackByMonth() {
      const rows = await server.context.database
        .selectFrom('companyCashback')
        .selectAll()
        .where('companyId', '=', companyId)
        .execute();
      return Object.fromEntries(rows.map((row) => [row.month, row.amountMinor]));
    },
  };
}
