import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { lockCard, unlockCard } from '@corporate-card/core/client/cards';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../session/SessionContext';
import { useProfile } from '../../session/use-profile';
import { RoundAction } from '../../ui/RoundAction';
import { showToast } from '../../ui/toast-store';
import { useErrorToast } from '../../ui/use-error-toast';
import { useCardAction, useIssuerUnavailableReason } from './use-card-action';

/** Stays enabled offline, so that a tap shows "Needs connection". */
export function LockAction({ card }: { card: Card }) {
  const { t } = useTranslation(['cards', 'errors']);
  const api = useApi();
  const navigation = useNavigation();
  const { user } = useProfile();
  const showErrorToast = useErrorToast();
  const issuerReason = useIssuerUnavailableReason();

  async function setLocked(shouldLock: boolean) {
    const updatedCard = await (shouldLock ? lockCard(api, card.id) : unlockCard(api, card.id));
    showToast({ tone: 'success', message: t(shouldLock ? 'lock.locked' : 'lock.unlocked') });
    return updatedCard;
  }

  function reportError(error: Error, shouldLock: boolean) {
    // The server stores such a lock and retries it, so the user must not be asked to try again.
    const isUnconfirmedLock = shouldLock && hasErrorCode(error, 'issuer_unavailable');
    if (isUnconfirmedLock) showToast({ tone: 'error', message: t('lock.unconfirmed') });
    else showErrorToast(error);
  }

  const mutation = useCardAction(setLocked, reportError);

  // A live event can change the status before the response arrives.
  const isLocked = mutation.isPending ? !mutation.variables : card.status === 'locked';
  const needsAdmin = isLocked && card.isAdminLock && user.role !== 'admin';

  function toggleLock() {
    // An admin who locks another holder's card first chooses who may unlock it.
    if (!isLocked && card.holderId !== user.id) {
      navigation.navigate('AdminLock', { cardId: card.id });
      return;
    }
    mutation.mutate(!isLocked);
  }

  return (
    <RoundAction
      icon={isLocked ? LockOpen : Lock}
      label={t(isLocked ? 'lock.unlock' : 'lock.lock')}
      isActive={isLocked}
      isLoading={mutation.isPending}
      disabledReason={needsAdmin ? t('errors:admin_lock') : issuerReason}
      onPress={toggleLock}
    />
  );
}
