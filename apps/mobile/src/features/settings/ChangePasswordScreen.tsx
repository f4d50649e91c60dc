import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { changePassword } from '@corporate-card/core/client/profile';
import { MIN_PASSWORD_LENGTH } from '@corporate-card/core/limits';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useErrorText } from '../../i18n/use-error-text';
import { useApi } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast-store';
import { ForgotPasswordButton } from '../sign-in/ForgotPasswordButton';
import { PasswordField } from '../sign-in/PasswordField';

export function ChangePasswordScreen() {
  const { t } = useTranslation(['settings', 'signIn']);
  const api = useApi();
  const getErrorText = useErrorText();
  const lengthRule = t('password.rule', { min: MIN_PASSWORD_LENGTH });

  const {
    control,
    handleSubmit,
    setError,
    setFocus,
    formState: { errors, isDirty, isSubmitting },
  } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: yupResolver(
      object({
        currentPassword: string().required(t('signIn:passwordMissing')),
        newPassword: string().defined().min(MIN_PASSWORD_LENGTH, lengthRule),
      }),
    ),
  });
  const closeSavedForm = useDiscardConfirmation(isDirty);

  const savePassword = handleSubmit(async (values) => {
    try {
      await changePassword(api, values);
      closeSavedForm();
      showToast({ message: t('password.changed'), tone: 'success' });
    } catch (error) {
      const field = hasErrorCode(error, 'wrong_password') ? 'currentPassword' : 'root';
      setError(field, { message: getErrorText(error) });
    }
  });

  function submitForm() {
    if (!isSubmitting) void savePassword();
  }

  return (
    <FormScreen footer={<Button label={t('password.title')} isLoading={isSubmitting} onPress={submitForm} />}>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={lengthRule}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        onSubmitEditing={submitForm}
      />
      {errors.root?.message ? (
        <Notice tone="danger" message={errors.root.message} />
      ) : (
        <Notice message={t('password.consequence')} />
      )}
      <ForgotPasswordButton />
    </FormScreen>
  );
}
