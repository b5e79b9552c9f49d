import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { instantAt } from '../../dates';
import { inventFamily } from '../../demo';
import { EXPORT_SECTIONS, sectionLabel } from '../../exporting';
import { create, LIMITS, searchableValues, type Change, type Kind } from '../../records';
import type { Binder } from '../../store';
import { openTestStore } from '../../testing';
import { binderDocument, html, type BinderPrintOptions } from '..';

const NOW = instantAt('2027-01-06', '12:00');
const SAM = randomUUID();

async function binderWith(changes: Change[]): Promise<Binder> {
  const { binder } = openTestStore();
  await binder.write(changes);
  return binder;
}

function samWith(kind: Kind, rows: object[], profile = {}): Promise<Binder> {
  return binderWith([
    create('profile', SAM, SAM, { name: 'Sam', dateOfBirth: '2019-03-02', ...profile }),
    ...rows.map((data) => create(kind, randomUUID(), SAM, data as never)),
  ]);
}

async function printed(binder: Binder, options: Partial<BinderPrintOptions> = {}) {
  const defaults = { profileId: SAM, sections: EXPORT_SECTIONS, journal: {}, now: NOW, homeCountry: 'US' } as const;
  const { title, body } = await binderDocument(binder, { ...defaults, ...options });
  const headings = [...body.markup.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading);
  return { title, markup: body.markup, headings, text: body.markup.replace(/<.*?>/g, ' ').replace(/\s+/g, ' ') };
}

const { records, profileIds } = inventFamily({ now: new Date(NOW) });
const family = binderWith(records.map(({ kind, id, profileId, data }) => create(kind, id, profileId, data)));

it('holds everything that was typed when every section is ticked', async () => {
  const { title, markup } = await printed(await family, { profileId: profileIds[0] });
  const typed = records.flatMap(({ kind, data }) =>
    searchableValues(kind, data).filter(
      ({ field }) => !['phone', 'severity'].includes(field) && !(kind === 'profile' && field === 'name'),
    ),
  );
  expect(typed.length).toBeGreaterThan(500);
  expect(typed.filter(({ text }) => !markup.includes(html`${text}`.markup))).toEqual([]);
  expect(title).toBe('Care binder');
  expect(markup).not.toContain('only a selection');
});

it.each(EXPORT_SECTIONS)('holds %s alone when it alone is ticked, and says that it is a selection', async (section) => {
  const { headings, text } = await printed(await family, { profileId: profileIds[0], sections: [section] });
  expect(headings).toEqual([sectionLabel(section)]);
  expect(text).toContain(`only a selection, not the whole binder. It holds: ${sectionLabel(section)}.`);
});

it('takes the journal from the first minute of the first day to the last minute of the last', async () => {
  const entry = (note: string, date: string, time: string) => ({
    category: 'symptom',
    note,
    occurredAt: instantAt(date, time),
  });
  const binder = await samWith('journalEntry', [
    entry('before', '2026-12-30', '23:59'),
    entry('first', '2026-12-31', '00:00'),
    entry('last', '2027-01-02', '23:59'),
    entry('after', '2027-01-03', '00:00'),
  ]);
  const fractions: number[] = [];
  const { text, title } = await printed(binder, {
    journal: { from: '2026-12-31', to: '2027-01-02' },
    onProgress: (fraction) => void fractions.push(fraction),
  });
  expect(text.match(/before|first|last|after/g)).toEqual(['last', 'first']);
  expect(text).toContain('Journal (31 December 2026 to 2 January 2027)');
  expect(title).toBe('Selection from the care binder');
  expect(fractions).toEqual([0.5, 1]);
});

it('says which medications are current, to come and no longer taken', async () => {
  const dosing = { dose: '5 mg', frequency: 'Daily' };
  const binder = await samWith('medication', [
    { name: 'A', ...dosing, endDate: '2027-01-05' },
    { name: 'B', ...dosing, startDate: '2027-01-07' },
    { name: 'C', ...dosing },
  ]);
  const { text } = await printed(binder, { sections: ['medication'] });
  expect(text).toMatch(/C · CURRENT .* B · NOT STARTED YET .* A · NO LONGER TAKEN/);
});

it('gives a visit the status that the clock gives it', async () => {
  const binder = await samWith('visit', [
    { provider: 'Dr. Ahn', startsAt: '2027-01-01T10:00:00Z', status: 'upcoming' },
  ]);
  const { text } = await printed(binder, { sections: ['visit'] });
  expect(text).toContain('Status: Done');
  expect(text).not.toContain('Upcoming');
});

it('does not print an old "No known allergies" beside an allergy', async () => {
  const binder = await samWith('allergy', [{ substance: 'Peanut', severity: 'severe' }]);
  await binder.write([{ action: 'update', kind: 'profile', id: SAM, fields: { noKnownAllergies: true } }]);
  expect((await printed(binder)).text).not.toContain('No known allergies');
});

it('refuses more journal entries than one PDF holds, and names the limit', async () => {
  const binder = await samWith('journalEntry', []);
  const crowded = { ...binder, facetCounts: async () => ({ sleep: LIMITS.exportJournalEntries, symptom: 1 }) };
  await expect(printed(crowded)).rejects.toThrow('up to 20000 journal entries, and these dates have 20001');
});
