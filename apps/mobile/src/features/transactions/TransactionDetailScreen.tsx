import { RADII } from '@corporate-card/core/design-tokens';
import type { TransactionDetail } from '@corporate-card/core/schemas/transactions';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { ErrorState } from '../../ui/ErrorState';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { CommentSection } from '../comments/CommentSection';
import { ExpenseRecordsSection } from '../expense-records/ExpenseRecordsSection';
import { ReceiptsSection } from '../receipts/ReceiptsSection';
import { DeclineExplanation } from './DeclineExplanation';
import { getStatusKey } from './status-key';
import { TransactionFacts } from './TransactionFacts';
import { TransactionHeader } from './TransactionHeader';
import { useTransactionDetail } from './use-transactions';

function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock alignSelf="center" width={60} height={60} borderRadius={RADII.group} />
      <SkeletonBlock alignSelf="center" width={140} height={18} />
      <SkeletonBlock alignSelf="center" width={180} height={40} />
      <SkeletonBlock alignSelf="center" width={200} height={14} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

function DetailSections({ transaction }: { transaction: TransactionDetail }) {
  const { t } = useTranslation('transactions');
  const statusKey = getStatusKey(transaction);
  return (
    <>
      <TransactionHeader transaction={transaction} />
      <ConnectionNotice />
      {statusKey === 'declined' && <DeclineExplanation transaction={transaction} />}
      {statusKey === 'pending' && <Notice icon={Clock} message={t('detail.pendingExplanation')} />}
      {statusKey === 'reversed' && <Notice message={t('detail.releasedExplanation')} />}
      {statusKey !== 'declined' && <ReceiptsSection transaction={transaction} />}
      <ExpenseRecordsSection transaction={transaction} />
      <CommentSection transaction={transaction} />
      <TransactionFacts transaction={transaction} />
    </>
  );
}

export function TransactionDetailScreen({ route }: RootScreenProps<'TransactionDetail'>) {
  const query = useTransactionDetail(route.params.transactionId);
  const placeholder = query.isError ? <ErrorState query={query} /> : <DetailSkeleton />;
  return (
    <FormScreen>
      {query.data ? <DetailSections key={query.data.id} transaction={query.data} /> : placeholder}
    </FormScreen>
  );
}
