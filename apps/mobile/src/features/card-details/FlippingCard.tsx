import type { Card } from '@corporate-card/core/schemas/cards';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { CardFace } from '../../ui/CardFace';
import { CardSurface } from '../../ui/CardSurface';
import { RevealedDetails } from './RevealedDetails';
import type { CardReveal } from './use-card-reveal';

const FLIP_DURATION_MS = 420;
const PERSPECTIVE = 1200;

interface FlippingCardProps {
  card: Card;
  companyName: string;
  reveal: CardReveal;
}

/** The card's face, which turns over while its details are revealed. */
export function FlippingCard({ card, companyName, reveal }: FlippingCardProps) {
  const { revealedCard, hideDetails } = reveal;
  const isRevealed = revealedCard !== null;
  const angle = useDerivedValue(() => withTiming(isRevealed ? 180 : 0, { duration: FLIP_DURATION_MS }));
  const frontStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - 180}deg` }],
  }));

  return (
    <View>
      <Animated.View aria-hidden={isRevealed} style={[styles.side, frontStyle]}>
        <CardFace card={card} companyName={companyName} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.side, backStyle]}>
        <CardSurface face="virtual">
          {revealedCard && (
            <RevealedDetails {...revealedCard} companyName={companyName} onTimeout={hideDetails} />
          )}
        </CardSurface>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ side: { backfaceVisibility: 'hidden' } });
