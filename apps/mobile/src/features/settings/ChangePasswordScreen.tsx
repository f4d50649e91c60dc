import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { changePassword } from '@corporate-card/core/client/profile';
import { MIN_PASSWORD_LENGTH } from '@corporate-card/core/limits';
import type { ChangePasswordInput } from '@corporate-card/core/schemas/profile';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useErrorText } from '../../i18n/use-error-text';
import { useSession } from '../../session/SessionContext';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast-store';
import { OwnPasswordReset } from '../sign-in/OwnPasswordReset';
import { PasswordField } from '../sign-in/PasswordField';

export function ChangePasswordScreen() {
  const { t } = useTranslation(['settings', 'signIn']);
  const { api, services } = useSession();
  const getErrorText = useErrorText();
  const lengthRule = t('password.rule', { min: MIN_PASSWORD_LENGTH });

  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: yupResolver(
      object({
        currentPassword: string().required(t('signIn:passwordMissing')),
        newPassword: string().defined().min(MIN_PASSWORD_LENGTH, lengthRule),
      }),
    ),
  });
  const closeSavedForm = useDiscardConfirmation(formState.isDirty);

  const mutation = useMutation({
    mutationFn: (input: ChangePasswordInput) => changePassword(api, input),
    onSuccess() {
      closeSavedForm();
      showToast({ message: t('password.changed'), tone: 'success' });
    },
    onError(error) {
      services.haptics.play('error');
      if (hasErrorCode(error, 'wrong_password'))
        setError('currentPassword', { message: getErrorText(error) }, { shouldFocus: true });
    },
  });

  async function submitForm() {
    if (!mutation.isPending) await handleSubmit((values) => mutation.mutate(values))();
  }

  return (
    <FormScreen
      footer={
        <SubmitFooter
          label={t('password.title')}
          mutation={mutation}
          isFieldError={hasErrorCode(mutation.error, 'wrong_password')}
          onSubmit={submitForm}
        />
      }
    >
      <View>
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          onNext={() => setFocus('newPassword')}
        />
        <OwnPasswordReset />
      </View>
      <PasswordField
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={lengthRule}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        onSubmitEditing={() => void submitForm()}
      />
      <Notice message={t('password.consequence')} />
    </FormScreen>
  );
}
