import { MAX_ADDRESS_LINE_LENGTH, MAX_POSTAL_CODE_LENGTH } from '@corporate-card/core/limits';
import type { Address } from '@corporate-card/core/schemas/primitives';
import { findStateCode, requiresState } from '@corporate-card/core/us-states';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useTextSchemas } from './use-text-schemas';

export type AddressValues = Required<Address>;

export function toAddressValues(address: Address): AddressValues {
  return { ...address, line2: address.line2 ?? '', state: address.state ?? '' };
}

export function toAddress({ line2, state, ...address }: AddressValues): Address {
  return { ...address, line2: line2 || undefined, state: findStateCode(state) };
}

export function useAddressSchema() {
  const { t } = useTranslation('forms');
  const { createLineSchema, createOptionalLineSchema } = useTextSchemas();
  return object({
    line1: createLineSchema(MAX_ADDRESS_LINE_LENGTH),
    line2: createOptionalLineSchema(MAX_ADDRESS_LINE_LENGTH),
    postalCode: createLineSchema(MAX_POSTAL_CODE_LENGTH),
    city: createLineSchema(MAX_ADDRESS_LINE_LENGTH),
    state: string()
      .defined()
      .when('country', {
        is: requiresState,
        then: (schema) =>
          schema.test('state', t('address.unknownState'), (text) => findStateCode(text) !== undefined),
      }),
    country: string().defined(),
  });
}
