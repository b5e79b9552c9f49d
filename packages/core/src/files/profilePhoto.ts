import type { RecordData } from '../records';

/** A profile's photo travels as a document, which lists, counts and searches leave out. Other kinds pass through. */
export function withoutProfilePhoto<Item extends { id: string }>(
  records: readonly Item[],
  profile: Pick<RecordData<'profile'>, 'photoKey'> | undefined,
): Item[] {
  return records.filter(({ id }) => id !== profile?.photoKey);
}
