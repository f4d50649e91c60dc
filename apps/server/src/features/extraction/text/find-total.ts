import type { VatLine } from '../extracted-receipt.ts';
import type { AmountLine } from './amount-lines.ts';
import { findVatBreakdowns } from './find-vat-lines.ts';
import type { LineLabel } from './line-labels.ts';
import { rankVotes, type Vote } from './votes.ts';

const LABEL_WEIGHTS: Partial<Record<LineLabel, number>> = {
  final_total: 5,
  total: 4,
  card: 3,
  subtotal: 1,
  cash: 1,
};
const ADJUSTMENT_SIGNS: Partial<Record<LineLabel, number[]>> = {
  tip: [1],
  rounding: [1, -1],
  discount: [-1],
};
const BARE_AMOUNT_WEIGHT = 2.5;
const ARITHMETIC_WEIGHT = 3;
const LARGEST_AMOUNT_WEIGHT = 1;
const ADJUSTED_TOTAL_WEIGHT = 9;
const MIN_ALTERNATIVE_WEIGHT = 3;
const MAX_ALTERNATIVE_COUNT = 3;
// A label and one independent confirmation.
const CONFIRMATION_MARGIN = 6.5;

export interface TotalFinding {
  totalMinor: number | null;
  alternativeTotalsMinor: number[];
  vatLines: VatLine[];
  isConfirmed: boolean;
}

function getLabelledAmounts(lines: AmountLine[], ...labels: LineLabel[]): number[] {
  return lines.flatMap((line) => (line.label && labels.includes(line.label) ? line.amounts : []));
}

function getLabelVotes(lines: AmountLine[]): Vote<number>[] {
  return lines
    .filter((line) => line.amounts.length > 0)
    .map(({ label, amounts, isBareAmount }) => {
      const unlabelledWeight = isBareAmount ? BARE_AMOUNT_WEIGHT : 0;
      // A row of net, tax and gross amounts has the gross amount as its largest.
      return { value: Math.max(...amounts), weight: (label && LABEL_WEIGHTS[label]) ?? unlabelledWeight };
    });
}

/** The sums of the first two or more item prices. */
function getItemSums(lines: AmountLine[]): number[] {
  const itemLines = lines.filter(
    ({ label, amounts }) => amounts.length > 0 && (!label || label === 'discount'),
  );
  const runningSums: number[] = [];
  for (const { amounts, isNegative } of itemLines) {
    const price = amounts.at(-1) ?? 0;
    runningSums.push((runningSums.at(-1) ?? 0) + (isNegative ? -price : price));
  }
  return runningSums.slice(1);
}

function combineAmounts(firstAmounts: number[], secondAmounts: number[], sign: 1 | -1): number[] {
  const nonZeroAmounts = secondAmounts.filter((amount) => amount > 0);
  return firstAmounts.flatMap((first) => nonZeroAmounts.map((second) => first + sign * second));
}

/** Each way to calculate the total from the other numbers gives one vote to the amounts that it yields. */
function getArithmeticVotes(lines: AmountLine[], vatTotals: number[]): Vote<number>[] {
  const netAmounts = getLabelledAmounts(lines, 'net', 'subtotal');
  const derivations = [
    getItemSums(lines),
    combineAmounts(getLabelledAmounts(lines, 'cash'), getLabelledAmounts(lines, 'change'), -1),
    [...vatTotals, ...combineAmounts(netAmounts, getLabelledAmounts(lines, 'tax'), 1)],
  ];
  return derivations.flatMap((amounts) =>
    [...new Set(amounts)].map((value) => ({ value, weight: ARITHMETIC_WEIGHT })),
  );
}

/** A total that follows a tip, a discount or a rounding and includes it replaces the total above that line. */
function getAdjustedTotalVotes(lines: AmountLine[]): Vote<number>[] {
  return lines.flatMap(({ label, amounts: [adjustment] }, index) => {
    const signs = label && ADJUSTMENT_SIGNS[label];
    if (!adjustment || !signs) return [];
    const earlierTotals = getLabelledAmounts(lines.slice(0, index), 'total', 'final_total', 'subtotal');
    const laterTotals = getLabelledAmounts(lines.slice(index + 1), 'total', 'final_total', 'card', 'cash');
    const value = laterTotals.find((later) =>
      earlierTotals.some((earlier) => signs.some((sign) => later === earlier + sign * adjustment)),
    );
    return value === undefined ? [] : { value, weight: ADJUSTED_TOTAL_WEIGHT };
  });
}

function getLargestAmountVote(lines: AmountLine[]): Vote<number> {
  const amounts = lines
    .filter(({ label }) => label !== 'cash' && label !== 'change')
    .flatMap((line) => line.amounts);
  return { value: Math.max(0, ...amounts), weight: LARGEST_AMOUNT_WEIGHT };
}

/** A refund prints its total with a minus sign. Some tills print every payment with one, so those do not count. */
function isRefund(lines: AmountLine[], totalMinor: number): boolean {
  const totalLines = lines.filter(
    ({ label, amounts }) => (label === 'total' || label === 'final_total') && amounts.includes(totalMinor),
  );
  return totalLines.length > 0 && totalLines.every((line) => line.isNegative);
}

/** readings holds the lines of one receipt as each OCR pass read them. */
export function findTotal(readings: AmountLine[][]): TotalFinding {
  const allLines = readings.flat();
  const vatBreakdowns = findVatBreakdowns(allLines);
  const printedAmounts = new Set(allLines.flatMap((line) => line.amounts).filter((amount) => amount > 0));
  const votes = readings.flatMap((lines) => [
    ...getLabelVotes(lines),
    ...getArithmeticVotes(lines, [...vatBreakdowns.keys()]),
    ...getAdjustedTotalVotes(lines),
    getLargestAmountVote(lines),
  ]);
  const [best, ...others] = rankVotes(votes.filter((vote) => printedAmounts.has(vote.value)));
  if (!best) return { totalMinor: null, alternativeTotalsMinor: [], vatLines: [], isConfirmed: false };

  const sign = isRefund(allLines, best.value) ? -1 : 1;
  const statedTotals = getLabelVotes(allLines).filter(({ weight }) => weight >= MIN_ALTERNATIVE_WEIGHT);
  const alternatives = others.filter(({ value }) => statedTotals.some((stated) => stated.value === value));
  return {
    totalMinor: sign * best.value,
    alternativeTotalsMinor: alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map(({ value }) => sign * value),
    vatLines: vatBreakdowns.get(best.value) ?? [],
    isConfirmed: best.weight - (alternatives[0]?.weight ?? 0) >= CONFIRMATION_MARGIN,
  };
}
