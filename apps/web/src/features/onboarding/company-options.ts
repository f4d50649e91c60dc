import { listCountries } from '@corporate-card/core/countries';
import { COMPANY_CURRENCIES } from '@corporate-card/core/currencies';
import type { Locale } from '@corporate-card/core/locales';
import { US_STATE_NAMES } from '@corporate-card/core/us-states';
import type { SelectOption } from '../../ui/form/SelectField';

export function listCountryOptions(locale: Locale): SelectOption[] {
  return listCountries(locale).map(({ code, name }) => ({ value: code, label: name }));
}

export function listStateOptions(): SelectOption[] {
  return Object.entries(US_STATE_NAMES).map(([code, name]) => ({ value: code, label: name }));
}

export function listCurrencyOptions(locale: Locale): SelectOption[] {
  const currencyNames = new Intl.DisplayNames(locale, { type: 'currency' });
  return COMPANY_CURRENCIES.map((code) => ({ value: code, label: currencyNames.of(code) ?? code }));
}

export function listTimeZoneOptions(): SelectOption[] {
  // supportedValuesOf omits aliases such as UTC, which can be the browser's own time zone.
  const timeZones = new Set([
    ...Intl.supportedValuesOf('timeZone'),
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  ]);
  return [...timeZones].map((timeZone) => ({ value: timeZone, label: timeZone.replaceAll('_', ' ') }));
}
