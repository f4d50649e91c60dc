import { resendInvitation, revokeInvitation } from '@corporate-card/core/client/invitations';
import type { Employee } from '@corporate-card/core/schemas/employees';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../session/session';
import { Button } from '../../ui/Button';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { FailureDialog } from '../../ui/FailureDialog';
import { ActionsCell } from '../../ui/Table';
import { useShowToast } from '../../ui/toast-context';
import { refetchEmployees } from './queries';

export function InvitationActions({ invitee }: { invitee: Employee }) {
  const { t } = useTranslation('team');
  const showToast = useShowToast();
  const [isRevoking, setIsRevoking] = useState(false);
  const resend = useMutation({
    mutationFn: () => resendInvitation(api, invitee.id),
    onSuccess: () => showToast('invitationResent'),
    onSettled: refetchEmployees,
  });
  const revocation = useMutation({
    mutationFn: () => revokeInvitation(api, invitee.id),
    onSuccess: () => showToast('invitationRevoked'),
    onSettled: refetchEmployees,
  });
  return (
    <ActionsCell>
      <Button variant="secondary" size="small" isLoading={resend.isPending} onClick={() => resend.mutate()}>
        {t('resend.label')}
      </Button>
      <Button variant="plain" size="small" onClick={() => setIsRevoking(true)}>
        {t('revoke.open')}
      </Button>
      {resend.isError && (
        <FailureDialog
          title={t('resend.failed')}
          error={resend.error}
          onRetry={() => resend.mutate()}
          onClose={resend.reset}
        />
      )}
      {isRevoking && (
        <ConfirmationDialog
          title={t('revoke.title')}
          description={t('revoke.description', { email: invitee.email })}
          confirmLabel={t('revoke.confirm')}
          mutation={revocation}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </ActionsCell>
  );
}
