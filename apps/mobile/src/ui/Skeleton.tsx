import { RADII, TYPE_SCALE } from '@corporate-card/core/design-tokens';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Group } from './Group';
import { RowFrame } from './RowFrame';
import { useFontScale, type TextVariant } from './Text';
import { SECTION_GAP, useCategoryIconSize, useIsLargeText, useTheme } from './theme';

const PULSE_DURATION_MS = 800;
const BAR_HEIGHT_EM = 0.85;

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

interface SkeletonTextProps {
  width: DimensionValue;
  variant?: TextVariant;
}

/** Takes the height of one line of Text at the system's font size. */
export function SkeletonText({ width, variant = 'body' }: SkeletonTextProps) {
  const fontScale = useFontScale(variant);
  const { fontSize, lineHeight } = TYPE_SCALE[variant];
  return (
    <View style={[styles.textLine, { width, height: lineHeight * fontScale }]}>
      <SkeletonBlock height={fontSize * fontScale * BAR_HEIGHT_EM} />
    </View>
  );
}

type LeadingShape = 'icon' | 'category' | 'avatar' | 'card' | 'thumbnail';

function LeadingBlock({ shape }: { shape: LeadingShape }) {
  const categoryIconSize = useCategoryIconSize();
  const shapeStyles = {
    icon: { width: 40, height: 40, borderRadius: RADII.icon },
    category: { width: categoryIconSize, height: categoryIconSize, borderRadius: RADII.icon },
    avatar: { width: 40, height: 40, borderRadius: RADII.pill },
    card: { width: 44, height: 28, borderRadius: 6 },
    thumbnail: { width: 54, height: 72 },
  };
  return <SkeletonBlock {...shapeStyles[shape]} />;
}

export interface SkeletonRowsProps {
  rowCount: number;
  /** The shape of the rows' leading element. */
  leading?: LeadingShape | 'none';
  /** Whether the rows end in an amount. */
  hasTrailing?: boolean;
  /** Whether the rows have a line between the title and the subtitle. */
  hasDetail?: boolean;
  hasSubtitle?: boolean;
}

export function SkeletonRows({
  rowCount,
  leading = 'icon',
  hasTrailing = true,
  hasDetail = false,
  hasSubtitle = true,
}: SkeletonRowsProps) {
  const isLargeText = useIsLargeText();
  const leadingBlock = leading !== 'none' && !isLargeText && <LeadingBlock shape={leading} />;
  return (
    <Group>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowFrame key={index} leading={leadingBlock}>
          <View style={styles.rowTexts}>
            <SkeletonText width={index % 2 === 0 ? '70%' : '55%'} />
            {hasTrailing && isLargeText && <SkeletonText width="35%" />}
            {hasDetail && <SkeletonText variant="secondary" width="85%" />}
            {hasSubtitle && <SkeletonText variant="secondary" width="40%" />}
          </View>
          {hasTrailing && !isLargeText && (
            <View style={styles.rowTrailing}>
              <SkeletonText width={56} />
              <SkeletonText variant="secondary" width={40} />
            </View>
          )}
        </RowFrame>
      ))}
    </Group>
  );
}

/** For a SectionHeader. */
export function SkeletonSectionHeader() {
  return (
    <View style={styles.sectionHeader}>
      <SkeletonText variant="heading" width="30%" />
    </View>
  );
}

/** For single-line rows without an icon. */
export function SkeletonDetailRows({ rowCount }: { rowCount: number }) {
  const isLargeText = useIsLargeText();
  return (
    <Group>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowFrame key={index}>
          <View style={styles.rowTexts}>
            <SkeletonText width={index % 2 === 0 ? '55%' : '40%'} />
            {isLargeText && <SkeletonText width="35%" />}
          </View>
          {!isLargeText && <SkeletonText width={56} />}
        </RowFrame>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SECTION_GAP },
  textLine: { justifyContent: 'center' },
  sectionHeader: { paddingTop: 10 },
  rowTexts: { flex: 1 },
  rowTrailing: { alignItems: 'flex-end' },
});
