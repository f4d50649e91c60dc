import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Switch, View } from 'react-native';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';
import { Text } from './Text';
import { useTheme } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Disables the switch and replaces the subtitle. */
  disabledReason?: string | null;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onValueChange,
  isDisabled = false,
  disabledReason,
}: SwitchRowProps) {
  const { colors } = useTheme();
  const detail = disabledReason ?? subtitle;
  return (
    <RowFrame>
      {icon && <Icon icon={icon} />}
      <View style={[styles.texts, icon && styles.textsAfterIcon]}>
        <FittedText weight={500}>{title}</FittedText>
        {detail ? (
          <Text variant="secondary" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <Switch
        // Switch passes its props to the native view without translating aria-label.
        accessibilityLabel={title}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled || Boolean(disabledReason)}
        trackColor={{ true: colors.positive, false: colors.controlBorder }}
        thumbColor={colors.onScrim}
      />
    </RowFrame>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 }, textsAfterIcon: { marginLeft: 4 } });
