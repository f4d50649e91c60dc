import { RADII } from '@corporate-card/core/design-tokens';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Group } from './Group';
import { RowFrame } from './RowFrame';
import { SECTION_GAP, useTheme } from './theme';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlock children and presents them to screen readers as one progress indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(
  style: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'alignSelf'>,
) {
  const { colors } = useTheme();
  return <View style={[{ borderRadius: RADII.small, backgroundColor: colors.border }, style]} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <Group>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowFrame key={index} leading={<SkeletonBlock width={40} height={40} borderRadius={RADII.icon} />}>
          <View style={styles.rowTexts}>
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} height={14} />
            <SkeletonBlock width="40%" height={11} />
          </View>
          <SkeletonBlock width={56} height={14} />
        </RowFrame>
      ))}
    </Group>
  );
}

/** For single-line rows without an icon. */
export function SkeletonDetailRows({ rowCount }: { rowCount: number }) {
  return (
    <Group>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowFrame key={index}>
          <View style={styles.rowTexts}>
            <SkeletonBlock width={index % 2 === 0 ? '55%' : '40%'} height={14} />
          </View>
          <SkeletonBlock width={56} height={14} />
        </RowFrame>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SECTION_GAP }, rowTexts: { flex: 1, gap: 8 } });
