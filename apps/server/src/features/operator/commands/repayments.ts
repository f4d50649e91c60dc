import type { CompanyCurrency } from '@corporate-card/core/currencies';
import { formatMoney } from '@corporate-card/core/money';
import { calculateAvailableCredit, type CompanyCredit } from '../../ledger/company-balance.ts';
import { parseAmount, parseIdentifier } from '../argument-values.ts';
import { getCompany } from '../get-company.ts';
import { defineCommand } from '../operator-command.ts';
import { correctRepayment, recordRepayment } from '../repayments.ts';

function parseRepayment(values: { amount: string; reference: string }, currency: CompanyCurrency) {
  return {
    amountMinor: parseAmount('amount', values.amount, currency),
    // Banks print references in upper case; another spelling must not record the transfer again.
    reference: parseIdentifier('reference', values.reference).toUpperCase().replace(/\s+/g, ' '),
  };
}

function formatCredit(credit: CompanyCredit, currency: CompanyCurrency): string {
  const available = formatMoney(calculateAvailableCredit(credit), currency, 'en');
  return `owed ${formatMoney(credit.owedMinor, currency, 'en')}, available ${available}`;
}

export const recordRepaymentCommand = defineCommand({
  name: 'record-repayment',
  description: "Records a company's bank transfer. Each reference is accepted once for a company.",
  parameters: ['company', 'amount', 'reference'],
  options: [],
  async run(context, values) {
    const { id, name, currency } = await getCompany(context.database, values.company);
    const repayment = parseRepayment(values, currency);
    const credit = await recordRepayment(context, id, repayment);
    const amount = formatMoney(repayment.amountMinor, currency, 'en');
    return `${name}: repayment of ${amount} recorded; ${formatCredit(credit, currency)}`;
  },
});

export const correctRepaymentCommand = defineCommand({
  name: 'correct-repayment',
  description: 'Changes a recorded repayment to the given amount. An amount of 0 cancels it.',
  parameters: ['company', 'amount', 'reference'],
  options: [],
  async run(context, values) {
    const { id, name, currency } = await getCompany(context.database, values.company);
    const repayment = parseRepayment(values, currency);
    const credit = await correctRepayment(context, id, repayment);
    const amount = formatMoney(repayment.amountMinor, currency, 'en');
    return `${name}: repayment corrected to ${amount}; ${formatCredit(credit, currency)}`;
  },
});
