import { CARD_ASPECT_RATIO, RADII, type CardFaceName } from '@corporate-card/core/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CardBackground } from './CardBackground';
import { createStylesHook, FADE_DURATION_MS } from './theme';

interface CardSurfaceProps {
  face: CardFaceName;
  /** Fades the locked face in over `face`. */
  isLocked?: boolean;
  children: ReactNode;
}

/** A card-shaped surface as wide as its parent. Its children are spread from top to bottom. */
export function CardSurface({ face, isLocked = false, children }: CardSurfaceProps) {
  const styles = useStyles();
  const lockedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isLocked ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <View style={styles.card}>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        <CardBackground face={face} />
        <Animated.View style={[StyleSheet.absoluteFill, lockedStyle]}>
          <CardBackground face="locked" />
        </Animated.View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '100%',
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: RADII.group,
    boxShadow: `0 8px 14px -6px ${colors.shadow}`,
  },
  background: { overflow: 'hidden', borderRadius: RADII.group },
  content: { flex: 1, justifyContent: 'space-between', paddingHorizontal: 20, paddingVertical: 18 },
}));
