import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import type { CountryCode, Dialable } from '../format';
import { t } from '../i18n';
import { tidy, type Reading } from './typed';

export function readPhone(typed: string, homeCountry: CountryCode): Reading<Dialable> {
  const text = tidy(typed).replace(/^(tel|phone|ph)[.:]?\s*/, '');
  // Left to extract a number, the parser would drop a second one, or "option 2", without a word.
  const parsed = parsePhoneNumberFromString(text.replace(/^\(\+(\d+)\)/, '+$1'), {
    defaultCountry: homeCountry,
    extract: false,
  });
  if (parsed?.isValid()) return { phone: parsed.number, extension: parsed.ext };
  const hasMore = findPhoneNumbersInText(text, homeCountry).length > 0;
  return { problem: t(hasMore ? 'records.problems.phoneAlone' : 'records.problems.phone') };
}
