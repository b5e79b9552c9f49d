import { describe, expect, it } from 'vitest';

import { assistantSummary } from '../../api';
import { inventFamily } from '../../demo';
import { create } from '../../records';
import { openTestStore } from '../../testing';
import { readAssistantSummary } from '../assistant';

describe('the assistant’s summary', () => {
  it('holds the age, ongoing diagnoses, current medications and 14 days of categories, and nothing else', async () => {
    const { records, profileIds } = inventFamily({ now: new Date('2027-01-06T23:00') });
    const { binder } = await openTestStore();
    await binder.write(records.map(({ kind, id, profileId, data }) => create(kind, id, profileId, data)));

    const summary = await readAssistantSummary(binder, profileIds[0]!, '2027-01-06');

    expect(assistantSummary.parse(summary).ageYears).toBe(7);
    expect(summary.diagnoses).toContain('Hydrocephalus with VP shunt');
    expect(summary.diagnoses).not.toContain('Patent ductus arteriosus');
    expect(summary.medications).toHaveLength(12);
    expect(summary.medications).not.toContain('Melatonin');
    expect(summary.medications).not.toContain('Azithromycin');
    // The invented family writes three entries on 12 of the 14 days, and one question.
    expect(summary.journalCategories).toHaveLength(37);
    expect(JSON.stringify(summary)).not.toMatch(/Maya|mL|2019/);
  });
});
