import { createHash } from 'node:crypto';

import { fileTypeFromBuffer } from 'file-type';
import { describe, expect, it } from 'vitest';

import { calendarDateOf } from '../../dates';
import { problemsOf } from '../../records';
import { inventFamily } from '..';

const now = new Date('2027-01-06T15:00:00Z');
const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const usual = inventFamily({ now, sha256 });
const heavy = inventFamily({ now, size: 'heavy' });
const countOf = (family: typeof usual, kind: string) => family.records.filter((each) => each.kind === kind).length;

describe('the invented family', () => {
  it('has the documented sizes', () => {
    const kinds = ['profile', 'visit', 'document'];
    expect([...kinds, 'journalEntry'].map((kind) => countOf(usual, kind))).toEqual([1, 40, 30, 500]);
    expect(kinds.map((kind) => countOf(heavy, kind))).toEqual([3, 600, 1000]);
    expect(new Set(heavy.records.map(({ id }) => id)).size).toBe(20_000);
  });

  it('holds only records that a form would accept', () => {
    const today = calendarDateOf(now);
    expect(heavy.records.filter(({ kind, data }) => problemsOf(kind, data, today))).toEqual([]);
  });

  it('links only to records that exist', () => {
    const ids = new Set(usual.records.map(({ id }) => id));
    const links = usual.records
      .flatMap(({ data }) => Object.entries(data))
      .filter(([name]) => /(visit|contact|follows|replaces|Document)Id$/.test(name));
    expect(links.length).toBeGreaterThan(50);
    expect(links.filter(([, id]) => !ids.has(id as string))).toEqual([]);
  });

  it('has no journal entry in the future or before birth', () => {
    const born = heavy.records.find((record) => record.kind === 'profile')!.data.dateOfBirth;
    const moments = heavy.records.flatMap((record) => (record.kind === 'journalEntry' ? record.data.occurredAt : []));
    expect(moments.filter((moment) => moment > now.toISOString() || moment < born)).toEqual([]);
  });

  it('gives each document a file of its stated type, size and hash', async () => {
    for (const { id, data } of usual.records.filter((record) => record.kind === 'document')) {
      const file = usual.files.get(id)!;
      const mimeType = (await fileTypeFromBuffer(file))?.mime;
      expect(data).toMatchObject({ mimeType, sizeBytes: file.length, sha256: sha256(file) });
    }
  });

  it('is the same for the same seed, and has other ids for another', () => {
    expect(inventFamily({ now, sha256 })).toEqual(usual);
    expect(inventFamily({ now, seed: 2 }).profileIds).not.toEqual(usual.profileIds);
  });
});
