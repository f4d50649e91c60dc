import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { MAX_PERSON_NAME_LENGTH } from '@corporate-card/core/email-list';
import { MAX_PHONE_NUMBER_LENGTH } from '@corporate-card/core/limits';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormTextField } from '../../forms/FormTextField';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useErrorText } from '../../i18n/use-error-text';
import { useProfile } from '../../session/use-profile';
import { useProfileUpdate } from '../../session/use-profile-update';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast-store';

export function EditProfileScreen() {
  const { t } = useTranslation(['settings', 'general']);
  const { user } = useProfile();
  const getErrorText = useErrorText();
  const update = useProfileUpdate();
  const { createLineSchema } = useTextSchemas();

  const {
    control,
    handleSubmit,
    setError,
    setFocus,
    formState: { errors, isDirty, isSubmitting },
  } = useForm({
    defaultValues: {
      firstName: user.firstName,
      lastName: user.lastName,
      phoneNumber: user.phoneNumber ?? '',
    },
    resolver: yupResolver(
      object({
        firstName: createLineSchema(MAX_PERSON_NAME_LENGTH),
        lastName: createLineSchema(MAX_PERSON_NAME_LENGTH),
        phoneNumber: createLineSchema(MAX_PHONE_NUMBER_LENGTH),
      }),
    ),
  });
  const closeSavedForm = useDiscardConfirmation(isDirty);

  const saveProfile = handleSubmit(async (values) => {
    try {
      await update.mutateAsync(values);
      closeSavedForm();
      showToast({ message: t('profile.saved'), tone: 'success' });
    } catch (error) {
      const field = hasErrorCode(error, 'phone_number_invalid') ? 'phoneNumber' : 'root';
      setError(field, { message: getErrorText(error) });
    }
  });

  return (
    <FormScreen
      footer={
        <Button label={t('general:save')} isLoading={isSubmitting} onPress={() => void saveProfile()} />
      }
    >
      <FormTextField
        control={control}
        name="firstName"
        label={t('profile.firstName')}
        autoComplete="given-name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormTextField
        control={control}
        name="lastName"
        label={t('profile.lastName')}
        autoComplete="family-name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phoneNumber')}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('profile.phoneNumber')}
        hint={t('profile.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
      />
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
    </FormScreen>
  );
}
