import { useStore } from 'zustand';
import { SignInNavigator } from '../features/sign-in/SignInNavigator';
import { SignedInNavigator } from '../navigation/SignedInNavigator';
import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer';
import { SessionEffects } from '../session/SessionEffects';
import { SessionProvider } from '../session/SessionProvider';
import { ToastHost } from '../ui/ToastHost';
import { useRuntime } from './runtime';

export function Root() {
  const profile = useStore(useRuntime().sessionStore, (state) => state.profile);
  if (profile === null) return <SignInNavigator />;

  return (
    <SessionProvider profile={profile}>
      <SessionEffects />
      <ThemedNavigationContainer>
        <SignedInNavigator />
      </ThemedNavigationContainer>
      <ToastHost />
    </SessionProvider>
  );
}
