import { postCompanyEntry } from '@corporate-card/server/features/ledger/company-balance';
import { createAccountingCompany, createPurchaseWithoutReceipt } from './accounting-company.ts';

/** January: 1,200.00 spent. February: a hotel hold from January settles, then a refund, cashback and a repayment. */
export async function createCompanyWithTwoMonths(server) {
  const company = await createAccountingCompany(server, { settings: null, cashbackBasisPoints: 100 });
  const { card, companyId } = company;
  await createPurchaseWithoutReceipt(company, { amountMinor: 1_200_00 });
  const hotel = await server.issuer.simulateAuthorization(card, {
    amountMinor: 600_00,
    merchantName: 'Hotel Müller',
  });

  server.clock.set('2027-02-05T10:00:00Z');
  await server.issuer.simulateCapture(hotel.issuerRef, { amountMinor: 487_30 });
  await server.issuer.simulateRefund(card, { amountMinor: 30_05, merchantName: '=SUM(A1)' });
  await server.runJobs();
  const repayment = { companyId, type: 'repayment', creditedMinor: 1_000_00, reference: 'SEPA 1' };
  await postCompanyEntry(server.context.database, { ...repayment, postedAt: server.clock.now() });
  await server.issuer.simulateAuthorization(card, { amountMinor: 99_00 });

  server.clock.set('2027-03-01T10:00:00Z');
  return company;
}
