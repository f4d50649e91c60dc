import { formatMoney } from '@corporate-card/core/money';
import { parseAmount, parseIdentifier, parseRate } from '../argument-values.ts';
import { approveCompany } from '../company-terms.ts';
import { getCompany } from '../get-company.ts';
import { defineCommand } from '../operator-command.ts';

export const approveCompanyCommand = defineCommand({
  name: 'approve-company',
  description: 'Approves a company under review, grants its credit limit and emails its admins.',
  parameters: ['company', 'credit-limit'],
  options: ['cashback-rate', 'issuer-account'],
  async run(context, values) {
    const { id, name, currency } = await getCompany(context.database, values.company);
    const { 'cashback-rate': rate, 'issuer-account': issuerAccount } = values;
    const creditLimitMinor = parseAmount('credit-limit', values['credit-limit'], currency);
    await approveCompany(context, id, {
      creditLimitMinor,
      cashbackBasisPoints: rate === undefined ? undefined : parseRate('cashback-rate', rate),
      issuerAccountId:
        issuerAccount === undefined ? undefined : parseIdentifier('issuer-account', issuerAccount),
    });
    return `${name}: approved with a credit limit of ${formatMoney(creditLimitMinor, currency, 'en')}`;
  },
});
