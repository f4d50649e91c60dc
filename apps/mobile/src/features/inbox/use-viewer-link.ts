import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useItemTexts } from './use-item-texts';

/** The accessibility label and the press handler of a control that opens the item in the viewer. */
export function useViewerLink(item: InboxItem) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { title, date, total } = useItemTexts(item);
  const { receipt } = item;
  return {
    label: [t('viewReceipt'), title, total, date].filter(Boolean).join(', '),
    openViewer: () =>
      navigation.navigate('ReceiptViewer', { receiptId: receipt.id, receipt, isReadOnly: true }),
  };
}
