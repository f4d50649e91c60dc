import { getLastDateOfMonth } from '@corporate-card/core/periods';
import type { AdminOverview, MonthSpend } from '@corporate-card/core/schemas/admin-overview';

type Months = Pick<AdminOverview, 'currentMonth' | 'previousMonth'>;

/** Starts with 0 for the beginning of the month, followed by the total at the end of each day. */
function getRunningTotals({ dailySpendMinor }: MonthSpend): number[] {
  let totalMinor = 0;
  return [0, ...dailySpendMinor.map((spentMinor) => (totalMinor += spentMinor))];
}

/** The previous month's spend up to today's day of the month. */
export function getComparableSpend({ currentMonth, previousMonth }: Months): number {
  const days = previousMonth.dailySpendMinor.slice(0, currentMonth.dailySpendMinor.length);
  return days.reduce((sum, spentMinor) => sum + spentMinor, 0);
}

/** Returns SVG paths of both months' running totals on common axes, within `width` × `height`. */
export function getSpendCurves({ currentMonth, previousMonth }: Months, width: number, height: number) {
  const currentTotals = getRunningTotals(currentMonth);
  const previousTotals = getRunningTotals(previousMonth);
  const currentDayCount = Number(getLastDateOfMonth(currentMonth.month).slice(-2));
  const dayCount = Math.max(currentDayCount, previousMonth.dailySpendMinor.length);
  const maxTotalMinor = Math.max(1, ...currentTotals, ...previousTotals);

  const getPoint = (totalMinor: number, day: number) => ({
    x: (day / dayCount) * width,
    y: height - (totalMinor / maxTotalMinor) * height,
  });
  const getPath = (totals: number[]) =>
    `M${totals
      .map(getPoint)
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}`;

  const endPoint = getPoint(currentMonth.spentMinor, currentMonth.dailySpendMinor.length);
  const currentPath = getPath(currentTotals);
  return {
    currentPath,
    areaPath: `${currentPath}V${height}Z`,
    previousPath: getPath(previousTotals),
    endPoint,
  };
}
