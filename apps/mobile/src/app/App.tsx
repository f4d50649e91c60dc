import { parseDeepLink } from '@corporate-card/core/deep-links';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DeviceCalendarProvider } from '../i18n/DeviceCalendarProvider';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { CrashBoundary } from './CrashBoundary';
import { Root } from './Root';
import { createRuntime, RuntimeContext } from './runtime';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** The whole app. The entry point provides the services and the safe area insets. */
export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(
    () =>
      services.network.subscribe((isDeviceConnected) =>
        runtime.connectivityStore.setState({ isDeviceConnected }),
      ),
    [services, runtime],
  );

  useEffect(
    () =>
      services.deepLinks.subscribeToUrls((url) =>
        runtime.deepLinkStore.setState({ pendingTarget: parseDeepLink(url) }),
      ),
    [services, runtime],
  );

  useEffect(() => {
    if (isReady) services.appLifecycle.hideSplashScreen();
  }, [services, isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <StatusBar />
              <CrashBoundary>
                <DeviceCalendarProvider>
                  <Root />
                </DeviceCalendarProvider>
              </CrashBoundary>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}
