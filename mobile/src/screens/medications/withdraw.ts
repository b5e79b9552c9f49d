import { calendarDateOf } from '@care-binder/core/dates';
import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import {
  displacedBy,
  dosingWithStrength,
  isCurrent,
  withdrawEntry,
  type Medication,
} from '@care-binder/core/medications';

import { saveWithUndo } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';

import { readHistory } from './useHistory';

function askToGoBack({ data }: Medication): Promise<boolean> {
  return confirm({
    title: t('medications.withdraw.title'),
    message: t('medications.withdraw.message', { dosing: dosingWithStrength(data) }),
    confirmLabel: t('medications.withdraw.confirm'),
    destructive: true,
  });
}

/** Deletes an entry. It asks first if that changes today's dose to another. */
export async function withdraw(shown: Medication): Promise<void> {
  const today = calendarDateOf(new Date());
  const displaced = displacedBy(shown, await readHistory(shown), today);
  if (displaced && isCurrent(shown, today) && !(await askToGoBack(displaced))) return;

  // The screen may be an edit behind, and undo must bring back what was really deleted.
  const history = await readHistory(shown);
  const { changes, undo } = withdrawEntry(
    history.find(({ id }) => id === shown.id)!,
    history,
    today,
  );
  const deleted = t('common.deleted', { kind: kindLabel('medication', 'one') });
  await saveWithUndo(changes, undo, displaced ? t('medications.change.cancelled') : deleted);
}
