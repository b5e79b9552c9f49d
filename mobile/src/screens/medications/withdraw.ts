import { calendarDateOf } from '@care-binder/core/dates';
import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { scheduleAfter, withdrawEntry, type Medication } from '@care-binder/core/medications';

import { saveWithUndo } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';

import { readHistory } from './useHistory';

/** Deletes an entry. If the medication has others, it first shows what they will come to. */
export async function withdraw(shown: Medication, agreedTo?: string): Promise<void> {
  const today = calendarDateOf(new Date());
  const history = await readHistory(shown);
  const { changes, undo } = withdrawEntry(
    history.find(({ id }) => id === shown.id)!,
    history,
    today,
  );
  const message = scheduleAfter(changes, history, today);
  if (history.length === 1)
    await saveWithUndo(changes, undo, t('common.deleted', { kind: kindLabel('medication', 'one') }));
  else if (message === agreedTo) await saveWithUndo(changes, undo, t('medications.withdraw.done'));
  else {
    const title = t('medications.withdraw.title', { name: shown.data.name });
    // It starts over, since a sync may arrive while the question is open.
    if (
      await confirm({
        title,
        message,
        confirmLabel: t('medications.withdraw.confirm'),
        cancelLabel: t('medications.withdraw.decline'),
        destructive: true,
      })
    )
      await withdraw(shown, message);
  }
}
