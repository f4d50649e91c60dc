import { addMonths } from '@corporate-card/core/periods';
import type { Cashback } from '@corporate-card/core/schemas/cashback';

const BAR_COUNT = 6;

/** One bar for each of the last six months, oldest first. `ratio` is 0 for an empty or negative month. */
export function listChartBars({ currentMonth, months }: Pick<Cashback, 'currentMonth' | 'months'>) {
  const bars = Array.from({ length: BAR_COUNT }, (_, index) => {
    const month = addMonths(currentMonth, index + 1 - BAR_COUNT);
    return { month, amountMinor: months.find((entry) => entry.month === month)?.amountMinor ?? 0 };
  });
  const maxMinor = Math.max(1, ...bars.map((bar) => bar.amountMinor));
  return bars.map((bar) => ({ ...bar, ratio: Math.max(0, bar.amountMinor) / maxMinor }));
}
