import type { CountryCode } from 'libphonenumber-js';

import { emergencyNumberOf } from './emergencyNumber';

export interface RegionalDefaults {
  /** Phone numbers typed without a country code belong here. */
  homeCountry: CountryCode;
  emergencyNumber: string;
  weightUnit: 'kg' | 'lb';
}

const WEIGHS_IN_POUNDS = ['US', 'PR', 'LR', 'MM'];

/** `regions` are those of the device's locales, preferred first. A locale such as `en` or `es-419` names no country. */
export function regionalDefaults(regions: readonly (string | null)[]): RegionalDefaults {
  const country = regions.find((region): region is CountryCode => /^[A-Z]{2}$/.test(region ?? ''));
  return {
    homeCountry: country ?? 'US',
    emergencyNumber: emergencyNumberOf(country),
    weightUnit: country && WEIGHS_IN_POUNDS.includes(country) ? 'lb' : 'kg',
  };
}
