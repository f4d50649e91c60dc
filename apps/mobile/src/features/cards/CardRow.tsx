import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Amount } from '../../ui/Amount';
import { CardBackground } from '../../ui/CardBackground';
import { getDisplayStatus, getFaceName } from '../../ui/CardFace';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/theme';
import { formatMaskedNumber, useCardName } from './use-card-name';

export function CardRow({ card, isHolderDisabled }: { card: Card; isHolderDisabled: boolean }) {
  const { t } = useTranslation(['cards', 'ui']);
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const hasThumbnail = !isNarrowScreen && !isLargeText;
  const { formatAmount, formatLimit } = useFormatters();
  const name = useCardName()(card);
  const isSuspended = isHolderDisabled && card.status === 'active';
  const status = isSuspended ? t('suspended') : t(`ui:cardStatuses.${getDisplayStatus(card)}`);
  const subtitle = `${formatMaskedNumber(card)} · ${status}`;
  const spent = formatAmount(card.spentThisPeriodMinor, card.currency);
  const limit = formatLimit(card.effectiveLimitMinor, card.currency);

  return (
    <Row
      title={name}
      subtitle={subtitle}
      accessibilityLabel={`${name}, ${subtitle}, ${t('ui:limit.spoken', { spent, limit })}`}
      leading={
        hasThumbnail && (
          <View style={styles.thumbnail}>
            <CardBackground face={isSuspended ? 'locked' : getFaceName(card)} />
          </View>
        )
      }
      trailing={
        <>
          <Amount amountMinor={card.spentThisPeriodMinor} currency={card.currency} />
          <Text variant="label" weight={400} color="secondary">
            {t('ofLimit', { limit })}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 28, overflow: 'hidden', borderRadius: 6 },
});
