import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { getDisplayStatus } from '../../ui/CardFace';
import { LimitBar } from '../../ui/LimitBar';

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
 * Shows the summary at `visibleIndex`. All summaries overlap in one row, which is as tall as the tallest of
 * them, so the content below stays in place while the cards scroll.
 */
export function CardSummaries({ cards, visibleIndex }: { cards: Card[]; visibleIndex: number }) {
  return (
    <View style={styles.summaries}>
      {cards.map((card, index) => (
        <View
          key={card.id}
          aria-hidden={index !== visibleIndex}
          style={[styles.summary, index !== visibleIndex && styles.hiddenSummary]}
        >
          <CardSummary card={card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summaries: { flexDirection: 'row' },
  summary: { width: '100%', marginRight: '-100%' },
  banner: { flexGrow: 1 },
  hiddenSummary: { opacity: 0, pointerEvents: 'none' },
});
