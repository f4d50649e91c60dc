import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { MAX_PERSON_NAME_LENGTH } from '@corporate-card/core/email-list';
import { MAX_PHONE_NUMBER_LENGTH } from '@corporate-card/core/limits';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormTextField } from '../../forms/FormTextField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useErrorText } from '../../i18n/use-error-text';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../session/use-profile';
import { useProfileUpdate } from '../../session/use-profile-update';
import { FormScreen } from '../../ui/FormScreen';
import { showToast } from '../../ui/toast-store';

export function EditProfileScreen() {
  const { t } = useTranslation(['settings', 'general']);
  const { user } = useProfile();
  const getErrorText = useErrorText();
  const { haptics } = useServices();
  const update = useProfileUpdate();
  const { createLineSchema } = useTextSchemas();

  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: {
      firstName: user.firstName,
      lastName: user.lastName,
      // A profile that an earlier release persisted has no formattedPhoneNumber until the next sync.
      phoneNumber: user.formattedPhoneNumber ?? user.phoneNumber ?? '',
    },
    resolver: yupResolver(
      object({
        firstName: createLineSchema(MAX_PERSON_NAME_LENGTH),
        lastName: createLineSchema(MAX_PERSON_NAME_LENGTH),
        phoneNumber: createLineSchema(MAX_PHONE_NUMBER_LENGTH),
      }),
    ),
  });
  const closeSavedForm = useDiscardConfirmation(formState.isDirty);

  const saveProfile = handleSubmit((values) =>
    update.mutate(values, {
      onSuccess() {
        closeSavedForm();
        showToast({ message: t('profile.saved'), tone: 'success' });
      },
      onError(error) {
        haptics.play('error');
        if (hasErrorCode(error, 'phone_number_invalid'))
          setError('phoneNumber', { message: getErrorText(error) }, { shouldFocus: true });
      },
    }),
  );

  return (
    <FormScreen
      footer={
        <SubmitFooter
          label={t('general:save')}
          mutation={update}
          isFieldError={hasErrorCode(update.error, 'phone_number_invalid')}
          onSubmit={saveProfile}
        />
      }
    >
      <FormTextField
        control={control}
        name="firstName"
        label={t('profile.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('lastName')}
      />
      <FormTextField
        control={control}
        name="lastName"
        label={t('profile.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('phoneNumber')}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('profile.phoneNumber')}
        hint={t('profile.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
