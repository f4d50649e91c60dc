import { MAX_ADDRESS_LINE_LENGTH, MAX_POSTAL_CODE_LENGTH } from '@corporate-card/core/limits';
import type { Address } from '@corporate-card/core/schemas/primitives';
import { object, string } from 'yup';
import { useTextSchemas } from './use-text-schemas';

export type AddressValues = Required<Address>;

export function toAddressValues(address: Address): AddressValues {
  return { ...address, line2: address.line2 ?? '' };
}

export function toAddress({ line2, ...address }: AddressValues): Address {
  return line2 ? { ...address, line2 } : address;
}

export function useAddressSchema() {
  const { createLineSchema, createOptionalLineSchema } = useTextSchemas();
  return object({
    line1: createLineSchema(MAX_ADDRESS_LINE_LENGTH),
    line2: createOptionalLineSchema(MAX_ADDRESS_LINE_LENGTH),
    postalCode: createLineSchema(MAX_POSTAL_CODE_LENGTH),
    city: createLineSchema(MAX_ADDRESS_LINE_LENGTH),
    country: string().defined(),
  });
}
