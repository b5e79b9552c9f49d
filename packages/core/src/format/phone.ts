import { getCountryCallingCode, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

import { t } from '../i18n';

export type { CountryCode };

export interface Dialable {
  /** E.164 */
  phone: string;
  extension?: string;
}

/** In the familiar form at home, and with its country code otherwise. */
export function formatPhone({ phone, extension }: Dialable, homeCountry: CountryCode): string {
  const parsed = parsePhoneNumberFromString(phone);
  const atHome = parsed?.countryCallingCode === getCountryCallingCode(homeCountry);
  const number = parsed?.format(atHome ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
  return extension ? t('common.format.extension', { number, extension }) : number;
}

/** Commas make the phone wait for the switchboard before it dials the extension. */
export function dialUrl({ phone, extension }: Dialable): string {
  return `tel:${phone}${extension ? `,,${extension}` : ''}`;
}
