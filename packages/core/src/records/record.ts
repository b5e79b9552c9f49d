import type { Instant } from '../dates';
import { definitionOf, type Kind, type RecordData } from './registry';

/** Set by the server once a document's bytes have arrived. */
export interface StoredFile {
  sizeBytes: number;
  sha256: string;
}

/** A live record whose data has passed its kind's schema. */
export interface BinderRecord<K extends Kind = Kind> {
  id: string;
  kind: K;
  profileId: string;
  updatedAt: Instant;
  data: RecordData<K>;
  file?: StoredFile;
}

/** A record of any kind, which narrows on `kind`. */
export type AnyRecord = { [K in Kind]: BinderRecord<K> }[Kind];

export function titleOf<K extends Kind>({ kind, data }: Pick<BinderRecord<K>, 'kind' | 'data'>): string {
  return definitionOf(kind).title(data);
}
