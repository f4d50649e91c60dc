import type { AdminOverview } from '@corporate-card/core/schemas/admin-overview';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Amount } from '../../ui/Amount';
import { Panel } from '../../ui/Group';
import { SkeletonText } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/theme';
import { getComparableSpend } from './spend-curves';
import { PreviousMonthSwatch, SpendChart, SpendChartSkeleton } from './SpendChart';

export function SpendPanel({ overview }: { overview: AdminOverview }) {
  const { t } = useTranslation('admin');
  const { formatAmount, formatDate } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { currency, currentMonth, previousMonth, availableCreditMinor } = overview;
  const hasSpend = currentMonth.spentMinor !== 0 || previousMonth.spentMinor !== 0;
  const isCreditExceeded = availableCreditMinor < 0;

  const title = t('companySpend', { month: formatDate(currentMonth.month, 'month') });
  const previousMonthName = formatDate(previousMonth.month, 'month');
  const comparison = t('comparison', {
    month: previousMonthName,
    amount: formatAmount(getComparableSpend(overview), currency),
  });
  const credit = t(isCreditExceeded ? 'creditExceeded' : 'creditAvailable', {
    amount: formatAmount(Math.abs(availableCreditMinor), currency),
  });

  return (
    <View
      accessible
      aria-label={`${title}: ${formatAmount(currentMonth.spentMinor, currency)}. ${comparison}. ${credit}`}
    >
      <Panel style={styles.panel}>
        <Text variant="secondary" color="secondary">
          {title}
        </Text>
        <Amount variant="amount" amountMinor={currentMonth.spentMinor} currency={currency} />
        {hasSpend && <SpendChart overview={overview} />}
        <View style={styles.footer}>
          <Text variant="secondary" color={isCreditExceeded ? 'danger' : 'secondary'} style={styles.credit}>
            {credit}
          </Text>
          {hasSpend && (
            <View style={styles.legend}>
              <PreviousMonthSwatch />
              <Text variant="secondary" color="secondary">
                {isNarrowScreen ? formatDate(previousMonth.month, 'monthShort') : previousMonthName}
              </Text>
            </View>
          )}
        </View>
      </Panel>
    </View>
  );
}

export function SpendPanelSkeleton() {
  return (
    <Panel style={styles.panel}>
      <SkeletonText variant="secondary" width="50%" />
      <SkeletonText variant="amount" width="60%" />
      <SpendChartSkeleton />
      <View style={styles.footer}>
        <SkeletonText variant="secondary" width="55%" />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 4,
  },
  credit: { flexShrink: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
});
