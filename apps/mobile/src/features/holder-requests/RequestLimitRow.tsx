import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/Row';
import { useLimitRequest } from './use-own-requests';

export function RequestLimitRow({ cardId }: { cardId: string }) {
  const { t } = useTranslation('holderRequests');
  const navigation = useNavigation();
  if (useLimitRequest(cardId)?.status === 'open') return null;
  return (
    <Row
      icon={TrendingUp}
      title={t('limit.title')}
      onPress={() => navigation.navigate('RequestLimit', { cardId })}
    />
  );
}
