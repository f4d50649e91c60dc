import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@corporate-card/server/durations';
import { createRequest } from '@corporate-card/server/features/card-requests/create-request';
import { getCard } from '@corporate-card/server/features/cards/card-queries';
import { listTransactions } from '@corporate-card/server/features/transactions/list-transactions';
import type { DevServer } from '../dev-server.ts';
import { getDemoEmployee, type DemoCompany } from './demo-company.ts';
import type { TimelineStep } from './timeline.ts';

const SHORTFALL_MINOR = 386_40;
const REQUESTED_INCREASE_MINOR = 1_000_00;

async function requestLimitAfterDecline({ context, issuer }: DevServer, demo: DemoCompany): Promise<void> {
  const { actor, cards } = getDemoEmployee(demo, 'Priya');
  if (!cards[0]) throw new Error('Demo employee Priya must have a card');
  const card = await getCard(context, actor, cards[0].id);

  const amountMinor = Math.max(0, card.effectiveLimitMinor - card.spentThisPeriodMinor) + SHORTFALL_MINOR;
  await issuer.simulateAuthorization(card, { merchantName: 'Baltic Air', mcc: '4511', amountMinor });
  const declines = await listTransactions(context, actor, { scope: 'own', status: 'declined', pageSize: 1 });
  await createRequest(context, actor, {
    id: randomUUID(),
    kind: 'higher_limit',
    cardId: card.id,
    transactionId: declines.items[0]?.id,
    requestedLimitMinor: card.effectiveLimitMinor + REQUESTED_INCREASE_MINOR,
    reason: 'Flights to the customer workshop in Helsinki next week.',
  });
}

/** Leaves the admin two open requests. */
export function createAdminTaskSteps(server: DevServer, demo: DemoCompany, nowMs: number): TimelineStep[] {
  return [
    {
      timeMs: nowMs - 20 * HOUR_MS,
      runStep: () =>
        createRequest(server.context, getDemoEmployee(demo, 'Sofia').actor, {
          id: randomUUID(),
          kind: 'new_card',
          cardType: 'virtual',
          cardLabel: 'Team events',
          requestedLimitMinor: 750_00,
          reason: 'For the spring offsite, so that it stays apart from office supplies.',
        }),
    },
    { timeMs: nowMs - 0.6 * HOUR_MS, runStep: () => requestLimitAfterDecline(server, demo) },
  ];
}
