import { createInvitations } from '@corporate-card/core/client/invitations';
import { MAX_INVITEE_COUNT, parseEmailList, type EmailListEntry } from '@corporate-card/core/email-list';
import type { Role } from '@corporate-card/core/schemas/accounts';
import type { InvitationResult } from '@corporate-card/core/schemas/onboarding';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormTextField } from '../../forms/FormTextField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useSession } from '../../session/SessionContext';
import { DetailRow } from '../../ui/DetailRow';
import { Footnote } from '../../ui/Footnote';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { showToast } from '../../ui/toast-store';
import { InvitationResults } from './InvitationResults';
import { InviteeRow } from './InviteeRow';
import { useEmailListSchema } from './use-email-list-schema';
import { EMPLOYEES_QUERY_KEY } from './use-employees';
import { useRoleChoice } from './use-role-choice';

export function InviteEmployeesScreen() {
  const { t } = useTranslation('employees');
  const { api, queryClient, services } = useSession();
  const chooseRole = useRoleChoice();
  const [role, setRole] = useState<Role>('cardholder');
  const [results, setResults] = useState<InvitationResult[] | null>(null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { addresses: '' },
    resolver: yupResolver(object({ addresses: useEmailListSchema() })),
  });
  const invitees = parseEmailList(useWatch({ control, name: 'addresses' })).entries;
  const closeSavedForm = useDiscardConfirmation(formState.isDirty && !results);

  const mutation = useMutation({
    mutationFn: (entries: EmailListEntry[]) => createInvitations(api, { invitees: entries, role }),
    onSuccess(newResults) {
      void queryClient.invalidateQueries({ queryKey: EMPLOYEES_QUERY_KEY });
      if (newResults.some((result) => result.outcome !== 'invited')) {
        setResults(newResults);
        return;
      }
      closeSavedForm();
      showToast({ tone: 'success', message: t('invite.sent', { count: newResults.length }) });
    },
    onError: () => services.haptics.play('error'),
  });

  if (results && mutation.variables)
    return <InvitationResults invitees={mutation.variables} results={results} onDone={closeSavedForm} />;
  return (
    <FormScreen
      footer={
        <SubmitFooter
          label={t('invite.submit', { count: Math.max(1, invitees.length) })}
          mutation={mutation}
          onSubmit={handleSubmit(() => mutation.mutate(invitees))}
        />
      }
    >
      <FormTextField
        control={control}
        name="addresses"
        label={t('invite.addresses')}
        hint={t('invite.hint')}
        placeholder={t('invite.example')}
        multiline
        autoFocus
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Group>
        <DetailRow
          label={t('role.title')}
          value={t(`role.${role}.label`)}
          onPress={() => void chooseRole(role).then((newRole) => setRole(newRole ?? role))}
        />
      </Group>
      {invitees.length > 0 && (
        <Group>
          {invitees.slice(0, MAX_INVITEE_COUNT).map((invitee) => (
            <InviteeRow key={invitee.email} invitee={invitee} />
          ))}
        </Group>
      )}
      <Footnote>{t('invite.explanation')}</Footnote>
    </FormScreen>
  );
}
