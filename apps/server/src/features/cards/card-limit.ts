export interface CardLimits {
  monthlyLimitMinor: number;
  temporaryLimitMinor: number | null;
  temporaryLimitMonth: string | null;
}

export function getTemporaryLimit(card: CardLimits, month: string): number | null {
  return card.temporaryLimitMonth === month ? card.temporaryLimitMinor : null;
}

export function getEffectiveLimit(card: CardLimits, month: string): number {
  return getTemporaryLimit(card, month) ?? card.monthlyLimitMinor;
}
