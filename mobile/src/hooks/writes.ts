import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { remove, replace, type BinderRecord, type Change } from '@care-binder/core/records';

import { binder } from '@/db';
import { toast } from '@/stores/toast';

export { randomUUID as newId } from 'expo-crypto';

/** Writes in one transaction. A failure is shown, and the answer is false. */
export async function save(changes: readonly Change[]): Promise<boolean> {
  try {
    await binder.write(changes);
    return true;
  } catch (error) {
    toast(t('common.saveFailed', { reason: (error as Error).message }));
    return false;
  }
}

export async function saveWithUndo(
  changes: readonly Change[],
  undo: readonly Change[],
  message: string,
): Promise<boolean> {
  const isSaved = await save(changes);
  if (isSaved) toast(message, { label: t('common.undo'), run: () => void save(undo) });
  return isSaved;
}

export async function deleteWithUndo(shown: BinderRecord): Promise<boolean> {
  // The screen may be an edit behind, and undo must bring back what was really deleted.
  const record = (await binder.get(shown.kind, shown.id)) ?? shown;
  return saveWithUndo(
    [remove(record)],
    [replace(record)],
    t('common.deleted', { kind: kindLabel(record.kind, 'one') }),
  );
}
