import { RADII } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { GROUP_PADDING, useTheme } from './theme';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A prominent link to an open task. */
export function Banner({ icon, label, tone = 'warning', style, onPress }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} />
      <FittedText weight={600} color={foreground} style={styles.label}>
        {label}
      </FittedText>
      <Icon icon={ChevronRight} size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
    paddingHorizontal: GROUP_PADDING,
    borderRadius: RADII.control,
  },
  label: { flex: 1 },
});
