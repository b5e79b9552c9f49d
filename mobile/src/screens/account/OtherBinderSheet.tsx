import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { enterMovingBinder, enterRemovingBinder, type Arrival } from '@/account/enter';
import { endOnServer, type Unsent } from '@/account/leave';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTask } from '@/hooks/useTask';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

import { warnOfUnsent } from './unsentWords';

export interface OtherBinder {
  arrival: Arrival;
  unsent: Unsent;
}

/** Someone has signed in to an account that the binder on this device does not belong to. */
export function OtherBinderSheet({ arrival, unsent, onClose }: OtherBinder & { onClose: () => void }): ReactElement {
  const email = useSession(({ owner }) => owner?.email ?? '');
  const server = useSettings(({ serverUrl }) => serverUrl);
  const move = useTask(() => enterMovingBinder(arrival).finally(onClose));
  const remove = useTask(() => enterRemovingBinder(arrival).finally(onClose));
  const isBusy = move.busy || remove.busy;
  const isSameEmail = email === arrival.owner.email;

  function cancel(): void {
    if (isBusy) return;
    endOnServer(arrival.token);
    onClose();
  }

  return (
    <Sheet title={t('account.otherBinder.title')} onClose={cancel}>
      <Text>{t(isSameEmail ? 'account.otherBinder.sameEmail' : 'account.otherBinder.otherEmail', { email })}</Text>
      {isSameEmail && (
        <>
          <Button label={t('account.otherBinder.move')} disabled={remove.busy} {...move} />
          <Text variant="detail">{t('account.otherBinder.moveHint', { server })}</Text>
        </>
      )}
      <Notice title={t('account.otherBinder.removeTitle')} text={warnOfUnsent(unsent)} />
      <Button meaning="destructive" label={t('account.otherBinder.remove')} disabled={move.busy} {...remove} />
      <Button meaning={isSameEmail ? 'secondary' : 'primary'} label={t('common.cancel')} onPress={cancel} />
    </Sheet>
  );
}
