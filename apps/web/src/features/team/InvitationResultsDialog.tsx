import type { InvitationResult } from '@corporate-card/core/schemas/onboarding';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Dialog, DialogActions } from '../../ui/Dialog';
import { EmailAddress } from '../../ui/EmailAddress';
import styles from './InvitationResultsDialog.module.css';

const OUTCOME_TONES = {
  invited: 'positive',
  already_invited: 'neutral',
  already_member: 'neutral',
  email_taken: 'warning',
} as const;

export function InvitationResultsDialog({
  results,
  onClose,
}: {
  results: InvitationResult[];
  onClose: () => void;
}) {
  const { t } = useTranslation(['team', 'general']);
  const count = results.filter(({ outcome }) => outcome === 'invited').length;
  return (
    <Dialog
      title={count > 0 ? t('results.title', { count }) : t('results.none')}
      description={count > 0 ? t('results.description') : undefined}
      onClose={onClose}
    >
      <ul className={styles.results}>
        {results.map(({ email, outcome }) => (
          <li key={email}>
            <EmailAddress address={email} />
            <Badge tone={OUTCOME_TONES[outcome]}>{t(`outcomes.${outcome}`)}</Badge>
          </li>
        ))}
      </ul>
      <DialogActions>
        <Button onClick={onClose}>{t('general:done')}</Button>
      </DialogActions>
    </Dialog>
  );
}
