import { CARD_ASPECT_RATIO, RADII } from '@corporate-card/core/design-tokens';
import { View } from 'react-native';
import { CardBackground } from './CardBackground';
import { createStylesHook } from './theme';

const FRAME_HEIGHT = 176;

export function CardsIllustration({ scale = 1 }: { scale?: number }) {
  const styles = useStyles();
  // A transform does not change the layout, so the margin removes the unused height.
  const marginVertical = (FRAME_HEIGHT * (scale - 1)) / 2;
  return (
    <View aria-hidden style={[styles.frame, { marginVertical, transform: [{ scale }] }]}>
      <View style={[styles.card, styles.backCard]}>
        <CardBackground face="physical" />
      </View>
      <View style={[styles.card, styles.frontCard]}>
        <CardBackground face="virtual" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { width: 240, height: FRAME_HEIGHT },
  card: {
    position: 'absolute',
    width: 184,
    aspectRatio: CARD_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADII.field,
    boxShadow: `0 6px 12px -4px ${colors.shadow}`,
  },
  backCard: { top: 16, left: 8, transform: [{ rotate: '-11deg' }] },
  frontCard: { top: 46, left: 48, transform: [{ rotate: '6deg' }] },
}));
