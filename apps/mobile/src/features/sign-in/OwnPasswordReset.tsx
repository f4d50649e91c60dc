import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../i18n/use-error-text';
import { useProfile } from '../../session/use-profile';
import { FieldError } from '../../ui/FieldError';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { usePasswordReset } from './use-password-reset';

/** "Forgot password?" for a signed-in user. The result is inline, because the app lock shows no toast. */
export function OwnPasswordReset() {
  const { t } = useTranslation('signIn');
  const { email } = useProfile().user;
  const getErrorText = useErrorText();
  const reset = usePasswordReset();
  const sentMessage = reset.isSuccess ? t('reset.sent') : null;
  useAnnouncement(sentMessage);

  if (sentMessage) {
    return (
      <View style={styles.notice}>
        <Notice tone="positive" message={sentMessage} />
      </View>
    );
  }
  return (
    <>
      <ForgotPasswordButton isDisabled={reset.isPending} onPress={() => reset.mutate(email)} />
      {reset.isError && <FieldError message={getErrorText(reset.error)} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: 8 } });
