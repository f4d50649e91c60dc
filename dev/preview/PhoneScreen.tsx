import { App } from '@corporate-card/mobile/src/app/App';
import type { Services } from '@corporate-card/mobile/src/services/services';
import { StyleSheet, Text, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 50, bottom: 28, left: 0, right: 0 };

/** The app under the status bar and the home indicator of a phone. */
export function PhoneScreen({ services }: { services: Services }) {
  const { width, height } = useWindowDimensions();
  const color = useColorScheme() === 'dark' ? '#F1F4F0' : '#111714';

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        <App services={services} />
        <View aria-hidden style={styles.systemBars}>
          <Text allowFontScaling={false} style={[styles.clock, { color }]}>
            9:41
          </Text>
          <View id="home-indicator" style={[styles.homeIndicator, { backgroundColor: color }]} />
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  systemBars: { position: 'absolute', inset: 0, justifyContent: 'space-between', pointerEvents: 'none' },
  clock: { marginTop: 18, marginLeft: 44, fontSize: 16, fontFamily: 'Inter_600SemiBold' },
  homeIndicator: { alignSelf: 'center', width: 134, height: 5, marginBottom: 8, borderRadius: 3 },
});
