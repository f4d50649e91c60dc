import { addMonths, getCalendarMonth, getFirstDateOfMonth } from '@corporate-card/core/periods';
import type { DevServer } from '../dev-server.ts';
import { createSeededRandom } from '../seeded-random.ts';
import { createAccountingSteps } from './accounting.ts';
import { createAdminTaskSteps } from './admin-tasks.ts';
import { createBillingSteps } from './billing.ts';
import { createDemoCompany } from './demo-company.ts';
import { addDemoInboxReceipt } from './inbox.ts';
import { inviteDemoEmployee } from './invitation.ts';
import { importDemoPerks } from './perks.ts';
import { createReceiptSteps } from './receipts.ts';
import { createShowcaseSteps, createSpendingSteps } from './spending.ts';
import { runTimeline } from './timeline.ts';

const PAST_MONTH_COUNT = 6;
const RANDOM_SEED = 20_457;

/** Replays the demo company's history through the product's own functions. Requires stopped job workers. */
export async function seedDemo(server: DevServer): Promise<void> {
  const { clock } = server;
  const nowMs = clock.now().getTime();
  const firstMonth = addMonths(getCalendarMonth(clock.now(), 'UTC'), -PAST_MONTH_COUNT);
  const startMs = Date.parse(getFirstDateOfMonth(firstMonth));

  clock.set(new Date(startMs));
  const demo = await createDemoCompany(server);
  const steps = [
    ...createSpendingSteps(server, demo, createSeededRandom(RANDOM_SEED), startMs, nowMs),
    ...createBillingSteps(server, demo, firstMonth, nowMs),
    ...createAccountingSteps(server, demo, firstMonth, nowMs),
    ...createShowcaseSteps(server, demo, nowMs),
    ...createReceiptSteps(server, demo, startMs, nowMs),
    ...createAdminTaskSteps(server, demo, nowMs),
  ];
  await runTimeline(clock, steps, nowMs);
  clock.reset();
  await addDemoInboxReceipt(server, demo);
  await importDemoPerks(server);
  await inviteDemoEmployee(server, demo);
}
