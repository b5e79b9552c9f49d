import { expect, test } from 'vitest';

import { EMERGENCY_KINDS, KINDS } from '../../records';
import { sqlJsConnection } from '../../testing';
import { deviceWithProfile, KEPPRA } from './fixtures';

/** SQLite's plan for every statement that `work` runs. */
async function plansOf(work) {
  const sql = await sqlJsConnection();
  const plans = [];
  const device = await deviceWithProfile({
    connect: async () => ({
      exec: sql.exec,
      async all(statement, parameters) {
        plans.push(...(await sql.all(`EXPLAIN QUERY PLAN ${statement}`, parameters)).map(({ detail }) => detail));
        return sql.all(statement, parameters);
      },
    }),
  });
  plans.length = 0;
  await work(device, device.profile.id);
  return plans.join('\n');
}

test.each([
  ['a page', (binder, id) => binder.list(id, 'journalEntry', { limit: 50, before: '2027' }), 'records_in_order'],
  [
    'a facet’s page',
    (binder, id) => binder.list(id, 'journalEntry', { limit: 50, facet: 'sleep' }),
    'records_by_facet',
  ],
  ['a visit’s documents', (binder, id) => binder.list(id, 'document', { where: { visitId: id } }), 'records_marked'],
  ['the pinned documents', (binder, id) => binder.list(id, 'document', { where: { pinned: true } }), 'records_marked'],
  ['a snapshot', (binder, id) => binder.snapshot(id, EMERGENCY_KINDS), 'records_in_order'],
  ['a search', (binder, id) => binder.search(id, 'two words', 5), 'records_in_order'],
])('%s is read in order from one profile’s part of an index', async (_, query, index) => {
  const plans = await plansOf(({ binder }, id) => query(binder, id));
  expect(plans).toMatch(new RegExp(`SEARCH records USING INDEX ${index} \\(.*profile_id=\\?`));
  expect(plans).not.toMatch(/SCAN records|TEMP B-TREE FOR ORDER BY/);
});

test('counts never read the records', async () => {
  const plans = await plansOf(({ binder }, id) =>
    Promise.all([binder.counts(id, KINDS), binder.facetCounts(id, 'visit')]),
  );
  expect(plans).toContain('SEARCH tallies');
  expect(plans).not.toContain('records');
});

test('an edit and its sync scan neither the records nor the outbox', async () => {
  const plans = await plansOf(async ({ add, answer, fromElsewhere }) => {
    const medication = await add('medication', KEPPRA);
    await answer({ result: () => ({ status: 'refused', code: 'unavailable' }), changes: [fromElsewhere(medication)] });
    await answer({ changes: [fromElsewhere({ kind: 'medication', data: KEPPRA })] });
  });
  expect(plans).toContain('SEARCH outbox');
  expect(plans).not.toMatch(/SCAN (records|outbox)|TEMP B-TREE FOR ORDER BY/);
});
