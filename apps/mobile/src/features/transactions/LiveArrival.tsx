import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useIsAppVisible } from '../../app/use-is-app-visible';
import { hasJustArrived } from './live-arrivals';

const SLIDE_DURATION_MS = 320;
const SLIDE_DISTANCE = 32;

interface LiveArrivalProps {
  transaction: Transaction;
  announcement: string;
  children: ReactNode;
}

/** Slides in and announces a row that a live event added. An entering animation would miss recycled rows. */
export function LiveArrival({ transaction, announcement, children }: LiveArrivalProps) {
  const navigation = useNavigation();
  const isAppVisible = useIsAppVisible();
  const progress = useSharedValue(1);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  const presentArrival = useEffectEvent(() => {
    if (!hasJustArrived(transaction) || !navigation.isFocused() || !isAppVisible) return;
    progress.set(
      withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: SLIDE_DURATION_MS })),
    );
    AccessibilityInfo.announceForAccessibility(announcement);
  });
  useLayoutEffect(() => presentArrival(), [transaction.id]);

  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}
