import type { AnyRecord, BinderRecord, Change, FieldName, Kind } from '../records';

export interface RecordQuery<K extends Kind = Kind> {
  facet?: string;
  /** Fields that must equal these values. */
  where?: Partial<Record<FieldName<K>, string | number | boolean>>;
  /** Sort keys from `from`, up to but not including `before`. */
  from?: string;
  before?: string;
  /** Typed text. Every word must occur, ignoring case and accents. */
  search?: string;
  /** Against the kind's own order. */
  reversed?: boolean;
  limit?: number;
  offset?: number;
}

export interface RecordList<K extends Kind> {
  /** In the kind's order. */
  records: BinderRecord<K>[];
  /** Live records of the kind that this release cannot read. They are never left out silently. */
  unreadable: number;
}

export type Snapshot<K extends Kind> = { [Each in K]: RecordList<Each> };

export interface SearchGroup {
  kind: Kind;
  records: AnyRecord[];
  /** Whether the kind has matches beyond `records`. */
  more: boolean;
}

/** What screens may ask of the device's copy. Deleted records never appear. */
export interface Binder {
  get<K extends Kind>(kind: K, id: string): Promise<BinderRecord<K> | null>;
  /** With a `profileId` of null, across every profile. */
  list<K extends Kind>(profileId: string | null, kind: K, query?: RecordQuery<K>): Promise<RecordList<K>>;
  /** Several whole kinds in one statement, so that they agree with each other. */
  snapshot<K extends Kind>(profileId: string | null, kinds: readonly K[]): Promise<Snapshot<K>>;
  counts<K extends Kind>(profileId: string, kinds: readonly K[]): Promise<Record<K, number>>;
  facetCounts<K extends Kind>(profileId: string, kind: K, query?: RecordQuery<K>): Promise<Record<string, number>>;
  /** Kinds with no match are left out. */
  search(profileId: string, text: string, limitPerKind: number): Promise<SearchGroup[]>;
  /** The first few hundred of a kind in each profile, which suggestions are drawn from. */
  recent<K extends Kind>(kind: K): Promise<BinderRecord<K>[]>;
  /** All of the changes and their consequences, or none. Rejects data that `problemsOf` refuses. */
  write(changes: readonly Change[]): Promise<void>;
}
