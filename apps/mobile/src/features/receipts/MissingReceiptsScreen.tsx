import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmptyState } from '../../ui/EmptyState';
import { TransactionFeed } from '../transactions/TransactionFeed';
import { useCaptureReceipt } from './use-capture-receipt';

export function MissingReceiptsScreen({ navigation }: RootScreenProps<'MissingReceipts'>) {
  const { t } = useTranslation(['receipts', 'general']);
  const captureReceipt = useCaptureReceipt();

  return (
    <TransactionFeed
      filter={{ scope: 'own', missingReceipt: true }}
      notice={<ConnectionNotice />}
      empty={
        <EmptyState
          illustration="done"
          title={t('missing.emptyTitle')}
          message={t('missing.emptyMessage')}
          action={{ label: t('general:done'), onPress: () => navigation.goBack() }}
        />
      }
      onAddReceipt={(transaction) => void captureReceipt(transaction.id)}
    />
  );
}
