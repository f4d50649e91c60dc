import { useRuntime } from '../app/runtime';
import { useSession } from './SessionContext';
import { readTokens } from './token-storage';

/** Returns the callback that signs out at once, also offline. `useSessionRevocation` tells the server. */
export function useSignOut(): () => void {
  const session = useSession();
  const { sessionStore, services } = useRuntime();

  return () => {
    const tokens = readTokens(services.secureStorage);
    if (tokens) {
      sessionStore.setState((state) => ({
        unrevokedRefreshTokens: [...state.unrevokedRefreshTokens, tokens.refreshToken],
      }));
    }
    session.end('signed_out');
  };
}
