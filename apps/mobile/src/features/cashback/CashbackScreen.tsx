import type { Cashback } from '@corporate-card/core/schemas/cashback';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { DetailRow } from '../../ui/DetailRow';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Group } from '../../ui/Group';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton, SkeletonDetailRows, SkeletonRows } from '../../ui/Skeleton';
import { TabScreen } from '../../ui/TabScreen';
import { CashbackMonthRow } from './CashbackMonthRow';
import { CashbackSummary, SkeletonCashbackSummary } from './CashbackSummary';
import { useCashback } from './use-cashback';

function CashbackSections({ cashback }: { cashback: Cashback }) {
  const { t } = useTranslation('cashback');
  const { formatAmount } = useFormatters();
  const { months, currency, scope } = cashback;

  if (months.every((entry) => entry.amountMinor === 0)) {
    return (
      <>
        <CashbackSummary cashback={cashback} hasChart={false} />
        <EmptyState illustration="cashback" title={t('empty.title')} message={t('empty.message')} />
      </>
    );
  }
  return (
    <>
      <CashbackSummary cashback={cashback} hasChart />
      <Group>
        <DetailRow
          label={t(`lifetime.${scope}`)}
          value={formatAmount(cashback.lifetimeTotalMinor, currency)}
        />
      </Group>
      <SectionHeader title={t('byMonth')} />
      <Group>
        {months.map((entry) => (
          <CashbackMonthRow
            key={entry.month}
            entry={entry}
            currentMonth={cashback.currentMonth}
            currency={currency}
          />
        ))}
      </Group>
    </>
  );
}

function CashbackSkeleton() {
  const { t } = useTranslation('cashback');
  return (
    <Skeleton>
      <SkeletonCashbackSummary />
      <SkeletonDetailRows rowCount={1} />
      <SectionHeader title={t('byMonth')} />
      <SkeletonRows rowCount={3} leading="none" />
    </Skeleton>
  );
}

export function CashbackScreen() {
  const { t } = useTranslation(['general', 'perks']);
  const navigation = useNavigation();
  const query = useCashback();
  const placeholder = query.isError ? <ErrorState query={query} /> : <CashbackSkeleton />;

  return (
    <TabScreen
      title={t('tabs.cashback')}
      actions={
        <Button
          label={t('perks:title')}
          icon={Gift}
          size="small"
          onPress={() => navigation.navigate('Perks')}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {query.data && <ConnectionNotice />}
        {query.data ? <CashbackSections cashback={query.data} /> : placeholder}
      </ScrollContent>
    </TabScreen>
  );
}
