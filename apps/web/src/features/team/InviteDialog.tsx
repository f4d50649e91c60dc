import { createInvitations } from '@corporate-card/core/client/invitations';
import { MAX_INVITEE_COUNT, parseEmailList } from '@corporate-card/core/email-list';
import { roleSchema, type Role } from '@corporate-card/core/schemas/accounts';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../session/session';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Dialog, DialogActions } from '../../ui/Dialog';
import { EmailAddress } from '../../ui/EmailAddress';
import { Field } from '../../ui/form/Field';
import { Form } from '../../ui/form/Form';
import { RadioCards } from '../../ui/form/RadioCards';
import { ErrorNotice } from '../../ui/Notice';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { InvitationResultsDialog } from './InvitationResultsDialog';
import styles from './InviteDialog.module.css';
import { refetchEmployees } from './queries';

const MAX_REPORTED_ENTRY_COUNT = 5;

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['team', 'general']);
  const { control, register, handleSubmit, formState } = useForm<{ text: string; role: Role }>({
    defaultValues: { text: '', role: 'cardholder' },
  });
  const text = useWatch({ control, name: 'text' });
  const { entries } = parseEmailList(text);
  const { requestClose, discardDialog } = useDiscardGuard(text.trim() !== '', onClose);
  const invitation = useMutation({
    mutationFn: (role: Role) => createInvitations(api, { invitees: entries, role }),
    onSuccess: refetchEmployees,
  });

  function getErrorText(value: string): string | undefined {
    const list = parseEmailList(value);
    if (list.invalidEntries.length > 0) {
      return t('invite.invalidEntries', {
        entries: list.invalidEntries.slice(0, MAX_REPORTED_ENTRY_COUNT).join(', '),
      });
    }
    if (list.entries.length > MAX_INVITEE_COUNT) return t('invite.tooMany', { count: MAX_INVITEE_COUNT });
    return list.entries.length === 0 ? t('invite.noEntries') : undefined;
  }

  if (invitation.isSuccess) return <InvitationResultsDialog results={invitation.data} onClose={onClose} />;
  return (
    <Dialog title={t('invite.open')} description={t('invite.description')} onClose={requestClose}>
      <Form onSubmit={handleSubmit(({ role }) => invitation.mutate(role))}>
        <Field
          label={t('invite.label')}
          hint={t('invite.hint')}
          errorText={formState.errors.text && getErrorText(text)}
        >
          {(attributes) => (
            <textarea
              {...attributes}
              {...register('text', { validate: getErrorText })}
              rows={4}
              placeholder={t('invite.placeholder')}
              spellCheck={false}
              autoCapitalize="none"
            />
          )}
        </Field>
        {entries.length > 0 && (
          <ul className={styles.entries} aria-label={t('invite.recognized')}>
            {entries.slice(0, MAX_INVITEE_COUNT).map(({ email }) => (
              <li key={email}>
                <Badge>
                  <EmailAddress address={email} />
                </Badge>
              </li>
            ))}
          </ul>
        )}
        <RadioCards
          control={control}
          name="role"
          label={t('columns.role')}
          options={roleSchema.options.map((role) => ({
            value: role,
            label: t(`roles.${role}.label`),
            description: t(`roles.${role}.description`),
          }))}
        />
        <ErrorNotice error={invitation.error} />
        <DialogActions>
          <Button variant="secondary" onClick={requestClose}>
            {t('general:cancel')}
          </Button>
          <Button type="submit" isLoading={invitation.isPending}>
            {t('invite.submit', { count: Math.max(entries.length, 1) })}
          </Button>
        </DialogActions>
      </Form>
      {discardDialog}
    </Dialog>
  );
}
