import { enrollDeviceSecret } from '@corporate-card/core/client/devices';
import { useRuntime } from '../../app/runtime';
import { useApi } from '../../session/SessionContext';

/**
 * Returns the callback that exchanges the sign-in's single-use token for a device secret.
 * It resolves to null if that fails: the password can still enroll a secret later.
 */
export function useTokenEnrollment(): () => Promise<string | null> {
  const api = useApi();
  const { sessionStore } = useRuntime();

  return async () => {
    const { enrollmentToken } = sessionStore.getState();
    if (enrollmentToken === null) return null;
    sessionStore.setState({ enrollmentToken: null });
    return enrollDeviceSecret(api, { enrollmentToken }).catch(() => null);
  };
}
