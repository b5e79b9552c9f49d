import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { useConfirmation } from '@/stores/confirm';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmationSheet(): ReactElement | null {
  const current = useConfirmation((state) => state.current);
  if (!current) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive, answer } = current;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      {!!message && <Text>{message}</Text>}
      <Button label={confirmLabel} meaning={destructive ? 'destructive' : 'primary'} onPress={() => answer(true)} />
      <Button label={cancelLabel} meaning={destructive ? 'primary' : 'secondary'} onPress={() => answer(false)} />
    </Sheet>
  );
}
