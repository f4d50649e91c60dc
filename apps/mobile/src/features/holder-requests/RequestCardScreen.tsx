import { MAX_CARD_LABEL_LENGTH, MAX_REQUEST_NOTE_LENGTH } from '@corporate-card/core/limits';
import type { CardType } from '@corporate-card/core/schemas/cards';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';
import { toAddress, toAddressValues, useAddressSchema, type AddressValues } from '../../forms/address-input';
import { AddressFields } from '../../forms/AddressFields';
import { FormTextField } from '../../forms/FormTextField';
import { LimitField } from '../../forms/LimitField';
import { useLimitInput } from '../../forms/use-limit-input';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useProfile } from '../../session/use-profile';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { CardRequestStatuses } from './CardRequestStatuses';
import { RequestFormScreen } from './RequestFormScreen';
import { useSendRequest } from './use-send-request';

const CARD_TYPES = ['virtual', 'physical'] as const;
const DEFAULT_LIMIT_MINOR = 500_00;

export function RequestCardScreen() {
  const { t } = useTranslation(['holderRequests', 'ui']);
  const { company } = useProfile();
  const { limitSchema, parseLimit, toLimitText } = useLimitInput();
  const { createOptionalLineSchema } = useTextSchemas();
  const addressSchema = useAddressSchema();
  const [cardType, setCardType] = useState<CardType>('virtual');
  const isPhysical = cardType === 'physical';

  const schema = object({
    limit: limitSchema,
    label: createOptionalLineSchema(MAX_CARD_LABEL_LENGTH),
    reason: createOptionalLineSchema(MAX_REQUEST_NOTE_LENGTH),
    address: isPhysical ? addressSchema : mixed<AddressValues>().defined(),
  });
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      limit: toLimitText(DEFAULT_LIMIT_MINOR),
      label: '',
      reason: '',
      address: toAddressValues(company.address),
    },
  });
  const { requestId, mutation, sendRequest } = useSendRequest(form.formState.isDirty);

  const submitForm = form.handleSubmit(({ limit, label, reason, address }) =>
    sendRequest({
      id: requestId,
      kind: 'new_card',
      cardType,
      cardLabel: label || null,
      requestedLimitMinor: parseLimit(limit),
      reason: reason || null,
      shippingAddress: isPhysical ? toAddress(address) : null,
    }),
  );

  return (
    <FormProvider {...form}>
      <RequestFormScreen mutation={mutation} onSubmit={submitForm}>
        {mutation.isIdle && <CardRequestStatuses />}
        <SegmentedControl
          label={t('card.type')}
          options={CARD_TYPES.map((value) => ({ value, label: t(`ui:cardTypes.${value}`) }))}
          value={cardType}
          onChange={setCardType}
        />
        <Text variant="secondary" color="secondary">
          {t(`card.${cardType}`)}
        </Text>
        <LimitField control={form.control} name="limit" label={t('card.limit')} />
        <FormTextField
          control={form.control}
          name="label"
          label={t('card.label')}
          placeholder={t('card.labelExample')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('reason')}
        />
        <FormTextField control={form.control} name="reason" label={t('reason')} returnKeyType="done" />
        {isPhysical && (
          <>
            <SectionHeader title={t('card.address')} />
            <AddressFields />
          </>
        )}
      </RequestFormScreen>
    </FormProvider>
  );
}
