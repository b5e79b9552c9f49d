import { t } from '@care-binder/core/i18n';
import { historyOf, stopMedication, type Medication } from '@care-binder/core/medications';

import { binder } from '@/db';
import { saveWithUndo } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';

export async function askToStop(medication: Medication): Promise<void> {
  const { name } = medication.data;
  const isSure = await confirm({
    title: t('medications.stop.title', { name }),
    message: t('medications.stop.message'),
    confirmLabel: t('medications.stop.confirm'),
  });
  if (!isSure) return;
  const { records } = await binder.list(medication.profileId, 'medication');
  const { changes, undo } = stopMedication(historyOf(medication, records), new Date().toISOString());
  await saveWithUndo(changes, undo, t('medications.stop.done', { name }));
}
