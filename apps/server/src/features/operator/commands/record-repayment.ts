import { formatMoney } from '@corporate-card/core/money';
import { calculateAvailableCredit } from '../../ledger/company-balance.ts';
import { parseAmount, parseIdentifier } from '../argument-values.ts';
import { findCompany } from '../find-company.ts';
import { defineCommand } from '../operator-command.ts';
import { recordRepayment } from '../record-repayment.ts';

export const recordRepaymentCommand = defineCommand({
  name: 'record-repayment',
  description: "Records a company's bank transfer. Each reference is accepted once for a company.",
  parameters: ['company', 'amount', 'reference'],
  options: [],
  async run(context, values) {
    const { id, name, currency } = await findCompany(context.database, values.company);
    const amountMinor = parseAmount('amount', values.amount, currency);
    // Banks print references in upper case; another spelling must not record the transfer again.
    const reference = parseIdentifier('reference', values.reference).toUpperCase().replace(/\s+/g, ' ');
    const credit = await recordRepayment(context, id, { amountMinor, reference });

    const formatAmount = (valueMinor: number) => formatMoney(valueMinor, currency, 'en');
    const balance = `owed ${formatAmount(credit.owedMinor)}, available ${formatAmount(calculateAvailableCredit(credit))}`;
    return `${name}: repayment of ${formatAmount(amountMinor)} recorded; ${balance}`;
  },
});
