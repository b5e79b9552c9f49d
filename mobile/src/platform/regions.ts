import { getLocales } from 'expo-localization';

/** The region of each of the device's locales, preferred first. */
export function deviceRegions(): (string | null)[] {
  return getLocales().map(({ regionCode }) => regionCode);
}
