import { getCountryName } from './countries.ts';
import type { Locale } from './locales.ts';
import type { Address } from './schemas/primitives.ts';

/** `20457 Hamburg`, or with a state `Austin, TX 78701`. */
export function formatLocality({ postalCode, city, state }: Address): string {
  return state ? `${city}, ${state} ${postalCode}` : `${postalCode} ${city}`;
}

export function formatAddressLines(address: Address, locale: Locale): string[] {
  const streetLines = address.line2 ? [address.line1, address.line2] : [address.line1];
  return [...streetLines, formatLocality(address), getCountryName(address.country, locale)];
}
