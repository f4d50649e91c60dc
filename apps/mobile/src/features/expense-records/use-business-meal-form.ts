import { parseAmountInput } from '@corporate-card/core/amount-input';
import {
  isValidTip,
  MAX_ATTENDEE_LENGTH,
  MAX_RECORD_TEXT_LENGTH,
  TIP_METHODS,
} from '@corporate-card/core/expense-records';
import type { BusinessMealRecordInput } from '@corporate-card/core/schemas/expense-records';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object, string, type InferType } from 'yup';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useFormatters } from '../../i18n/use-formatters';
import { useLocale } from '../../i18n/use-locale';
import { useProfile } from '../../session/use-profile';

export function useBusinessMealForm(transaction: Transaction) {
  const { t } = useTranslation('expenseRecords');
  const locale = useLocale();
  const { currency } = useProfile().company;
  const { formatAmount } = useFormatters();
  const { createLineSchema } = useTextSchemas();

  function parseTip(text: string): number | null {
    const { amountMinor, error } = parseAmountInput(text, locale, currency);
    return error === 'empty' ? 0 : amountMinor;
  }

  function isNonNegativeAmount(text: string): boolean {
    const tipMinor = parseTip(text);
    return tipMinor !== null && tipMinor >= 0;
  }

  const tooHighText = t('meal.tipTooHigh', { amount: formatAmount(transaction.amountMinor, currency) });
  const schema = object({
    occasion: createLineSchema(MAX_RECORD_TEXT_LENGTH),
    restaurantAddress: createLineSchema(MAX_RECORD_TEXT_LENGTH),
    attendees: array(object({ name: createLineSchema(MAX_ATTENDEE_LENGTH) })).required(),
    tip: string()
      .defined()
      .test('amount', t('meal.tipInvalid', { currency }), isNonNegativeAmount)
      .test('range', tooHighText, (text) => isValidTip(parseTip(text) ?? 0, transaction)),
    tipMethod: string().oneOf(TIP_METHODS).required(),
  });
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      occasion: '',
      restaurantAddress: '',
      attendees: [{ name: '' }],
      tip: '',
      tipMethod: 'card' as const,
    },
  });

  function toRecordInput({ attendees, tip, ...values }: InferType<typeof schema>): BusinessMealRecordInput {
    return {
      ...values,
      transactionId: transaction.id,
      attendees: attendees.map(({ name }) => name),
      tipMinor: parseTip(tip) ?? 0,
    };
  }

  return { form, toRecordInput };
}
