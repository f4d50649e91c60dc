import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { DomainError } from '../../errors.ts';

/** Returns the number in E.164. A number without a country code belongs to `defaultCountry`. */
export function normalizePhoneNumber(text: string, defaultCountry: string): string {
  const phoneNumber = parsePhoneNumberFromString(
    text,
    isSupportedCountry(defaultCountry) ? defaultCountry : undefined,
  );
  if (!phoneNumber?.isValid()) {
    throw new DomainError('phone_number_invalid', 'phoneNumber: Expected a number such as +49 151 23456789');
  }
  return phoneNumber.number;
}

/** Groups the digits of an E.164 number as its country does. */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}
