import { MAX_CARD_LABEL_LENGTH } from '@corporate-card/core/limits';
import { transliterateName } from '@corporate-card/core/printed-name';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { object, string, type InferType } from 'yup';
import { toAddress, toAddressValues, useAddressSchema } from '../../forms/address-input';
import { DEFAULT_LIMIT_MINOR, useLimitInput } from '../../forms/use-limit-input';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useProfile } from '../../session/use-profile';
import { CARD_TYPES } from '../cards/CardTypeControl';
import type { CardDraft } from './use-issue-card';
import { useNameOnCardSchema } from './use-name-on-card-schema';

export function useIssueCardForm(holder: { id: string; name: string } | undefined) {
  const { company } = useProfile();
  const { limitSchema, parseLimit, toLimitText } = useLimitInput();
  const { createOptionalLineSchema } = useTextSchemas();
  const schema = object({
    type: string().oneOf(CARD_TYPES).required(),
    nameOnCard: useNameOnCardSchema(),
    label: createOptionalLineSchema(MAX_CARD_LABEL_LENGTH),
    limit: limitSchema,
    address: useAddressSchema().when('type', { is: 'virtual', then: () => object() }),
  });

  const form = useForm<InferType<typeof schema>>({
    resolver: yupResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      type: 'virtual',
      nameOnCard: '',
      label: '',
      limit: toLimitText(DEFAULT_LIMIT_MINOR),
      address: toAddressValues(company.address),
    },
  });

  const { resetField, trigger } = form;
  const { id: holderId, name: holderName } = holder ?? {};
  useEffect(() => {
    if (!holderId || !holderName) return;
    resetField('nameOnCard', { defaultValue: transliterateName(holderName) });
    void trigger('nameOnCard');
  }, [holderId, holderName, resetField, trigger]);

  /** Validates the form and calls `onValid` with the card that it describes. */
  async function submitDraft(onValid: (draft: CardDraft) => void): Promise<void> {
    if (!holderId) return;
    await form.handleSubmit(({ label, limit, address, ...values }) =>
      onValid({
        ...values,
        holderId,
        label: label || null,
        monthlyLimitMinor: parseLimit(limit),
        shippingAddress: values.type === 'physical' ? toAddress(address) : null,
      }),
    )();
  }

  return { form, submitDraft };
}
