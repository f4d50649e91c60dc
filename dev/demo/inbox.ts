import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@corporate-card/server/durations';
import { storeReceipt } from '@corporate-card/server/features/receipts/store-receipt';
import type { DevServer } from '../dev-server.ts';
import { getDemoEmployee, type DemoCompany } from './demo-company.ts';
import { drawReceipt } from './draw-receipt.ts';

/** The bill of yesterday's dinner. It lacks the tip of the charge, so the payment is only suggested. */
export async function addDemoInboxReceipt({ context, clock }: DevServer, demo: DemoCompany): Promise<void> {
  const ownerId = getDemoEmployee(demo, 'Lena').actor.userId;
  const { last4 } = await context.database
    .selectFrom('cards')
    .select('last4')
    .where('holderId', '=', ownerId)
    .where('type', '=', 'physical')
    .executeTakeFirstOrThrow();
  const yesterday = new Date(clock.now().getTime() - DAY_MS);
  const content = await drawReceipt({
    merchantName: 'Trattoria Sole',
    date: yesterday.toLocaleDateString('de-DE', { timeZone: 'UTC', dateStyle: 'medium' }),
    currency: 'EUR',
    lines: [
      { name: 'Speisen', amountMinor: 94_50 },
      { name: 'Getränke', amountMinor: 33_90 },
    ],
    cardLast4: last4,
    variant: 1,
  });
  await storeReceipt(context, { id: randomUUID(), ownerId, transactionId: null, content });
}
