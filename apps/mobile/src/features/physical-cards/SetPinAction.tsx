import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { RoundAction } from '../../ui/RoundAction';
import { useCardActionBlock } from '../cards/use-card-action';

export function SetPinAction({ cardId }: { cardId: string }) {
  const { t } = useTranslation('physicalCards');
  const navigation = useNavigation();
  const disabledReason = useCardActionBlock();
  return (
    <RoundAction
      icon={KeyRound}
      label={t('pin.title')}
      disabledReason={disabledReason}
      onPress={() => navigation.navigate('SetPin', { cardId })}
    />
  );
}
