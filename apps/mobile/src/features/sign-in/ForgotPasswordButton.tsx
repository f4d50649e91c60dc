import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/TextButton';

export function ForgotPasswordButton(props: Omit<ComponentProps<typeof TextButton>, 'label'>) {
  const { t } = useTranslation('signIn');
  return (
    <View style={styles.button}>
      <TextButton label={t('forgotPassword')} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
