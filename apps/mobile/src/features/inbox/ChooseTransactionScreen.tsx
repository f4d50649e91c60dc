import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { showToast } from '../../ui/toast-store';
import { FilteredTransactionFeed } from '../transactions/FilteredTransactionFeed';
import { InboxItemSummary } from './InboxItemSummary';
import { useAttachment } from './use-attachment';
import { useInboxItem } from './use-inbox';

export function ChooseTransactionScreen({ navigation, route }: RootScreenProps<'ChooseTransaction'>) {
  const { t } = useTranslation('inbox');
  const { receiptId } = route.params;
  const item = useInboxItem(receiptId).data;
  const attachment = useAttachment(receiptId);

  function attachTo(transaction: Transaction) {
    if (attachment.isPending) return;
    // After a search, the keyboard would cover the toast.
    Keyboard.dismiss();
    if (transaction.status === 'declined') {
      showToast({ tone: 'error', message: t('declined') });
      return;
    }
    showToast({ message: t('attaching') });
    attachment.mutate(transaction, { onSuccess: () => navigation.popTo('Inbox') });
  }

  return (
    <FilteredTransactionFeed
      scope="own"
      summary={item && <InboxItemSummary item={item} />}
      notice={<ConnectionNotice />}
      onSelect={attachTo}
    />
  );
}
