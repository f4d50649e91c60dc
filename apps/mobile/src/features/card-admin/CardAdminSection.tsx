import { lockCard } from '@corporate-card/core/client/cards';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../session/SessionContext';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { useErrorToast } from '../../ui/use-error-toast';
import { useCardAction, useIssuerUnavailableReason } from '../cards/use-card-action';

function AdminLockRow({ card, disabledReason }: { card: Card; disabledReason: string | null }) {
  const { t } = useTranslation('cardAdmin');
  const api = useApi();
  const showErrorToast = useErrorToast();
  const mutation = useCardAction((isAdminLock: boolean) => lockCard(api, card.id, { isAdminLock }));
  return (
    <SwitchRow
      icon={LockKeyhole}
      title={t('lock.adminOnly')}
      value={mutation.isPending ? mutation.variables : card.isAdminLock}
      isDisabled={mutation.isPending}
      disabledReason={disabledReason}
      onValueChange={(isAdminLock) => mutation.mutate(isAdminLock, { onError: showErrorToast })}
    />
  );
}

/** The part of Card detail that only admins see. */
export function CardAdminSection({ card, hasHistoryRow }: { card: Card; hasHistoryRow: boolean }) {
  const { t } = useTranslation(['cardAdmin', 'general']);
  const navigation = useNavigation();
  const issuerReason = useIssuerUnavailableReason();
  const params = { cardId: card.id };

  return (
    <>
      <SectionHeader title={t('general:tabs.admin')} />
      <Group>
        {card.status === 'locked' && <AdminLockRow card={card} disabledReason={issuerReason} />}
        <Row
          icon={UserRound}
          title={card.holderName}
          onPress={() => navigation.navigate('EmployeeDetail', { employeeId: card.holderId })}
        />
        {hasHistoryRow && (
          <Row
            icon={History}
            title={t('history.title')}
            onPress={() => navigation.navigate('CardHistory', params)}
          />
        )}
        {card.status !== 'terminated' && (
          <Row
            icon={Ban}
            title={t('terminate.action')}
            isDestructive
            disabledReason={issuerReason}
            onPress={() => navigation.navigate('TerminateCard', params)}
          />
        )}
      </Group>
    </>
  );
}
