import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { countUnsent, isAnythingUnsent, signOut } from '@/account/leave';
import { Button } from '@/components/Button';
import { useTask } from '@/hooks/useTask';
import { confirm } from '@/stores/confirm';

import { warnOfUnsent } from './unsentWords';

/** Takes the binder off this device, which may hold its last copy. The two differ only in their words. */
export function LeaveButton({ as }: { as: 'signOut' | 'remove' }): ReactElement {
  const leave = useTask(async () => {
    const unsent = await countUnsent();
    const mayLose = isAnythingUnsent(unsent);
    const isSure = await confirm({
      title: t(`account.${as}.ask`),
      message: mayLose ? warnOfUnsent(unsent) : t('account.unsent.none'),
      confirmLabel: t(`account.${as}.${mayLose ? 'anyway' : 'confirm'}`),
      destructive: mayLose,
    });
    if (isSure) await signOut();
  });
  return <Button meaning={as === 'remove' ? 'link' : 'secondary'} label={t(`account.${as}.action`)} {...leave} />;
}
