import type { XeroAccounts } from '@corporate-card/core/schemas/xero';
import type { ServerContext } from '../../../context.ts';
import type { Actor } from '../../access/actor.ts';
import { openXeroApi } from './access.ts';
import { translateXeroErrors } from './translate-errors.ts';

export async function getXeroAccounts(
  context: ServerContext,
  { companyId, currency }: Actor,
): Promise<XeroAccounts> {
  const accounts = await translateXeroErrors('xero_not_connected', async () => {
    const xero = await openXeroApi(context, companyId);
    return xero.listActiveAccounts();
  });
  return {
    bankAccounts: accounts
      .filter(({ Type, CurrencyCode }) => Type === 'BANK' && CurrencyCode === currency)
      .map(({ AccountID, Name, BankAccountType }) => ({
        id: AccountID,
        name: Name,
        isCreditCard: BankAccountType === 'CREDITCARD',
      })),
    ledgerAccounts: accounts.flatMap(({ Type, Code, Name, SystemAccount }) =>
      Type !== 'BANK' && Code && !SystemAccount ? { code: Code, name: Name } : [],
    ),
  };
}
