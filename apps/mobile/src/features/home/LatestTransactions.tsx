import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';
import { useIsHeightLimited } from '../../ui/theme';
import { TransactionRow } from '../transactions/TransactionRow';
import { TransactionRowsSkeleton } from '../transactions/TransactionRowsSkeleton';
import { useLatestTransactions } from '../transactions/use-transactions';

const LATEST_COUNT = 10;

/** Below the card, a limited height leaves room for a row but not for an illustration. */
function NoTransactions() {
  const { t } = useTranslation('transactions');
  const isHeightLimited = useIsHeightLimited();
  const title = t('empty.title');
  const message = t('empty.message');
  if (!isHeightLimited) return <EmptyState illustration="receipt" title={title} message={message} />;
  return (
    <Group>
      <Row title={title} subtitle={message} />
    </Group>
  );
}

export function LatestTransactions() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { transactions, query } = useLatestTransactions();

  if (!transactions && query.isError) return <ErrorState query={query} />;
  if (transactions?.length === 0) return <NoTransactions />;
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
          <TransactionRowsSkeleton rowCount={4} />
        </Skeleton>
      )}
    </>
  );
}
