import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';

export function ScanButton({ hasBackground = true }: { hasBackground?: boolean }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ScanLine}
      label={t('scan')}
      hasBackground={hasBackground}
      onPress={() => navigation.navigate('AddReceipt', { transactionId: null })}
    />
  );
}
