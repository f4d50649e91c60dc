import { useStore } from 'zustand';
import { AppLockGate } from '../features/app-lock/AppLockGate';
import { BiometricOptInGate } from '../features/app-lock/BiometricOptInGate';
import { SignInNavigator } from '../features/sign-in/SignInNavigator';
import { SignedInNavigator } from '../navigation/SignedInNavigator';
import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer';
import { SessionEffects } from '../session/SessionEffects';
import { SessionProvider } from '../session/SessionProvider';
import { useSessionRevocation } from '../session/use-session-revocation';
import { ToastHost } from '../ui/ToastHost';
import { useRuntime } from './runtime';

export function Root() {
  const profile = useStore(useRuntime().sessionStore, (state) => state.profile);
  useSessionRevocation();
  if (profile === null) return <SignInNavigator />;

  return (
    <SessionProvider profile={profile}>
      <SessionEffects />
      <AppLockGate>
        <BiometricOptInGate>
          <ThemedNavigationContainer>
            <SignedInNavigator />
          </ThemedNavigationContainer>
        </BiometricOptInGate>
        <ToastHost />
      </AppLockGate>
    </SessionProvider>
  );
}
