import { RADII } from '@corporate-card/core/design-tokens';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useFormatters } from '../i18n/use-formatters';
import { getLimitUsage } from './limit-usage';
import { SkeletonBlock, SkeletonText } from './Skeleton';
import { Text, useFontScale } from './Text';
import { createStylesHook, FILL_DURATION_MS, useIsLargeText, useIsNarrowScreen, useTheme } from './theme';

const TRACK_HEIGHT = 8;
const TRACK_GAP = 6;
const LEVEL_COLORS = { normal: 'primary', near: 'warning', reached: 'danger', exceeded: 'danger' } as const;

function Fill({ ratio, color, opacity }: { ratio: number; color: string; opacity: number }) {
  const styles = useStyles();
  const minWidth = ratio > 0 ? TRACK_HEIGHT : 0;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${ratio * 100}%` as const, { duration: FILL_DURATION_MS }),
  }));
  return <Animated.View style={[styles.fill, { minWidth, backgroundColor: color, opacity }, widthStyle]} />;
}

function useIsRenewalBelowBar(): boolean {
  const isLargeText = useIsLargeText();
  return useIsNarrowScreen() || isLargeText;
}

/** The month's available amount, and a bar of settled spend (solid) and holds (light) against the limit. */
export function LimitBar({ card }: { card: Card }) {
  const { t } = useTranslation('ui');
  const { formatAmount, formatLimit, formatDate } = useFormatters();
  const styles = useStyles();
  const { colors } = useTheme();
  const { level, remainingMinor, settledRatio, spentRatio } = getLimitUsage(card);
  const isRenewalBelowBar = useIsRenewalBelowBar();
  const gap = TRACK_GAP * useFontScale('secondary');
  const color = LEVEL_COLORS[level];

  const remaining = formatAmount(Math.abs(remainingMinor), card.currency);
  const remainingCaption = t(`limit.levels.${level}`);
  const spent = formatAmount(card.spentThisPeriodMinor, card.currency, {
    omitZeroFraction: card.spentThisPeriodMinor === 0,
  });
  const limit = formatLimit(card.effectiveLimitMinor, card.currency);
  const renewal = t('limit.renews', { date: formatDate(card.renewsOn, 'dayMonthShort') });
  const renewalText = (
    <Text variant="secondary" color="secondary">
      {renewal}
    </Text>
  );

  return (
    <View
      accessible
      aria-label={`${remaining} ${remainingCaption}. ${t('limit.spoken', { spent, limit })}. ${renewal}`}
      style={{ gap }}
    >
      <View style={styles.header}>
        <Text variant="subtitle" color={level === 'normal' ? 'text' : color} style={styles.remaining}>
          {remaining}
          <Text
            variant="secondary"
            color={level === 'normal' ? 'secondary' : color}
          >{` ${remainingCaption}`}</Text>
        </Text>
        {!isRenewalBelowBar && renewalText}
      </View>
      <View style={styles.track}>
        <Fill ratio={spentRatio} color={colors[color]} opacity={0.4} />
        <Fill ratio={settledRatio} color={colors[color]} opacity={1} />
      </View>
      <View>
        <Text variant="secondary" color="secondary">
          {t('limit.usage', { spent, limit })}
        </Text>
        {isRenewalBelowBar && renewalText}
      </View>
    </View>
  );
}

export function LimitBarSkeleton() {
  const isRenewalBelowBar = useIsRenewalBelowBar();
  const gap = TRACK_GAP * useFontScale('secondary');
  return (
    <View style={{ gap }}>
      <SkeletonText variant="subtitle" width="50%" />
      <SkeletonBlock height={TRACK_HEIGHT} />
      <View>
        <SkeletonText variant="secondary" width="60%" />
        {isRenewalBelowBar && <SkeletonText variant="secondary" width="40%" />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  remaining: { flexShrink: 1 },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: RADII.pill },
}));
