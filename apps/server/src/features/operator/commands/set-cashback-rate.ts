import { formatRate, parseRate } from '../argument-values.ts';
import { setCashbackRate } from '../company-terms.ts';
import { getCompany } from '../get-company.ts';
import { defineCommand } from '../operator-command.ts';

export const setCashbackRateCommand = defineCommand({
  name: 'set-cashback-rate',
  description: 'Sets the cashback rate, such as 1.5%, for purchases that settle from now on.',
  parameters: ['company', 'rate'],
  options: [],
  async run(context, { company, rate }) {
    const { id, name } = await getCompany(context.database, company);
    const newBasisPoints = parseRate('rate', rate);
    const oldBasisPoints = await setCashbackRate(context, id, newBasisPoints);
    return `${name}: cashback rate changed from ${formatRate(oldBasisPoints)} to ${formatRate(newBasisPoints)}`;
  },
});
