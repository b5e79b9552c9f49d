import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { SyncRecord } from '@care-binder/core/api';

type Data = SyncRecord['data'];

export function record(kind: string, profileId: string, data: Data, id: string = randomUUID()): SyncRecord {
  return {
    id,
    kind,
    profileId,
    updatedAt: '2020-01-01T00:00:00.000Z',
    deleted: false,
    clock: { a: 1 },
    edit: ['a', 1],
    data,
  };
}

export function profile(id: string = randomUUID()): SyncRecord {
  return record('profile', id, { name: 'Sam', dateOfBirth: '2019-03-02' }, id);
}

export const allergy = (of: SyncRecord, substance = 'Penicillin') =>
  record('allergy', of.id, { substance, severity: 'severe' });

export const entry = (of: SyncRecord, note = 'Calm') =>
  record('journalEntry', of.id, { category: 'symptom', occurredAt: '2020-01-01T00:00:00Z', note });

export const pdf = (size = 2000) => Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size - 9)]);

export function document(of: SyncRecord, bytes: Buffer): SyncRecord {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const about = { title: 'Labs', category: 'lab', docDate: '2020-01-01' };
  return record('document', of.id, { ...about, mimeType: 'application/pdf', sizeBytes: bytes.length, sha256 });
}

/** The next version, made by `device` a second later. With null it is a delete marker. */
export function edited(from: SyncRecord, fields: Data | null, device = 'a'): SyncRecord {
  const count = (from.clock[device] ?? 0) + 1;
  return {
    ...from,
    updatedAt: new Date(Date.parse(from.updatedAt) + 1000).toISOString(),
    clock: { ...from.clock, [device]: count },
    edit: [device, count],
    deleted: !fields,
    data: fields ? { ...from.data, ...fields } : {},
  };
}

/** The body and headers of `POST /documents`. */
export function uploadForm(id: string, bytes: Buffer) {
  const part = (name: string) => `--edge\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  const head = `${part('"id"')}${id}\r\n${part('"file"; filename="a"')}`;
  return {
    headers: { 'content-type': 'multipart/form-data; boundary=edge' },
    body: Buffer.concat([Buffer.from(head), bytes, Buffer.from('\r\n--edge--\r\n')]),
  };
}
