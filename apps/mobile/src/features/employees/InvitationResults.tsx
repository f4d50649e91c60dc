import type { InvitationResult } from '@corporate-card/core/schemas/onboarding';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { InviteeRow } from './InviteeRow';

/** Shown when at least one address got no invitation. Those addresses come first. */
export function InvitationResults({ results, onDone }: { results: InvitationResult[]; onDone: () => void }) {
  const { t } = useTranslation(['employees', 'general']);
  const invited = results.filter((result) => result.outcome === 'invited');
  const skipped = results.filter((result) => result.outcome !== 'invited');
  const skippedMessage = t('invite.skipped', { count: skipped.length });
  useAnnouncement(skippedMessage);

  return (
    <FormScreen footer={<Button label={t('general:done')} onPress={onDone} />}>
      <Notice tone="warning" message={skippedMessage} />
      <ResultGroup results={skipped} />
      {invited.length > 0 && (
        <>
          <Notice tone="positive" message={t('invite.sent', { count: invited.length })} />
          <ResultGroup results={invited} />
        </>
      )}
    </FormScreen>
  );
}

function ResultGroup({ results }: { results: InvitationResult[] }) {
  const { t } = useTranslation('employees');
  return (
    <Group>
      {results.map(({ email, outcome }) => (
        <InviteeRow key={email} title={email} subtitle={t(`invite.outcomes.${outcome}`)} />
      ))}
    </Group>
  );
}
