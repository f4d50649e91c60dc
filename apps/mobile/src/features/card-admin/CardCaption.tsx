import type { Card } from '@corporate-card/core/schemas/cards';
import { Text } from '../../ui/Text';
import { formatMaskedNumber, useCardName } from '../cards/use-card-name';

/** Names the card that a screen is about: "Lena Brandt · Travel •••• 4821". */
export function CardCaption({ card, hasHolderName = true }: { card: Card; hasHolderName?: boolean }) {
  const cardName = `${useCardName()(card)} ${formatMaskedNumber(card)}`;
  return (
    <Text variant="secondary" color="secondary">
      {hasHolderName ? `${card.holderName} · ${cardName}` : cardName}
    </Text>
  );
}
