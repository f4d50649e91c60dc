import type { Api } from '@corporate-card/server/http/api';
import type { DevServer } from '../dev-server.ts';
import type { MockOrganisation } from '../xero/mock-organisation.ts';

function listBankTransactions({ bankTransactions, attachments }: MockOrganisation) {
  return bankTransactions.map((bankTransaction) => ({
    ...bankTransaction,
    attachmentNames: attachments
      .filter(({ bankTransactionId }) => bankTransactionId === bankTransaction.BankTransactionID)
      .map(({ fileName }) => fileName),
  }));
}

/** Shows what the exports have booked in the Xero mock. */
export function registerXeroRoutes(api: Api, { xero }: DevServer): void {
  api.get('/xero/bank-transactions', () => {
    const organisations = new Set(xero.grants.flatMap((grant) => grant.organisations));
    return { items: [...organisations].flatMap(listBankTransactions).reverse(), nextCursor: null };
  });
}
