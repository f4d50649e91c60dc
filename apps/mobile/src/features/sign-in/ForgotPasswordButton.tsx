import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/TextButton';
import { useIsLargeText } from '../../ui/theme';

export function ForgotPasswordButton(props: Omit<ComponentProps<typeof TextButton>, 'label'>) {
  const { t } = useTranslation('signIn');
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.button, isLargeText && styles.largeButton]}>
      <TextButton label={t('forgotPassword')} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  // Large text fills the touch target, whose spare height otherwise separates it from the field.
  largeButton: { marginTop: 10 },
});
