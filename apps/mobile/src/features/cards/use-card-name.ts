import type { Card } from '@corporate-card/core/schemas/cards';
import { useTranslation } from 'react-i18next';
import { getVisibleLast4 } from '../../ui/CardFace';

/** Returns the callback that names a card by its label, or by its type when it has none. */
export function useCardName(): (card: Pick<Card, 'label' | 'type'>) => string {
  const { t } = useTranslation('ui');
  return (card) => card.label ?? t(`cardTitles.${card.type}`);
}

export function formatMaskedNumber(card: Pick<Card, 'last4' | 'status'>): string {
  return `••••\u00A0${getVisibleLast4(card) ?? '••••'}`;
}
