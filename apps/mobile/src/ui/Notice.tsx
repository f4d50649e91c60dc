import { RADII } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useIsLargeText, useTheme } from './theme';
import { TONE_COLORS } from './tones';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS = { neutral: Info, positive: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: LucideIcon;
  /** For a status that shows on every visit, which must not be an alert. */
  isPersistent?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An inline message. With the danger tone it is an alert and is announced, unless `isPersistent`. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  isPersistent = false,
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  const messageColor = tone === 'neutral' ? 'secondary' : foreground;
  const isAlert = tone === 'danger' && !isPersistent;
  useAnnouncement(isAlert ? (title ?? message) : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      {/* Large text needs the icon's width: long words would break. */}
      {!isLargeText && (
        <View style={styles.icon}>
          <InlineIcon icon={icon} size={17} color={messageColor} />
        </View>
      )}
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.texts}>
          {title ? (
            <Text variant="secondary" weight={600} color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" color={messageColor}>
            {message}
          </Text>
        </View>
        {action && (
          <View style={isLargeText ? styles.largeAction : styles.action}>
            <TextButton label={action.label} color={foreground} onPress={action.onPress} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 11,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
  icon: { paddingTop: 1 },
  body: { flex: 1 },
  texts: { gap: 2 },
  action: { alignItems: 'flex-start', marginTop: -4, marginBottom: -11 },
  largeAction: { alignItems: 'flex-start', marginTop: 8 },
});
