import type { Locale } from './locales.ts';

// Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES: Record<string, Record<Locale, string>> = {
  AT: { en: 'Austria', de: 'Österreich' },
  BE: { en: 'Belgium', de: 'Belgien' },
  BG: { en: 'Bulgaria', de: 'Bulgarien' },
  CH: { en: 'Switzerland', de: 'Schweiz' },
  CY: { en: 'Cyprus', de: 'Zypern' },
  CZ: { en: 'Czechia', de: 'Tschechien' },
  DE: { en: 'Germany', de: 'Deutschland' },
  DK: { en: 'Denmark', de: 'Dänemark' },
  EE: { en: 'Estonia', de: 'Estland' },
  ES: { en: 'Spain', de: 'Spanien' },
  FI: { en: 'Finland', de: 'Finnland' },
  FR: { en: 'France', de: 'Frankreich' },
  GB: { en: 'United Kingdom', de: 'Vereinigtes Königreich' },
  GR: { en: 'Greece', de: 'Griechenland' },
  HR: { en: 'Croatia', de: 'Kroatien' },
  HU: { en: 'Hungary', de: 'Ungarn' },
  IE: { en: 'Ireland', de: 'Irland' },
  IS: { en: 'Iceland', de: 'Island' },
  IT: { en: 'Italy', de: 'Italien' },
  LI: { en: 'Liechtenstein', de: 'Liechtenstein' },
  LT: { en: 'Lithuania', de: 'Litauen' },
  LU: { en: 'Luxembourg', de: 'Luxemburg' },
  LV: { en: 'Latvia', de: 'Lettland' },
  MT: { en: 'Malta', de: 'Malta' },
  NL: { en: 'Netherlands', de: 'Niederlande' },
  NO: { en: 'Norway', de: 'Norwegen' },
  PL: { en: 'Poland', de: 'Polen' },
  PT: { en: 'Portugal', de: 'Portugal' },
  RO: { en: 'Romania', de: 'Rumänien' },
  SE: { en: 'Sweden', de: 'Schweden' },
  SI: { en: 'Slovenia', de: 'Slowenien' },
  SK: { en: 'Slovakia', de: 'Slowakei' },
  US: { en: 'United States', de: 'Vereinigte Staaten' },
};

/** Returns the ISO 3166 code itself for a country that is not listed. */
export function getCountryName(code: string, locale: Locale): string {
  return COUNTRY_NAMES[code]?.[locale] ?? code;
}

/** The countries that address forms offer (the EEA, Switzerland, the UK and the US), sorted by name. */
export function listCountries(locale: Locale): { code: string; name: string }[] {
  const collator = new Intl.Collator(locale);
  return Object.entries(COUNTRY_NAMES)
    .map(([code, names]) => ({ code, name: names[locale] }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
