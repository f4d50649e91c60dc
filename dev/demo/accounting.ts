import { addMonths, getCalendarMonth, getFirstDateOfMonth } from '@corporate-card/core/periods';
import { updateAccountingSettingsSchema } from '@corporate-card/core/schemas/accounting';
import { DAY_MS, HOUR_MS } from '@corporate-card/server/durations';
import { createExport } from '@corporate-card/server/features/accounting/exports/create-export';
import { updateAccountingSettings } from '@corporate-card/server/features/accounting/settings';
import type { DevServer } from '../dev-server.ts';
import type { DemoCompany } from './demo-company.ts';
import type { TimelineStep } from './timeline.ts';

const DATEV_SETTINGS = { exportTarget: 'datev', consultantNumber: 29098, clientNumber: 55003 };
const EXPORT_DELAY_MS = 6 * DAY_MS + 9 * HOUR_MS;

/**
 * Exports each month except the last, which is left for trying the month-end page. The job workers
 * write the files after the start, so that it does not wait for them.
 */
export function createAccountingSteps(
  { context }: DevServer,
  { admin }: DemoCompany,
  firstMonth: string,
  nowMs: number,
): TimelineStep[] {
  function createSettingsStep(timeMs: number, schedule: string): TimelineStep {
    const settings = updateAccountingSettingsSchema.parse({ ...DATEV_SETTINGS, schedule });
    return { timeMs, runStep: () => updateAccountingSettings(context, admin, settings) };
  }

  const steps = [
    createSettingsStep(Date.parse(getFirstDateOfMonth(firstMonth)), 'manual'),
    createSettingsStep(nowMs, 'monthly'),
  ];
  const lastMonth = addMonths(getCalendarMonth(new Date(nowMs), 'UTC'), -1);
  for (let month = firstMonth; month < lastMonth; month = addMonths(month, 1)) {
    steps.push({
      timeMs: Date.parse(getFirstDateOfMonth(addMonths(month, 1))) + EXPORT_DELAY_MS,
      runStep: () => createExport(context, admin, { month }),
    });
  }
  return steps;
}
