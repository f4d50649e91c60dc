import { BASIS_POINTS_PER_WHOLE, scaleAmount } from '@corporate-card/core/money';
import type { VatLine } from '../extracted-receipt.ts';
import type { AmountLine } from './amount-lines.ts';

const MAX_VAT_RATE_BASIS_POINTS = 27_00;
const MAX_RATE_COUNT = 4;
const MAX_CANDIDATE_COUNT_PER_RATE = 6;

function listVatRates(lines: AmountLine[]): number[] {
  const rates = lines
    .filter(({ label }) => label !== 'discount' && label !== 'tip')
    .flatMap(({ rateBasisPoints }) => rateBasisPoints ?? [])
    .filter((rate) => rate <= MAX_VAT_RATE_BASIS_POINTS);
  return [...new Set(rates)];
}

/** Gross amounts for which the receipt prints both the tax at this rate and the net or gross amount. */
function findGrossAmounts(lines: AmountLine[], rate: number): number[] {
  const rateLines = lines.filter((line) => line.rateBasisPoints === rate && line.label !== 'discount');
  if (rate === 0) return rateLines.flatMap((line) => line.amounts).filter((amount) => amount > 0);

  const taxLines = [
    ...rateLines,
    ...lines.filter((line) => line.label === 'tax' && line.rateBasisPoints === null),
  ];
  const taxAmounts = new Set(taxLines.flatMap((line) => line.amounts).filter((amount) => amount > 1));
  const amounts = [...new Set(lines.flatMap((line) => line.amounts))];
  return [...taxAmounts].flatMap((tax) => {
    // Tills round each item or the sum, so the tax can be one minor unit off.
    const isTaxOf = (net: number) => Math.abs(scaleAmount(net, rate, BASIS_POINTS_PER_WHOLE) - tax) <= 1;
    return [
      ...amounts.filter((gross) => isTaxOf(gross - tax)),
      ...amounts.filter(isTaxOf).map((net) => net + tax),
    ];
  });
}

/**
 * Returns the VAT breakdowns that the printed numbers allow, by the total that they add up to.
 * Arithmetic identifies net, tax and gross, so the order of the columns does not matter.
 */
export function findVatBreakdowns(lines: AmountLine[]): Map<number, VatLine[]> {
  const rateCandidates = listVatRates(lines)
    .map((rate) => ({
      rate,
      grossAmounts: [...new Set(findGrossAmounts(lines, rate))].slice(0, MAX_CANDIDATE_COUNT_PER_RATE),
    }))
    .filter(({ grossAmounts }) => grossAmounts.length > 0);
  const breakdowns = new Map<number, VatLine[]>([[0, []]]);
  for (const { rate, grossAmounts } of rateCandidates.slice(0, MAX_RATE_COUNT)) {
    for (const [sum, vatLines] of [...breakdowns]) {
      for (const grossMinor of grossAmounts) {
        if (breakdowns.has(sum + grossMinor)) continue;
        breakdowns.set(sum + grossMinor, [...vatLines, { rateBasisPoints: rate, grossMinor }]);
      }
    }
  }
  breakdowns.delete(0);
  return breakdowns;
}
