import { formatMoney, type MoneyFormatOptions } from '@corporate-card/core/money';
import { useLocale } from '../i18n/use-locale';
import { Text, type TextProps } from './Text';

interface AmountProps extends Omit<TextProps, 'children'>, MoneyFormatOptions {
  amountMinor: number;
  currency: string;
  /** Strikes through an amount that was not charged. */
  isVoid?: boolean;
}

export function Amount({
  amountMinor,
  currency,
  omitZeroFraction,
  showPlusSign,
  isVoid,
  style,
  ...props
}: AmountProps) {
  const locale = useLocale();
  const isDisplaySize = props.variant === 'amount';
  return (
    <Text
      weight={600}
      numberOfLines={1}
      adjustsFontSizeToFit={isDisplaySize}
      isTabular={!isDisplaySize}
      color={isVoid ? 'secondary' : 'text'}
      {...props}
      style={[isVoid && { textDecorationLine: 'line-through' }, style]}
    >
      {formatMoney(amountMinor, currency, locale, { omitZeroFraction, showPlusSign })}
    </Text>
  );
}
