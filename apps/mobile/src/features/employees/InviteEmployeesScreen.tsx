import { createInvitations } from '@corporate-card/core/client/invitations';
import { MAX_INVITEE_COUNT, parseEmailList } from '@corporate-card/core/email-list';
import type { Role } from '@corporate-card/core/schemas/accounts';
import type { InvitationResult } from '@corporate-card/core/schemas/onboarding';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FormTextField } from '../../forms/FormTextField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useSession } from '../../session/SessionContext';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { DetailRow } from '../../ui/DetailRow';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast-store';
import { EMPLOYEES_QUERY_KEY } from './use-employees';
import { useRoleChoice } from './use-role-choice';

const MAX_LISTED_INVALID_ENTRY_COUNT = 3;

function useEmailListSchema() {
  const { t } = useTranslation('employees');

  function getErrorMessage(text: string): string | null {
    const { entries, invalidEntries } = parseEmailList(text);
    if (invalidEntries.length > 0) {
      return t('invite.invalid', {
        entries: invalidEntries.slice(0, MAX_LISTED_INVALID_ENTRY_COUNT).join(', '),
      });
    }
    if (entries.length > MAX_INVITEE_COUNT)
      return t('invite.tooMany', { max: MAX_INVITEE_COUNT, count: entries.length });
    return entries.length === 0 ? t('invite.empty') : null;
  }

  return string()
    .defined()
    .test('email-list', (text, context) => {
      const message = getErrorMessage(text);
      // yup would expand ${...} in a message string, and this one quotes the user's text.
      return message === null || context.createError({ message: () => message });
    });
}

function InvitationResults({ results, onDone }: { results: InvitationResult[]; onDone: () => void }) {
  const { t } = useTranslation(['employees', 'general']);
  const count = results.filter((result) => result.outcome === 'invited').length;
  return (
    <FormScreen footer={<Button label={t('general:done')} onPress={onDone} />}>
      <Text role="heading" variant="subtitle">
        {count > 0 ? t('invite.sent', { count }) : t('invite.noneSent')}
      </Text>
      <Group>
        {results.map(({ email, outcome }) => (
          <Row
            key={email}
            leading={<Avatar name={email} />}
            title={email}
            subtitle={t(`invite.outcomes.${outcome}`)}
          />
        ))}
      </Group>
    </FormScreen>
  );
}

export function InviteEmployeesScreen() {
  const { t } = useTranslation('employees');
  const { api, queryClient } = useSession();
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
    mutationFn: () => createInvitations(api, { invitees, role }),
    onSuccess(newResults) {
      void queryClient.invalidateQueries({ queryKey: EMPLOYEES_QUERY_KEY });
      if (newResults.some((result) => result.outcome !== 'invited')) {
        setResults(newResults);
        return;
      }
      closeSavedForm();
      showToast({ tone: 'success', message: t('invite.sent', { count: newResults.length }) });
    },
  });

  if (results) return <InvitationResults results={results} onDone={closeSavedForm} />;
  return (
    <FormScreen
      footer={
        <SubmitFooter
          label={t('invite.submit', { count: Math.max(1, invitees.length) })}
          mutation={mutation}
          onSubmit={handleSubmit(() => mutation.mutate())}
        />
      }
    >
      <Text color="secondary">{t('invite.explanation')}</Text>
      <FormTextField
        control={control}
        name="addresses"
        label={t('invite.addresses')}
        hint={t('invite.hint')}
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
          {invitees.slice(0, MAX_INVITEE_COUNT).map(({ email, firstName, lastName }) => {
            const name = `${firstName} ${lastName}`.trim();
            return (
              <Row
                key={email}
                leading={<Avatar name={name || email} />}
                title={name || email}
                subtitle={name && email}
              />
            );
          })}
        </Group>
      )}
    </FormScreen>
  );
}
