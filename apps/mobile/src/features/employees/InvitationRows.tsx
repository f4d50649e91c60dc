import { resendInvitation, revokeInvitation } from '@corporate-card/core/client/invitations';
import type { Employee } from '@corporate-card/core/schemas/employees';
import { useNavigation } from '@react-navigation/native';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../session/SessionContext';
import { Row } from '../../ui/Row';
import { useConfirmation } from '../../ui/use-prompt';
import { useEmployeeAction } from './use-employees';

export function InvitationRows({ employee: { id } }: { employee: Employee }) {
  const { t } = useTranslation('employees');
  const api = useApi();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const resend = useEmployeeAction(() => resendInvitation(api, id), t('invitation.resent'));
  const revoke = useEmployeeAction(() => revokeInvitation(api, id), t('invitation.revoked'));

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: t('invitation.revokeTitle'),
      message: t('invitation.revokeMessage'),
      confirmLabel: t('invitation.confirmRevoke'),
      isDestructive: true,
    });
    if (isConfirmed) revoke.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <Row
        icon={Send}
        title={t('invitation.resend')}
        hasChevron={false}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
      <Row
        icon={MailX}
        title={t('invitation.revoke')}
        isDestructive
        hasChevron={false}
        isLoading={revoke.isPending}
        onPress={() => void confirmRevocation()}
      />
    </>
  );
}
