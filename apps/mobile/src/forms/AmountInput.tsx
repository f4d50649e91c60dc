import type { CompanyCurrency } from '@corporate-card/core/currencies';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ComponentProps } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLocale } from '../i18n/use-locale';
import { Icon } from '../ui/Icon';
import { getTextStyle, Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { useTextInputProps } from '../ui/use-text-input-props';

const CURRENCY_SIGNS: Record<CompanyCurrency, string> = { EUR: '€', GBP: '£', USD: '$' };
const MAX_FONT_SCALE = 1.3;
const PLACEHOLDER = '0';

interface AmountInputProps extends ComponentProps<typeof TextInput> {
  value: string;
  currency: CompanyCurrency;
  isInvalid: boolean;
}

/** A display-size input for whole amounts, with the currency sign on the side that the language puts it. */
export function AmountInput({ currency, isInvalid, ...props }: AmountInputProps) {
  const { colors } = useTheme();
  const inputProps = useTextInputProps();
  const isSignTrailing = useLocale() === 'de';
  const color = isInvalid ? 'danger' : 'text';
  const { lineHeight, ...font } = getTextStyle('amount');
  const textProps = {
    variant: 'amount',
    color: props.value === '' ? 'controlBorder' : color,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    numberOfLines: 1,
  } as const;

  return (
    <View style={styles.row}>
      {!isSignTrailing && (
        <Text aria-hidden {...textProps}>
          {CURRENCY_SIGNS[currency]}
        </Text>
      )}
      <TextInput
        {...inputProps}
        {...props}
        selectTextOnFocus
        inputMode="numeric"
        returnKeyType="done"
        placeholder={PLACEHOLDER}
        placeholderTextColor={colors.controlBorder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, font, { minHeight: lineHeight, color: colors[color] }]}
      />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.row, styles.overlay]}>
        {isSignTrailing && (
          <>
            {/* The input fills the row, so an invisible copy of its text positions the sign. */}
            <Text {...textProps} style={styles.spacer}>
              {props.value || PLACEHOLDER}
            </Text>
            <Text {...textProps}>{`\u00a0${CURRENCY_SIGNS[currency]}`}</Text>
          </>
        )}
        <View style={styles.editIcon}>
          <Icon icon={Pencil} size={18} color="secondary" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, padding: 0 },
  overlay: { pointerEvents: 'none' },
  spacer: { flexShrink: 1, opacity: 0 },
  editIcon: { marginLeft: 'auto' },
});
