import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../ui/form/Form';
import { TextField } from '../../ui/form/TextField';

export function isPhoneNumberError(error: Error | null): boolean {
  return hasErrorCode(error, 'phone_number_invalid');
}

/** Needs a FormProvider. Only the server validates the mobile number, so its error comes as `submitError`. */
export function PersonFields({ submitError }: { submitError: Error | null }) {
  const { t } = useTranslation(['onboarding', 'errors']);
  const { control, setError } = useFormContext<{
    firstName: string;
    lastName: string;
    phoneNumber: string;
  }>();

  useEffect(() => {
    if (isPhoneNumberError(submitError)) setError('phoneNumber', { type: 'server' }, { shouldFocus: true });
  }, [submitError, setError]);

  return (
    <>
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
    </>
  );
}
