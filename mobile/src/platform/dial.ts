import { dialUrl, type Dialable } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { openURL } from 'expo-linking';

import { toast } from '@/stores/toast';

/** Never asks `canOpenURL` first: it says no on phones that can dial. */
export function dial(number: Dialable): void {
  openURL(dialUrl(number)).catch(() => toast(t('common.cannotDial', { number: number.phone })));
}
