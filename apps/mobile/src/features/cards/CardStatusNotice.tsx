import type { Card } from '@corporate-card/core/schemas/cards';
import { useIsMutating } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useCardFaceLabel } from '../../ui/CardFace';
import { Notice } from '../../ui/Notice';
import { useChangeAnnouncement } from '../../ui/use-announcement';
import { useIsHolderDisabled } from '../card-admin/use-is-holder-disabled';
import { useIssuerUnavailableReason } from './use-card-action';

/** Explains the most important state that restricts the card or its actions. */
export function CardStatusNotice({ card }: { card: Card }) {
  const { t } = useTranslation(['cards', 'cardAdmin', 'errors']);
  const issuerReason = useIssuerUnavailableReason();
  const isHolderDisabled = useIsHolderDisabled(card);
  // Each lock is unconfirmed for a moment while its request is in flight.
  const isRequestInFlight = useIsMutating() > 0;
  useChangeAnnouncement(useCardFaceLabel(card));

  if (!card.isStatusConfirmed && !isRequestInFlight) {
    return <Notice tone="warning" title={t('unconfirmed.title')} message={t('unconfirmed.message')} />;
  }
  if (card.status === 'terminated') {
    return (
      <Notice
        icon={Ban}
        title={t(`terminated.${card.terminatedReason ?? 'admin'}`)}
        message={t('terminated.message')}
      />
    );
  }
  if (isHolderDisabled) {
    const message = t('cardAdmin:holderDisabled', { name: card.holderName });
    return <Notice icon={UserRoundX} tone="warning" message={message} />;
  }
  if (issuerReason)
    return <Notice tone="warning" title={issuerReason} message={t('issuerUnavailable.message')} />;
  if (card.status === 'locked' && card.isAdminLock) {
    return <Notice icon={Lock} title={t('lock.byAdmin')} message={t('errors:admin_lock')} />;
  }
  if (card.status === 'locked') return <Notice icon={Lock} message={t('lock.explanation')} />;
  return null;
}
