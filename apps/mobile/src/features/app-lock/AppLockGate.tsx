import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppLifecycleState } from '../../app/use-app-lifecycle-state';
import { IsAppVisibleContext } from '../../app/use-is-app-visible';
import { useServices } from '../../services/ServicesContext';
import { CardsIllustration } from '../../ui/CardsIllustration';
import { createStylesHook } from '../../ui/theme';
import { WindowOverlay } from '../../ui/WindowOverlay';
import { LockScreen } from './LockScreen';
import { useAppLockSetting } from './use-app-lock-setting';
import { useLockState } from './use-lock-state';

/**
 * Hides `children` while the app is locked or not in the foreground. After a cold start they are not
 * mounted before the unlock. Later they stay mounted, so that an open form keeps its input.
 */
export function AppLockGate({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { screenPrivacy } = useServices();
  const { isEnabled } = useAppLockSetting();
  const { lockState, unlock } = useLockState(isEnabled);
  const isLocked = lockState !== 'unlocked';
  const isVisible = useAppLifecycleState() === 'active' && !isLocked;

  useEffect(() => {
    if (!isEnabled) return;
    screenPrivacy.setAppSwitcherProtection(true);
    return () => screenPrivacy.setAppSwitcherProtection(false);
  }, [screenPrivacy, isEnabled]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <IsAppVisibleContext value={isVisible}>
      <View aria-hidden={!isVisible} collapsable={false} style={styles.content}>
        {lockState !== 'cold_start' && children}
      </View>
      {!isVisible && (
        <WindowOverlay isModal>
          <View aria-modal style={styles.cover}>
            {isLocked ? (
              <LockScreen onUnlock={unlock} />
            ) : (
              <View style={styles.artwork}>
                <CardsIllustration />
              </View>
            )}
          </View>
        </WindowOverlay>
      )}
    </IsAppVisibleContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
