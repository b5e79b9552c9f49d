import { createHash, randomUUID } from 'node:crypto';

import { createApi, type Api, type SyncRecord } from '@care-binder/core/api';
import { inventFamily, type FamilyOptions, type InventedFamily } from '@care-binder/core/demo';
import { LIMITS, type Kind, type RecordData } from '@care-binder/core/records';

import type { Server } from './server';

type Content = Pick<SyncRecord, 'id' | 'kind' | 'profileId' | 'data'> & Partial<Pick<SyncRecord, 'clock'>>;

const SEEDING_DEVICE = 'seeding';

/** An account as another device sees it, through the HTTP API. */
export class Account {
  readonly password = 'correct horse battery';
  readonly api: Api;

  constructor(
    readonly server: Pick<Server, 'url'>,
    readonly email = `${randomUUID()}@example.com`,
    public token = '',
  ) {
    this.api = createApi({ baseUrl: server.url, token: () => this.token });
  }

  /** The same account and session, reached through another server. */
  at(server: Pick<Server, 'url'>): Account {
    return new Account(server, this.email, this.token);
  }

  async signUp(): Promise<this> {
    const { email, password } = this;
    this.token = (await this.api.signUp({ email, password, disclaimerAcceptedAt: new Date().toISOString() })).token;
    return this;
  }

  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { authorization: `Bearer ${this.token}`, ...init.headers };
    return fetch(this.server.url + path, { ...init, headers });
  }

  async subscribe(active = true): Promise<void> {
    await this.api.setEntitlement({ active });
  }

  /** Resolves to the new profile's id. */
  async addProfile(fields: Partial<RecordData<'profile'>> = {}): Promise<string> {
    const id = randomUUID();
    const data = { name: 'Sam', dateOfBirth: '2019-03-02', ...fields };
    await this.push([nextVersion({ id, kind: 'profile', profileId: id, data })]);
    return id;
  }

  /** Resolves to the new record's id. */
  async add<K extends Kind>(profileId: string, kind: K, data: RecordData<K>): Promise<string> {
    const id = randomUUID();
    await this.push([nextVersion({ id, kind, profileId, data })]);
    return id;
  }

  /** Subscribes when the family needs it. `files` is how many documents get their bytes. */
  async addFamily({ files = 0, ...options }: FamilyOptions & { files?: number } = {}): Promise<InventedFamily> {
    const family = inventFamily({ sha256: (bytes) => createHash('sha256').update(bytes).digest('hex'), ...options });
    if (family.profileIds.length > 1) await this.subscribe();
    await this.push(family.records);
    for (const [id, bytes] of [...family.files].slice(0, files)) await this.upload(id, bytes);
    return family;
  }

  async edit(id: string, fields: object): Promise<void> {
    const current = await this.record(id);
    await this.push([nextVersion({ ...current, data: { ...current.data, ...fields } })]);
  }

  async remove(id: string): Promise<void> {
    await this.push([{ ...nextVersion(await this.record(id)), data: {}, deleted: true }]);
  }

  /** Sends the bytes of a document that was added. */
  async upload(id: string, bytes: Uint8Array): Promise<void> {
    const body = new FormData();
    body.set('id', id);
    body.set('file', new Blob([bytes as Uint8Array<ArrayBuffer>]), 'file');
    const response = await this.fetch('/documents', { method: 'POST', body });
    const reply = await response.text();
    if (!response.ok) throw new Error(`The upload was refused: ${reply}`);
  }

  async push(records: readonly SyncRecord[]): Promise<void> {
    let cursor: string | null = null;
    for (let from = 0; from < records.length; from += LIMITS.syncChanges) {
      const changes = records.slice(from, from + LIMITS.syncChanges);
      const reply = await this.api.sync({ cursor, changes });
      const refused = reply.results.find(({ status }) => status === 'refused');
      if (refused) throw new Error(`A record was refused: ${JSON.stringify(refused)}`);
      cursor = reply.cursor;
    }
  }

  /** The live records that the server holds now. */
  async records(kind?: Kind): Promise<SyncRecord[]> {
    const latest = new Map<string, SyncRecord>();
    for (let cursor: string | null = null, more = true; more;) {
      const reply = await this.api.sync({ cursor, changes: [] });
      for (const record of reply.changes) latest.set(record.id, record);
      ({ cursor, more } = reply);
    }
    return [...latest.values()].filter((record) => !record.deleted && (!kind || record.kind === kind));
  }

  async record(id: string): Promise<SyncRecord> {
    const record = (await this.records()).find((each) => each.id === id);
    if (!record) throw new Error(`The server has no record ${id}`);
    return record;
  }
}

function nextVersion({ id, kind, profileId, data, clock }: Content): SyncRecord {
  const count = (clock?.[SEEDING_DEVICE] ?? 0) + 1;
  return {
    id,
    kind,
    profileId,
    data,
    updatedAt: new Date().toISOString(),
    deleted: false,
    clock: { ...clock, [SEEDING_DEVICE]: count },
    edit: [SEEDING_DEVICE, count],
  };
}
