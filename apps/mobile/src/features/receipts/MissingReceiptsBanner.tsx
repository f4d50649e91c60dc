import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { useTransactionSummary } from '../transactions/use-transactions';

export function MissingReceiptsBanner() {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const count = useTransactionSummary().data?.missingReceiptCount ?? 0;
  if (count === 0) return null;
  return (
    <Banner
      icon={ReceiptText}
      label={t('missing.banner', { count })}
      onPress={() => navigation.navigate('MissingReceipts')}
    />
  );
}
