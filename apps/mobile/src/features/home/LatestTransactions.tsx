import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Group } from '../../ui/Group';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';
import { TransactionRow } from '../transactions/TransactionRow';
import { useLatestTransactions } from '../transactions/use-transactions';

const LATEST_COUNT = 10;

export function LatestTransactions() {
  const { t } = useTranslation(['home', 'transactions']);
  const navigation = useNavigation();
  const { transactions, query } = useLatestTransactions();

  if (!transactions && query.isError) return <ErrorState query={query} />;
  if (transactions?.length === 0) {
    return (
      <EmptyState
        illustration="receipt"
        title={t('transactions:empty.title')}
        message={t('transactions:empty.message')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('latest')}
        action={
          <TextButton
            label={t('seeAll')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Transactions' })}
          />
        }
      />
      {transactions ? (
        <Group>
          {transactions.slice(0, LATEST_COUNT).map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} subtitle="time" />
          ))}
        </Group>
      ) : (
        <Skeleton>
          <SkeletonRows rowCount={4} leading="category" />
        </Skeleton>
      )}
    </>
  );
}
