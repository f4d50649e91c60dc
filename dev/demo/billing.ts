import {
  addMonths,
  getCalendarMonth,
  getCashbackCreditDate,
  getStatementDueDate,
} from '@corporate-card/core/periods';
import { DAY_MS } from '@corporate-card/server/durations';
import { creditDueCashback } from '@corporate-card/server/features/cashback/credit-cashback';
import { recordRepayment } from '@corporate-card/server/features/operator/repayments';
import { calculateStatements } from '@corporate-card/server/features/statements/statement-summaries';
import type { DevServer } from '../dev-server.ts';
import type { DemoCompany } from './demo-company.ts';
import type { TimelineStep } from './timeline.ts';

async function repayStatement(
  { context }: DevServer,
  { companyId }: DemoCompany,
  month: string,
): Promise<void> {
  const statements = await calculateStatements(context.database, companyId, context.clock.now());
  const amountMinor = statements.find((statement) => statement.month === month)?.amountDueMinor ?? 0;
  if (amountMinor > 0) await recordRepayment(context, companyId, { amountMinor, reference: `SEPA ${month}` });
}

/** Credits each past month's cashback, and repays its statement three days before it is due. */
export function createBillingSteps(
  server: DevServer,
  demo: DemoCompany,
  firstMonth: string,
  endMs: number,
): TimelineStep[] {
  const steps: TimelineStep[] = [];
  const currentMonth = getCalendarMonth(new Date(endMs), 'UTC');
  for (let month = firstMonth; month < currentMonth; month = addMonths(month, 1)) {
    steps.push(
      { timeMs: Date.parse(getCashbackCreditDate(month)), runStep: () => creditDueCashback(server.context) },
      {
        timeMs: Date.parse(getStatementDueDate(month)) - 3 * DAY_MS,
        runStep: () => repayStatement(server, demo, month),
      },
    );
  }
  return steps;
}
