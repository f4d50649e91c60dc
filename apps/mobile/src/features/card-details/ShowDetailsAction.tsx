import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { RoundAction } from '../../ui/RoundAction';
import { useCardActionBlock } from '../cards/use-card-action';
import type { CardReveal } from './use-card-reveal';

export function ShowDetailsAction({ reveal }: { reveal: CardReveal }) {
  const { t } = useTranslation('cardDetails');
  const disabledReason = useCardActionBlock();

  if (reveal.revealedCard)
    return <RoundAction isActive icon={EyeOff} label={t('hide')} onPress={reveal.hideDetails} />;
  return (
    <RoundAction
      icon={Eye}
      label={t('show')}
      isLoading={reveal.isPending}
      disabledReason={disabledReason}
      onPress={reveal.showDetails}
    />
  );
}
