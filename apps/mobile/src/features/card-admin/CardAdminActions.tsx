import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { RoundAction, RoundActionRow } from '../../ui/RoundAction';
import { LockAction } from '../cards/LockAction';

/** The round actions of Card detail for an admin who is not the card's holder. */
export function CardAdminActions({ card }: { card: Card }) {
  const { t } = useTranslation('cardAdmin');
  const navigation = useNavigation();
  const params = { cardId: card.id };
  return (
    <RoundActionRow>
      <RoundAction
        icon={Gauge}
        label={t('limit.title')}
        onPress={() => navigation.navigate('EditLimit', params)}
      />
      <LockAction card={card} />
      <RoundAction
        icon={History}
        label={t('history.title')}
        onPress={() => navigation.navigate('CardHistory', params)}
      />
    </RoundActionRow>
  );
}
