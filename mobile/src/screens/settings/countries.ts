import type { CountryCode } from '@care-binder/core/format';
import names from 'countries-list/minimal/countries.en.min.json';

export const COUNTRY_CODES = Object.keys(names) as CountryCode[];

export function countryName(code: CountryCode): string {
  return (names as Record<string, string>)[code] ?? code;
}
