import { joinParts } from '../format';
import { t } from '../i18n';
import { isReadable, titleOf, type BinderRecord, type Kind, type RecordData } from '../records';
import type { RecordList } from '../store';

/** A record, with any reasons to check it before acting on it. */
export type Entry<K extends Kind> = BinderRecord<K> & { cautions: string[] };

export interface Listing<K extends Kind> {
  entries: Entry<K>[];
  /** Why the list may not be whole. */
  warnings: string[];
  /** What to say in the place of a list that is known to be empty. */
  whenEmpty?: string;
}

type Conflicts = readonly BinderRecord<'conflict'>[];

export function entryOf<K extends Kind>(record: BinderRecord<K>, conflicts: Conflicts): Entry<K> {
  const isDisputed = conflicts.some(({ data }) => data.recordId === record.id);
  return { ...record, cautions: isDisputed ? [t('emergency.cautions.conflict')] : [] };
}

interface ListingRules<K extends Kind> {
  belongs?: (data: RecordData<K>) => boolean;
  /** What must be said beside the title of a record that is only named. */
  essentials?: (data: RecordData<K>) => string;
  whenEmpty?: string;
}

/** The records that belong in a list. One that would belong, had the other side of its conflict won, is named. */
export function listingOf<K extends Kind>(
  kind: K,
  { records, unreadable }: RecordList<K>,
  conflicts: Conflicts,
  { belongs = () => true, essentials, whenEmpty }: ListingRules<K> = {},
): Listing<K> {
  const entries = records.filter(({ data }) => belongs(data)).map((record) => entryOf(record, conflicts));
  const warnings = new Set(unreadable > 0 ? [t('common.unreadable', { count: unreadable })] : []);
  for (const { recordKind, recordId, lostData } of conflicts.map(({ data }) => data)) {
    if (recordKind !== kind || entries.some(({ id }) => id === recordId)) continue;
    if (!isReadable(kind, lostData) || !belongs(lostData)) continue;
    const title = joinParts(titleOf({ kind, data: lostData }), essentials?.(lostData));
    warnings.add(t('emergency.cautions.unlisted', { title }));
  }
  return { entries, warnings: [...warnings], whenEmpty: entries.length + warnings.size > 0 ? undefined : whenEmpty };
}
