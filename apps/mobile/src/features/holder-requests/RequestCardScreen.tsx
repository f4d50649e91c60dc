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
import { NoteField } from '../../forms/NoteField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { DEFAULT_LIMIT_MINOR, useLimitInput } from '../../forms/use-limit-input';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useProfile } from '../../session/use-profile';
import { Footnote } from '../../ui/Footnote';
import { FormScreen } from '../../ui/FormScreen';
import { SectionHeader } from '../../ui/SectionHeader';
import { CardTypeControl } from '../cards/CardTypeControl';
import { CardRequestStatuses } from './CardRequestStatuses';
import { useSendRequest } from './use-send-request';

export function RequestCardScreen() {
  const { t } = useTranslation('holderRequests');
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
      <FormScreen footer={<SubmitFooter label={t('send')} mutation={mutation} onSubmit={submitForm} />}>
        {mutation.isIdle && <CardRequestStatuses />}
        <CardTypeControl value={cardType} onChange={setCardType} />
        <Footnote>{t(`card.${cardType}`)}</Footnote>
        <LimitField control={form.control} name="limit" label={t('card.limit')} />
        <FormTextField
          control={form.control}
          name="label"
          label={t('card.label')}
          placeholder={t('card.labelExample')}
          onNext={() => form.setFocus('reason')}
        />
        <NoteField control={form.control} name="reason" label={t('reason')} />
        {isPhysical && (
          <>
            <SectionHeader title={t('card.address')} />
            <AddressFields />
          </>
        )}
      </FormScreen>
    </FormProvider>
  );
}
