import { formatMoney } from '@corporate-card/core/money';
import { parseAmount } from '../argument-values.ts';
import { setCreditLimit } from '../company-terms.ts';
import { getCompany } from '../get-company.ts';
import { defineCommand } from '../operator-command.ts';

export const setCreditLimitCommand = defineCommand({
  name: 'set-credit-limit',
  description:
    "Sets an approved company's credit limit. A limit below its balance declines further payments.",
  parameters: ['company', 'amount'],
  options: [],
  async run(context, { company, amount }) {
    const { id, name, currency } = await getCompany(context.database, company);
    const newLimitMinor = parseAmount('amount', amount, currency);
    const oldLimitMinor = await setCreditLimit(context, id, newLimitMinor);
    const oldLimit = formatMoney(oldLimitMinor, currency, 'en');
    return `${name}: credit limit changed from ${oldLimit} to ${formatMoney(newLimitMinor, currency, 'en')}`;
  },
});
