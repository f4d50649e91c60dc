import { RADII } from '@corporate-card/core/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAppVisible } from '../app/use-is-app-visible';
import { useServices } from '../services/ServicesContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { createStylesHook, FADE_DURATION_MS, GROUP_PADDING, SCREEN_MARGIN, useIsLargeText } from './theme';
import { useBottomBarHeight } from './toast-clearance';
import { dismissToast, useToastStore, type Toast } from './toast-store';
import { useAnnouncement } from './use-announcement';
import { WindowOverlay } from './WindowOverlay';

const TIMEOUT_MS = 4_000;
const ACTION_TIMEOUT_MS = 10_000;
const BOTTOM_GAP = 12;
const TONE_ICONS = { success: CircleCheck, error: CircleAlert };

function ToastView({ toast: { message, tone, action } }: { toast: Toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useBottomBarHeight()) + BOTTOM_GAP;
  const maxWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && action !== undefined;
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInDown.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[
        styles.toast,
        isLargeText && styles.toastWithoutIcon,
        isStacked && styles.stackedToast,
        { maxWidth, bottom },
      ]}
    >
      {!isLargeText && <Icon icon={tone ? TONE_ICONS[tone] : Info} color="background" />}
      <Pressable role="alert" onPress={dismissToast} style={styles.message}>
        <Text variant="secondary" weight={500} color="background">
          {message}
        </Text>
      </Pressable>
      {action && (
        <TextButton
          label={action.label}
          color="background"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

/** A toast can name a merchant or an amount, so it is neither shown nor announced while the app is locked. */
export function ToastHost() {
  const { haptics } = useServices();
  const isAppVisible = useIsAppVisible();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    if (toast.tone) haptics.play(toast.tone);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, haptics]);
  useEffect(() => dismissToast, []);

  if (!isAppVisible) return null;
  return (
    <WindowOverlay isModal={false}>{toast && <ToastView key={toast.message} toast={toast} />}</WindowOverlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: GROUP_PADDING,
    paddingRight: SCREEN_MARGIN,
    borderRadius: RADII.sheet,
    backgroundColor: colors.text,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  toastWithoutIcon: { paddingRight: GROUP_PADDING },
  stackedToast: { flexDirection: 'column', alignItems: 'flex-end', gap: 0, paddingBottom: 12 },
  message: { flexShrink: 1, paddingVertical: 14 },
}));
