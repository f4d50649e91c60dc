import { randomUUID } from 'node:crypto';
import { scaleAmount } from '@corporate-card/core/money';
import { DAY_MS, HOUR_MS } from '@corporate-card/server/durations';
import type { DevServer } from '../dev-server.ts';
import type { Random } from '../seeded-random.ts';
import type { SimulatedPayment } from '../simulated-payment.ts';
import { getDemoEmployee, type DemoCard, type DemoCompany } from './demo-company.ts';
import type { TimelineStep } from './timeline.ts';

const WEEKDAYS_PER_MONTH = 23;
// A payment is about a quarter as likely on a Saturday or Sunday.
const WEEKEND_DIVISOR = 100;

interface DemoPayment extends SimulatedPayment {
  timeMs: number;
  /** null leaves the payment pending. */
  captureDelayMs: number | null;
  capturedMinor?: number;
  refund?: { delayMs: number; amountMinor: number };
}

function createPaymentSteps({ issuer }: DevServer, card: DemoCard, payment: DemoPayment): TimelineStep[] {
  const { timeMs, captureDelayMs, capturedMinor, refund, merchantName } = payment;
  const issuerRef = `iauth_${randomUUID()}`;
  let isApproved = false;

  async function authorizePayment() {
    isApproved = (await issuer.simulateAuthorization(card, { ...payment, issuerRef })).approved;
  }
  async function capturePayment() {
    if (isApproved) await issuer.simulateCapture(issuerRef, { amountMinor: capturedMinor });
  }
  async function refundPayment(amountMinor: number) {
    if (isApproved)
      await issuer.simulateRefund(card, { amountMinor, merchantName, authorizationRef: issuerRef });
  }

  const steps = [{ timeMs, runStep: authorizePayment }];
  if (captureDelayMs !== null) steps.push({ timeMs: timeMs + captureDelayMs, runStep: capturePayment });
  if (refund)
    steps.push({ timeMs: timeMs + refund.delayMs, runStep: () => refundPayment(refund.amountMinor) });
  return steps;
}

function createRandomPayment(random: Random, card: DemoCard, dayMs: number): DemoPayment {
  const { name, mcc, amountRange, foreignCurrency } = random.pickItem(card.profile.merchants);
  const amountMinor = random.nextInteger(amountRange[0] * 10, amountRange[1] * 10) * 10;
  return {
    merchantName: name,
    mcc,
    amountMinor,
    originalAmountMinor: foreignCurrency && scaleAmount(amountMinor, foreignCurrency.rate, 100),
    originalCurrency: foreignCurrency?.code,
    timeMs: dayMs + random.nextInteger(6 * HOUR_MS, 19 * HOUR_MS),
    captureDelayMs: random.nextInteger(8 * HOUR_MS, 36 * HOUR_MS),
    refund: random.nextBoolean(0.015) ? { delayMs: 4 * DAY_MS, amountMinor } : undefined,
  };
}

/** Everyday spending of all cards, from the UTC midnight `startMs` until `endMs`. */
export function createSpendingSteps(
  server: DevServer,
  demo: DemoCompany,
  random: Random,
  startMs: number,
  endMs: number,
) {
  const cards = demo.employees.flatMap((employee) => employee.cards);
  const steps: TimelineStep[] = [];
  for (let dayMs = startMs; dayMs < endMs; dayMs += DAY_MS) {
    const isWeekend = [0, 6].includes(new Date(dayMs).getUTCDay());
    for (const card of cards) {
      const probability =
        card.profile.monthlyPaymentCount / (isWeekend ? WEEKEND_DIVISOR : WEEKDAYS_PER_MONTH);
      if (random.nextBoolean(probability)) {
        steps.push(...createPaymentSteps(server, card, createRandomPayment(random, card, dayMs)));
      }
    }
  }
  return steps;
}

/** Lena's last days show each kind of transaction: a hold, a decline, a tip, a foreign currency, a refund. */
export function createShowcaseSteps(server: DevServer, demo: DemoCompany, nowMs: number): TimelineStep[] {
  const [travelCard, softwareCard] = getDemoEmployee(demo, 'Lena').cards;
  if (!travelCard || !softwareCard) throw new Error('Demo employee Lena must have two cards');
  const todayMs = nowMs - (nowMs % DAY_MS);
  const getTime = (daysAgo: number, utcHours: number) => todayMs - daysAgo * DAY_MS + utcHours * HOUR_MS;
  const captureDelayMs = 3 * HOUR_MS;

  // prettier-ignore
  const payments: [DemoCard, DemoPayment][] = [
    [travelCard, { merchantName: 'Hotel Alsterblick', mcc: '7011', amountMinor: 268_00, timeMs: nowMs - 1.3 * HOUR_MS, captureDelayMs: null }],
    [softwareCard, { merchantName: 'Render Cloud', mcc: '7372', amountMinor: 620_00, timeMs: nowMs - 2.1 * HOUR_MS, captureDelayMs: null }],
    [travelCard, { merchantName: 'Trattoria Sole', mcc: '5812', amountMinor: 130_00, capturedMinor: 142_50, timeMs: getTime(1, 18.79), captureDelayMs }],
    [travelCard, { merchantName: 'Deutsche Bahn', mcc: '4112', amountMinor: 89_90, timeMs: getTime(1, 6.1), captureDelayMs }],
    [softwareCard, { merchantName: 'Typeface Studio', mcc: '5734', amountMinor: 44_00, originalAmountMinor: 48_00, originalCurrency: 'USD', timeMs: getTime(2, 9.4), captureDelayMs }],
    [travelCard, { merchantName: 'Büro Meister', mcc: '5943', amountMinor: 84_70, timeMs: getTime(5, 13.2), captureDelayMs, refund: { delayMs: 3 * DAY_MS, amountMinor: 34_90 } }],
  ];
  return payments.flatMap(([card, payment]) => createPaymentSteps(server, card, payment));
}
