import type { EmailListEntry } from '@corporate-card/core/email-list';
import type { InvitationResult } from '@corporate-card/core/schemas/onboarding';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { InviteeRow } from './InviteeRow';

interface InvitationResultsProps {
  invitees: EmailListEntry[];
  results: InvitationResult[];
  onDone: () => void;
}

/** Shown when at least one address got no invitation. Those addresses come first. */
export function InvitationResults({ invitees, results, onDone }: InvitationResultsProps) {
  const { t } = useTranslation(['employees', 'general']);
  const skipReasons = new Map<string, string>();
  for (const { email, outcome } of results) {
    if (outcome !== 'invited') skipReasons.set(email, t(`invite.skipReasons.${outcome}`));
  }
  const skipped = invitees.filter(({ email }) => skipReasons.has(email));
  const invited = invitees.filter(({ email }) => !skipReasons.has(email));
  const skippedMessage = t('invite.skipped', { count: skipped.length });
  useAnnouncement(skippedMessage);

  const renderRow = (invitee: EmailListEntry) => (
    <InviteeRow key={invitee.email} invitee={invitee} skipReason={skipReasons.get(invitee.email)} />
  );

  return (
    <FormScreen footer={<Button label={t('general:done')} onPress={onDone} />}>
      <Notice tone="warning" message={skippedMessage} />
      <Group>{skipped.map(renderRow)}</Group>
      {invited.length > 0 && (
        <>
          <Notice tone="positive" message={t('invite.sent', { count: invited.length })} />
          <Group>{invited.map(renderRow)}</Group>
        </>
      )}
    </FormScreen>
  );
}
