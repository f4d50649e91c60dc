import { RADII } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { GROUP_PADDING, useTheme } from './theme';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

/** A prominent link to an open task. */
export function Banner({ icon, label, tone = 'warning', onPress }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <Text weight={600} color={foreground} style={styles.label}>
        {label}
      </Text>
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
