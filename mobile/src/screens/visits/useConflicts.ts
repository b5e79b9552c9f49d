import type { BinderRecord } from '@care-binder/core/records';

import { useRecords } from '@/hooks/useBinder';

/** The versions of a record that lost to another device. One read serves every record on the screen. */
export function useConflicts({ id, profileId }: BinderRecord): BinderRecord<'conflict'>[] {
  return useRecords(profileId, 'conflict').data?.records.filter(({ data }) => data.recordId === id) ?? [];
}
