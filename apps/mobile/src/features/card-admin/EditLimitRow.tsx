import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Row } from '../../ui/Row';

export function EditLimitRow({ card }: { card: Card }) {
  const { t } = useTranslation('cardAdmin');
  const navigation = useNavigation();
  const { formatLimit } = useFormatters();
  return (
    <Row
      icon={Gauge}
      title={t('limit.title')}
      value={formatLimit(card.effectiveLimitMinor, card.currency)}
      onPress={() => navigation.navigate('EditLimit', { cardId: card.id })}
    />
  );
}
