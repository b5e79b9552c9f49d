import { historyOf, type Medication } from '@care-binder/core/medications';

import { binder } from '@/db';
import { useRecords } from '@/hooks/useBinder';

/** The entries linked to this one, oldest first. Undefined until they are read. */
export function useHistory(profileId: string, id: string | undefined): Medication[] | undefined {
  const all = useRecords(profileId, 'medication').data?.records;
  const medication = all?.find((each) => each.id === id);
  return all && medication && historyOf(medication, all);
}

/** The same, read afresh, for a write to start from. */
export async function readHistory(shown: Medication): Promise<Medication[]> {
  const { records } = await binder.list(shown.profileId, 'medication');
  return historyOf(records.find(({ id }) => id === shown.id) ?? shown, records);
}
