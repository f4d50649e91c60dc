import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProfile } from '../../session/use-profile';
import { CardFace, useCardFaceLabel } from '../../ui/CardFace';
import { SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CardSummaries } from './CardSummaries';
import { RequestCardTile } from './RequestCardTile';

const CARD_GAP = 12;
// The part of the next card that shows that the list scrolls.
export const PEEK_WIDTH = 24;
const MAX_CARD_WIDTH = 400;

function CarouselCard({ card, width }: { card: Card; width: number }) {
  const navigation = useNavigation();
  const { company } = useProfile();
  const label = useCardFaceLabel(card);
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
      style={{ width }}
    >
      <View aria-hidden>
        <CardFace card={card} companyName={company.name} />
      </View>
    </Touchable>
  );
}

/** The holder's cards, without the replaced ones, and the summary of the one in view. */
export function CardCarousel({ cards }: { cards: Card[] }) {
  const { t } = useTranslation('home');
  const canRequestCard = useProfile().user.role === 'cardholder';
  const windowWidth = useWindowDimensions().width;
  const [pageIndex, setPageIndex] = useState(0);

  const currentCards = cards.filter((card) => card.replacementCardId === null);
  const peekWidth = currentCards.length > 1 || canRequestCard ? PEEK_WIDTH : 0;
  const cardWidth = Math.min(windowWidth - 2 * SCREEN_MARGIN - peekWidth, MAX_CARD_WIDTH);
  const pageWidth = cardWidth + CARD_GAP;
  const visibleIndex = Math.min(pageIndex, currentCards.length - 1);
  // Without the tile, the last card needs this much room to reach its snap position.
  const endPadding = canRequestCard ? SCREEN_MARGIN : windowWidth - SCREEN_MARGIN - cardWidth;

  return (
    <View>
      <ScrollView
        horizontal
        aria-label={t('cards')}
        showsHorizontalScrollIndicator={false}
        snapToOffsets={currentCards.map((_, index) => index * pageWidth)}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={32}
        onScroll={(event) =>
          setPageIndex(Math.max(0, Math.round(event.nativeEvent.contentOffset.x / pageWidth)))
        }
        style={styles.scrollView}
        contentContainerStyle={[styles.cards, { paddingRight: endPadding }]}
      >
        {currentCards.map((card) => (
          <CarouselCard key={card.id} card={card} width={cardWidth} />
        ))}
        {canRequestCard && <RequestCardTile />}
      </ScrollView>
      <CardSummaries cards={currentCards} visibleIndex={visibleIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  cards: { gap: CARD_GAP, paddingLeft: SCREEN_MARGIN, paddingBottom: 14 },
});
