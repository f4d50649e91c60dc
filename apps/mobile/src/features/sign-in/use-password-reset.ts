import { requestPasswordReset } from '@corporate-card/core/client/password-reset';
import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../app/runtime';

/** Has the server email a link to the web app's page for a new password. */
export function usePasswordReset() {
  const { publicApi, services } = useRuntime();
  return useMutation({
    mutationFn: (email: string) => requestPasswordReset(publicApi, email),
    onSuccess: () => services.haptics.play('success'),
    onError: () => services.haptics.play('error'),
  });
}
