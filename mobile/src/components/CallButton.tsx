import type { Dialable } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { dial } from '@/platform/dial';

import { IconButton } from './IconButton';

/** Print the number beside it: not every device can dial. */
export function CallButton({ name, number }: { name: string; number: Dialable }): ReactElement {
  return <IconButton look="tinted" icon="phone" label={t('common.callNamed', { name })} onPress={() => dial(number)} />;
}
