import type { BinderRecord, Kind } from '@care-binder/core/records';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useRecord } from '@/hooks/useBinder';

/** The record as it was when a form opened. A sync must not change or close a form that someone is typing in. */
export function useOpenedRecord<K extends Kind>(
  kind: K,
  id: string | undefined,
): { record?: BinderRecord<K>; query: UseQueryResult<BinderRecord<K> | null> } {
  const query = useRecord(kind, id);
  const [record, setRecord] = useState<BinderRecord<K>>();
  if (!record && query.isSuccess && query.data && !query.isFetching) setRecord(query.data);
  return { record, query };
}
