import type { TransactionDetail } from '@corporate-card/core/schemas/transactions';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { ErrorState } from '../../ui/ErrorState';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { useScrollTitle } from '../../ui/use-scroll-title';
import { CommentSection } from '../comments/CommentSection';
import { ExpenseRecordsSection } from '../expense-records/ExpenseRecordsSection';
import { ReceiptsSection } from '../receipts/ReceiptsSection';
import { DeclineExplanation } from './DeclineExplanation';
import { getStatusKey } from './status-key';
import { TransactionDetailSkeleton } from './TransactionDetailSkeleton';
import { TransactionFacts } from './TransactionFacts';
import { TransactionHeader } from './TransactionHeader';
import { useTransactionDetail } from './use-transactions';

// Below this offset, the merchant's name has scrolled under the navigation header.
const TITLE_SCROLL_OFFSET = 96;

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
  const handleScroll = useScrollTitle(query.data?.merchantName, TITLE_SCROLL_OFFSET);

  const placeholder = query.isError ? <ErrorState query={query} /> : <TransactionDetailSkeleton />;
  return (
    <FormScreen onScroll={handleScroll}>
      {query.data ? <DetailSections key={query.data.id} transaction={query.data} /> : placeholder}
    </FormScreen>
  );
}
