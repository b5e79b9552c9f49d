import { lostVersionOf, type ConflictSides } from '@care-binder/core/conflicts';
import { isKnownKind, titleOf, type BinderRecord } from '@care-binder/core/records';

import { binder } from '@/db';
import { useBinderQuery } from '@/hooks/useBinder';

import { recordName } from './recordName';

/** Both versions, once the binder's own has been read, and the name of the record that they are versions of. */
export function useConflictSides(conflict: BinderRecord<'conflict'>): { sides?: ConflictSides; name: string } {
  const { recordKind, recordId } = conflict.data;
  const { data: current } = useBinderQuery('all', ['contested', recordKind, recordId], async () =>
    isKnownKind(recordKind) ? binder.get(recordKind, recordId) : null,
  );
  const lost = lostVersionOf(conflict);
  const named = current ?? (typeof lost === 'object' && lost);
  return {
    sides: current === undefined ? undefined : { conflict, current, lost },
    name: recordName(recordKind, named ? titleOf(named) : undefined),
  };
}
