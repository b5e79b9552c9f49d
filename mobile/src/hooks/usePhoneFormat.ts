import { formatPhone, type Dialable } from '@care-binder/core/format';

import { useSettings } from '@/stores/settings';

export function usePhoneFormat(): (number: Dialable) => string {
  const homeCountry = useSettings((settings) => settings.homeCountry);
  return (number) => formatPhone(number, homeCountry);
}
