import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { useSecondsUntil } from '../../ui/use-seconds-until';

const RESEND_DELAY_MS = 30_000;

/** Counts down from its mount before it offers a new code. */
export function ResendCodeButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  const { t } = useTranslation('signIn');
  const [availableAt] = useState(() => Date.now() + RESEND_DELAY_MS);
  const seconds = useSecondsUntil(availableAt);

  return (
    <View style={styles.container}>
      {seconds > 0 ? (
        <Text variant="secondary" color="secondary" isTabular>
          {t('code.resendIn', { time: `0:${String(seconds).padStart(2, '0')}` })}
        </Text>
      ) : (
        <TextButton label={t('code.resend')} isDisabled={isDisabled} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-start', justifyContent: 'center' },
});
