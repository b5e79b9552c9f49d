import { calendarDateOf } from '@care-binder/core/dates';
import { joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import {
  dosingOf,
  rivalsOf,
  scheduleAfter,
  stopMedication,
  timingOf,
  type Medication,
} from '@care-binder/core/medications';

import { saveWithUndo } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';

import { readHistory } from './useHistory';

export async function askToStop(medication: Medication): Promise<void> {
  const { name } = medication.data;
  const today = calendarDateOf(new Date());
  const history = await readHistory(medication);
  const foreseen = stopMedication(medication, history, new Date().toISOString()).changes;
  const ending = history.filter((entry) => foreseen.some(({ id }) => id === entry.id));
  const words = rivalsOf(medication, history, today).length > 0 ? 'medications.stopOne' : 'medications.stop';
  const isSure = await confirm({
    title: t(`${words}.title`, { name }),
    message: t(`${words}.message`, {
      ending: ending.map(({ data }) => joinParts(dosingOf(data), timingOf(data, today))).join('; '),
      schedule: scheduleAfter(foreseen, history, today),
    }),
    confirmLabel: t('medications.stop.confirm'),
  });
  if (!isSure) return;
  const { changes, undo } = stopMedication(medication, await readHistory(medication), new Date().toISOString());
  await saveWithUndo(changes, undo, t(`${words}.done`, { name }));
}
