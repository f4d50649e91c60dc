import { enrollDeviceSecret } from '@corporate-card/core/client/devices';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi, useSessionInstance } from '../../session/SessionContext';
import { PasswordConfirmationForm } from '../sign-in/PasswordConfirmationForm';
import { createPasswordRequests } from './use-device-secret-gate';

export function ConfirmPasswordScreen({ navigation }: RootScreenProps<'ConfirmPassword'>) {
  const { t } = useTranslation(['cardDetails', 'general']);
  const api = useApi();
  const { resolvers } = useSessionInstance(createPasswordRequests);
  const deviceSecretRef = useRef<string | null>(null);

  // Resolving on unmount also covers a swipe and Android's back button.
  useEffect(
    () => () => {
      for (const resolve of resolvers.splice(0)) resolve(deviceSecretRef.current);
    },
    [resolvers],
  );

  async function enrollSecret(password: string) {
    deviceSecretRef.current = await enrollDeviceSecret(api, { password });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <PasswordConfirmationForm
      title={t('password.title')}
      message={t('password.message')}
      submitLabel={t('general:continue')}
      onSubmit={enrollSecret}
    />
  );
}
