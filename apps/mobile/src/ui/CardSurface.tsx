import { CARD_ASPECT_RATIO, RADII, type CardFaceName } from '@corporate-card/core/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';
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
  // Hidden once it is covered, since it would show through the antialiased edge of the locked face.
  const unlockedStyle = useAnimatedStyle(() => ({
    opacity: isLocked ? withDelay(FADE_DURATION_MS, withTiming(0, { duration: 0 })) : 1,
  }));
  return (
    <View style={styles.card}>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        <Animated.View style={[StyleSheet.absoluteFill, unlockedStyle]}>
          <CardBackground face={face} />
        </Animated.View>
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
