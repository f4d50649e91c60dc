import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { getDisplayState } from './display-state';

/** Explains the item's state. Suggestions need no explanation. */
export function InboxItemNotice({ item }: { item: InboxItem }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { unreadableReason, duplicateOf } = item;
  const { transactionId } = item.receipt;
  const state = getDisplayState(item);
  if (state === 'suggested') return null;
  const title = t(`states.${state}`);

  if (transactionId) {
    const onPress = () => navigation.navigate('TransactionDetail', { transactionId });
    const action = { label: t('viewTransaction'), onPress };
    return <Notice tone="positive" title={title} message={t('explanations.attached')} action={action} />;
  }
  if (duplicateOf) {
    const { receiptId } = duplicateOf;
    const onPress = () => navigation.navigate('ReceiptViewer', { receiptId, isReadOnly: true });
    const action = { label: t('viewOriginal'), onPress };
    return <Notice tone="warning" title={title} message={t('explanations.duplicate')} action={action} />;
  }
  if (state === 'unreadable') {
    return (
      <Notice
        tone="warning"
        title={title}
        message={t(`unreadableReasons.${unreadableReason ?? 'no_total'}`)}
      />
    );
  }
  return <Notice title={title} message={t(`explanations.${state}`)} />;
}
