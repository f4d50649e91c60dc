import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { getDisplayStatus } from '../../ui/CardFace';
import { LimitBar } from '../../ui/LimitBar';
import { useIsLargeText } from '../../ui/theme';

function getSummaryState(card: Card) {
  const status = getDisplayStatus(card);
  if (status === 'terminated' || status === 'delivered' || status === 'undelivered') return status;
  return 'requested';
}

/** The limit of a usable card. For any other card, a link to its next step. */
function CardSummary({ card }: { card: Card }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  if (card.status === 'active' || card.status === 'locked') return <LimitBar card={card} />;
  const state = getSummaryState(card);
  return (
    <Banner
      tone={state === 'undelivered' ? 'warning' : 'neutral'}
      icon={state === 'terminated' ? Ban : Truck}
      label={t(`cardStates.${state}`)}
      style={styles.banner}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}

/**
 * Shows the summary at `visibleIndex` in one element, so that its limit bar animates from card to card. The
 * other cards' summaries overlap it invisibly and keep the row's height constant while the cards scroll. With
 * large text, the heights differ too much for that.
 */
export function CardSummaries({ cards, visibleIndex }: { cards: Card[]; visibleIndex: number }) {
  const isLargeText = useIsLargeText();
  const visibleCard = cards[visibleIndex];
  const hiddenCards = isLargeText ? [] : cards.filter((card) => card !== visibleCard);
  return (
    <View style={styles.summaries}>
      {hiddenCards.map((card) => (
        <View key={card.id} aria-hidden style={[styles.summary, styles.hiddenSummary]}>
          <CardSummary card={card} />
        </View>
      ))}
      <View style={styles.summary}>{visibleCard && <CardSummary card={visibleCard} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  summaries: { flexDirection: 'row' },
  summary: { width: '100%', marginRight: '-100%' },
  banner: { flexGrow: 1 },
  hiddenSummary: { opacity: 0, pointerEvents: 'none' },
});
