import { calendarDateOf } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import {
  dosingWithStrength,
  isCurrent,
  rivalsOf,
  stopMedication,
  type Medication,
} from '@care-binder/core/medications';

import { saveWithUndo } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';

import { readHistory } from './useHistory';

export async function askToStop(medication: Medication): Promise<void> {
  const { name } = medication.data;
  const today = calendarDateOf(new Date());
  const rivals = rivalsOf(medication, await readHistory(medication), today).filter((rival) => isCurrent(rival, today));
  const staying = rivals.map(({ data }) => dosingWithStrength(data)).join('; ');
  const words = staying ? 'medications.stopOne' : 'medications.stop';
  const isSure = await confirm({
    title: t(`${words}.title`, { name }),
    message: t(`${words}.message`, { ending: dosingWithStrength(medication.data), staying }),
    confirmLabel: t('medications.stop.confirm'),
  });
  if (!isSure) return;
  const { changes, undo } = stopMedication(medication, await readHistory(medication), new Date().toISOString());
  await saveWithUndo(changes, undo, t(`${words}.done`, { name }));
}
