import type { Card } from '@corporate-card/core/schemas/cards';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { useSeparator } from '../../ui/use-separator';
import { formatMaskedNumber, useCardName } from '../cards/use-card-name';

interface CardCaptionProps {
  card: Card;
  hasHolderName?: boolean;
  /** Moves the caption closer to the Group below it. */
  isAboveGroup?: boolean;
}

/** Names the card that a screen is about: "Lena Brandt · Travel •••• 4821". */
export function CardCaption({ card, hasHolderName = true, isAboveGroup = false }: CardCaptionProps) {
  const cardName = `${useCardName()(card)} ${formatMaskedNumber(card)}`;
  const separator = useSeparator();
  return (
    <Text variant="secondary" color="secondary" style={isAboveGroup && styles.aboveGroup}>
      {hasHolderName ? `${card.holderName}${separator}${cardName}` : cardName}
    </Text>
  );
}

const styles = StyleSheet.create({ aboveGroup: { marginBottom: -4 } });
