import { MAX_MONTHLY_LIMIT_MINOR, MINOR_UNITS_PER_WHOLE_UNIT } from '@corporate-card/core/limits';
import type { Card } from '@corporate-card/core/schemas/cards';

type CardSpend = Pick<Card, 'spentThisPeriodMinor' | 'effectiveLimitMinor'>;

const SUGGESTION_FACTORS = [1.25, 1.5, 2];
const SUGGESTION_STEP_MINOR = 50_00;

function roundUp(amountMinor: number, stepMinor: number): number {
  return Math.min(Math.ceil(amountMinor / stepMinor) * stepMinor, MAX_MONTHLY_LIMIT_MINOR);
}

/** The amount by which a payment of `amountMinor` would exceed the card's limit now; 0 if it fits. */
export function getMissingAmount(card: CardSpend, amountMinor: number): number {
  return Math.max(0, card.spentThisPeriodMinor + amountMinor - card.effectiveLimitMinor);
}

/** Limits to offer, ascending. With a `missingMinor` above 0, the first is the lowest that covers it. */
export function listSuggestedLimits(card: CardSpend, missingMinor: number): number[] {
  const requiredMinor = roundUp(card.effectiveLimitMinor + missingMinor, MINOR_UNITS_PER_WHOLE_UNIT);
  const higherLimits = SUGGESTION_FACTORS.map((factor) =>
    roundUp(requiredMinor * factor, SUGGESTION_STEP_MINOR),
  );
  return [...new Set(missingMinor > 0 ? [requiredMinor, ...higherLimits] : higherLimits)].slice(
    0,
    SUGGESTION_FACTORS.length,
  );
}
