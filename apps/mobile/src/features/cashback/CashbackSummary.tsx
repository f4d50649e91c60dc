import { CARD_FACES, RADII } from '@corporate-card/core/design-tokens';
import { LANGUAGE_TAGS } from '@corporate-card/core/locales';
import { getCashbackCreditDate } from '@corporate-card/core/periods';
import type { Cashback } from '@corporate-card/core/schemas/cashback';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useLocale } from '../../i18n/use-locale';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { CardBackground } from '../../ui/CardBackground';
import { Panel } from '../../ui/Group';
import { SkeletonBlock, SkeletonText } from '../../ui/Skeleton';
import { Text, useFontScale } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { CashbackChart } from './CashbackChart';

const FACE = CARD_FACES.physical;
const BASIS_POINTS_PER_PERCENT = 100;

export function CashbackSummary({ cashback, hasChart }: { cashback: Cashback; hasChart: boolean }) {
  const { t } = useTranslation('cashback');
  const locale = useLocale();
  const { formatDate, formatAmount } = useFormatters();
  const { currentMonth, monthTotalMinor, currency } = cashback;
  const percent = (cashback.cashbackBasisPoints / BASIS_POINTS_PER_PERCENT).toLocaleString(
    LANGUAGE_TAGS[locale],
  );
  const rate = t('rate', { percent });
  const period = t('monthSoFar', { month: formatDate(currentMonth, 'month') });
  const credit = t(`creditNotice.${cashback.scope}`, {
    date: formatDate(getCashbackCreditDate(currentMonth), 'dayMonth'),
  });

  return (
    <View
      accessible
      aria-label={`${period}: ${formatAmount(monthTotalMinor, currency)}. ${rate}. ${credit}`}
      style={styles.summary}
    >
      <CardBackground face="physical" hasPattern={false} />
      <View style={styles.content}>
        <View>
          <View style={styles.header}>
            <Text variant="secondary" style={{ color: FACE.secondary }}>
              {period}
            </Text>
            <Badge tone="accent" label={rate} />
          </View>
          <Amount
            variant="amount"
            amountMinor={monthTotalMinor}
            currency={currency}
            style={{ color: FACE.text }}
          />
          <Text variant="secondary" style={{ color: FACE.secondary }}>
            {credit}
          </Text>
        </View>
        {hasChart && <CashbackChart cashback={cashback} />}
      </View>
    </View>
  );
}

/** A CashbackSummary with a chart, inside a Skeleton. */
export function SkeletonCashbackSummary() {
  const fontScale = useFontScale('secondary');
  const isLargeText = useIsLargeText();
  return (
    <Panel style={styles.content}>
      <View>
        <View style={styles.header}>
          <SkeletonText variant="secondary" width={96 * fontScale} />
          <SkeletonBlock width={76 * fontScale} height={18 * fontScale + 8} borderRadius={RADII.group} />
        </View>
        <SkeletonText variant="amount" width="45%" />
        <SkeletonText variant="secondary" width="55%" />
        {isLargeText && <SkeletonText variant="secondary" width="40%" />}
      </View>
      <SkeletonBlock height={124} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { overflow: 'hidden', borderRadius: RADII.group },
  content: { gap: 20, padding: 20 },
  header: {
    flexDirection: 'row',
    // With large text the badge moves up, so that the label stays beside its amount.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
});
