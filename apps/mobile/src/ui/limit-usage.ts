import type { Card } from '@corporate-card/core/schemas/cards';

const NEAR_LIMIT_RATIO = 0.85;

type CardSpend = Pick<Card, 'effectiveLimitMinor' | 'spentThisPeriodMinor' | 'heldThisPeriodMinor'>;

function getLevel(spentMinor: number, limitMinor: number) {
  if (spentMinor > limitMinor) return 'exceeded';
  if (spentMinor === limitMinor) return 'reached';
  return spentMinor >= limitMinor * NEAR_LIMIT_RATIO ? 'near' : 'normal';
}

/** `remainingMinor` is negative when the limit is exceeded. The ratios are in the range 0 to 1. */
export function getLimitUsage({ effectiveLimitMinor, spentThisPeriodMinor, heldThisPeriodMinor }: CardSpend) {
  const fullBarMinor = Math.max(effectiveLimitMinor, spentThisPeriodMinor);
  return {
    level: getLevel(spentThisPeriodMinor, effectiveLimitMinor),
    remainingMinor: effectiveLimitMinor - spentThisPeriodMinor,
    spentRatio: spentThisPeriodMinor / fullBarMinor,
    settledRatio: (spentThisPeriodMinor - heldThisPeriodMinor) / fullBarMinor,
  } as const;
}
