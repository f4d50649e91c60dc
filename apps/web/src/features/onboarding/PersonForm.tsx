import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { useEffect, type ReactNode, type SubmitEvent } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, Form } from '../../ui/form/Form';
import { SubmitButton, type Submission } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';

interface PersonValues {
  firstName: string;
  lastName: string;
  phoneNumber: string;
}

interface PersonFormProps {
  submitLabel: string;
  submission: Submission;
  onSubmit: (event: SubmitEvent) => Promise<unknown>;
  /** The fields that follow the name and the mobile number. */
  children: ReactNode;
}

/** Needs a FormProvider. Only the server validates the mobile number; its error is shown at the field. */
export function PersonForm({ submitLabel, submission, onSubmit, children }: PersonFormProps) {
  const { t } = useTranslation(['onboarding', 'errors']);
  const { control, setError } = useFormContext<PersonValues>();
  const isPhoneNumberError = hasErrorCode(submission.error, 'phone_number_invalid');

  useEffect(() => {
    if (isPhoneNumberError) setError('phoneNumber', { type: 'server' }, { shouldFocus: true });
  }, [isPhoneNumberError, setError]);

  return (
    <Form onSubmit={onSubmit}>
      <FieldRow>
        <TextField
          control={control}
          name="firstName"
          label={t('person.firstName')}
          autoComplete="given-name"
        />
        <TextField
          control={control}
          name="lastName"
          label={t('person.lastName')}
          autoComplete="family-name"
        />
      </FieldRow>
      <TextField
        control={control}
        name="phoneNumber"
        type="tel"
        autoComplete="tel"
        label={t('person.phoneNumber')}
        hint={t('person.phoneNumberHint')}
        invalidText={t('errors:phone_number_invalid')}
      />
      {children}
      <SubmitButton submission={isPhoneNumberError ? { isPending: false, error: null } : submission}>
        {submitLabel}
      </SubmitButton>
    </Form>
  );
}
