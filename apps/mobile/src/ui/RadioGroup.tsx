import { RADII } from '@corporate-card/core/design-tokens';
import { View } from 'react-native';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface RadioGroupProps<Value> {
  /** Read by screen readers; not shown. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && styles.checkedOption]}
          >
            <View style={styles.texts}>
              <Text weight={500}>{option.label}</Text>
              {option.description ? (
                <Text variant="secondary" color="secondary">
                  {option.description}
                </Text>
              ) : null}
            </View>
            <View style={[styles.indicator, isChecked && styles.checkedIndicator]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingVertical: 11,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  checkedOption: { paddingVertical: 10, paddingHorizontal: 14, borderWidth: 2, borderColor: colors.primary },
  texts: { flex: 1 },
  indicator: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5, borderColor: colors.controlBorder },
  checkedIndicator: { borderWidth: 7, borderColor: colors.primary },
}));
