import type { SyncRecord } from '../api/sync';
import { sameJson } from '../sync/merge';

export interface AuthorOptions {
  /** Milliseconds since 1970, by this device's own clock. */
  now(): number;
  /** A short random name, which must differ at every call. */
  newDeviceId(): string;
}

/** This launch of the app, as the maker of edits. Nothing here is stored, and no form outlives it. */
export class Author {
  readonly now: () => number;
  private readonly newDeviceId: () => string;
  private id?: string;
  /** By record, the field values last written here, so that an autosave is never taken for another device's edit. */
  private readonly written = new Map<string, Record<string, unknown>>();

  constructor({ now, newDeviceId }: AuthorOptions) {
    this.now = now;
    this.newDeviceId = newDeviceId;
  }

  get deviceId(): string {
    return (this.id ??= this.newDeviceId());
  }

  /** For when edits are thrown away: their counts may have reached the server, and must never name other content. */
  takeNewId(): void {
    this.id = undefined;
  }

  forgetAll(): void {
    this.takeNewId();
    this.written.clear();
  }

  fieldsWritten(id: string): Record<string, unknown> {
    return this.written.get(id) ?? {};
  }

  remember(id: string, fields: Record<string, unknown>): void {
    this.written.set(id, fields);
  }

  /** Once another device has changed a field, a later return to this device's value is that device's doing too. */
  notice({ id, deleted, data }: SyncRecord): void {
    const fields = this.written.get(id);
    if (!fields || deleted) return;
    this.written.set(id, Object.fromEntries(Object.entries(fields).filter(([name, is]) => sameJson(is, data[name]))));
  }
}
