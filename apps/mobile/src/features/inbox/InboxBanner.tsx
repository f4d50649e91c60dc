import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { useTransactionSummary } from '../transactions/use-transactions';
import { useQueuedReceipts } from '../upload-queue/use-upload-queue';

export function InboxBanner() {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const storedCount = useTransactionSummary().data?.inboxItemCount ?? 0;
  const count = storedCount + useQueuedReceipts(null).length;
  if (count === 0) return null;
  return (
    <Banner
      icon={Inbox}
      tone="neutral"
      label={t('banner', { count })}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
