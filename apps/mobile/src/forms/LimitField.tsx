import type { CompanyCurrency } from '@corporate-card/core/currencies';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFormatters } from '../i18n/use-formatters';
import { useProfile } from '../session/use-profile';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Panel } from '../ui/Group';
import { getTextStyle, Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { useLimitInput } from './use-limit-input';

const CURRENCY_SIGNS: Record<CompanyCurrency, string> = { EUR: '€', GBP: '£', USD: '$' };
const DEFAULT_PRESETS_MINOR = [250_00, 500_00, 1000_00, 5000_00];
const MAX_AMOUNT_FONT_SCALE = 1.3;

interface LimitFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** A text field that is validated with the limitSchema of useLimitInput. */
  name: FieldPathByValue<Values, string>;
  label: string;
  presetsMinor?: number[];
  autoFocus?: boolean;
  /** Shown below the presets, inside the panel. */
  children?: ReactNode;
}

export function LimitField<Values extends FieldValues>({
  control,
  name,
  label,
  presetsMinor = DEFAULT_PRESETS_MINOR,
  autoFocus,
  children,
}: LimitFieldProps<Values>) {
  const { colors, scheme } = useTheme();
  const { currency } = useProfile().company;
  const { formatLimit } = useFormatters();
  const { tryParseLimit, toLimitText } = useLimitInput();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const amountMinor = tryParseLimit(value);
  const { lineHeight, ...amountFont } = getTextStyle('amount');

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
        <View style={styles.amount}>
          <Text aria-hidden variant="amount" color={error ? 'danger' : 'text'}>
            {CURRENCY_SIGNS[currency]}
          </Text>
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={error?.message ?? currency}
            value={value}
            onChangeText={onChange}
            onBlur={handleBlur}
            autoFocus={autoFocus}
            selectTextOnFocus
            inputMode="numeric"
            returnKeyType="done"
            placeholder="0"
            placeholderTextColor={colors.controlBorder}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
            style={[
              styles.input,
              amountFont,
              { minHeight: lineHeight, color: error ? colors.danger : colors.text },
            ]}
          />
        </View>
      </View>
      {error?.message ? <FieldError message={error.message} /> : null}
      {presetsMinor.length > 0 && (
        <View style={styles.presets}>
          {presetsMinor.map((presetMinor) => (
            <View key={presetMinor} style={styles.preset}>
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
  amount: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, padding: 0 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  preset: { flexGrow: 1 },
});
