import type { Card } from '@corporate-card/core/schemas/cards';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { GROUP_PADDING } from '../../ui/theme';
import { useSeparator } from '../../ui/use-separator';
import { formatMaskedNumber, useCardName } from '../cards/use-card-name';

interface CardCaptionProps {
  card: Card;
  hasHolderName?: boolean;
  /** Aligns the caption with the content of the Group below it. */
  isInset?: boolean;
}

/** Names the card that a screen is about: "Lena Brandt · Travel •••• 4821". */
export function CardCaption({ card, hasHolderName = true, isInset = false }: CardCaptionProps) {
  const cardName = `${useCardName()(card)} ${formatMaskedNumber(card)}`;
  const separator = useSeparator();
  return (
    <Text variant="secondary" color="secondary" style={isInset && styles.inset}>
      {hasHolderName ? `${card.holderName}${separator}${cardName}` : cardName}
    </Text>
  );
}

const styles = StyleSheet.create({ inset: { marginBottom: -4, paddingHorizontal: GROUP_PADDING } });
