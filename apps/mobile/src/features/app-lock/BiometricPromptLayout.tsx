import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';

interface BiometricPromptLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
  hasFailed: boolean;
}

/** The screen behind a biometric prompt. `children` are its buttons. */
export function BiometricPromptLayout({ title, message, hasFailed, children }: BiometricPromptLayoutProps) {
  const { t } = useTranslation('appLock');
  const footer = (
    <>
      {hasFailed && (
        <View style={styles.notice}>
          <Notice tone="danger" message={t('lock.notRecognized')} />
        </View>
      )}
      {children}
    </>
  );
  return (
    <FormScreen hasTopInset footer={footer}>
      <EmptyState illustration="lock" title={title} message={message} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: 4 } });
