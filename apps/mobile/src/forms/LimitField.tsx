import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/use-formatters';
import { useProfile } from '../session/use-profile';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Panel } from '../ui/Group';
import { Text } from '../ui/Text';
import { useIsLargeText, useIsNarrowScreen } from '../ui/theme';
import { AmountInput } from './AmountInput';
import { useLimitInput } from './use-limit-input';

const DEFAULT_PRESETS_MINOR = [250_00, 500_00, 1000_00, 5000_00];
const NARROW_SCREEN_PRESET_COUNT = 3;

interface LimitFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** A text field that is validated with the limitSchema of useLimitInput. */
  name: FieldPathByValue<Values, string>;
  label: string;
  presetsMinor?: number[];
  /** Shown below the presets, inside the panel. */
  children?: ReactNode;
}

export function LimitField<Values extends FieldValues>({
  control,
  name,
  label,
  presetsMinor = DEFAULT_PRESETS_MINOR,
  children,
}: LimitFieldProps<Values>) {
  const presetCount = useIsNarrowScreen() ? NARROW_SCREEN_PRESET_COUNT : presetsMinor.length;
  const isLargeText = useIsLargeText();
  const { currency } = useProfile().company;
  const { formatLimit } = useFormatters();
  const { tryParseLimit, toLimitText } = useLimitInput();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const amountMinor = tryParseLimit(value);

  function handleBlur() {
    if (amountMinor !== null) onChange(toLimitText(amountMinor));
    onBlur();
  }

  return (
    <Panel>
      <View>
        <Text aria-hidden variant="secondary" color="secondary">
          {label}
        </Text>
        <AmountInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message ?? currency}
          value={value}
          onChangeText={onChange}
          onBlur={handleBlur}
          currency={currency}
          isInvalid={Boolean(error)}
        />
      </View>
      {error?.message ? <FieldError message={error.message} /> : null}
      {presetsMinor.length > 0 && (
        <View style={styles.presets}>
          {presetsMinor.slice(0, presetCount).map((presetMinor) => (
            <View key={presetMinor} style={[styles.preset, isLargeText && styles.largePreset]}>
              <Chip
                label={formatLimit(presetMinor, currency)}
                isOnSurface
                isSelected={presetMinor === amountMinor}
                onPress={() => onChange(toLimitText(presetMinor))}
              />
            </View>
          ))}
        </View>
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  preset: { flexGrow: 1 },
  largePreset: { flexBasis: '40%' },
});
