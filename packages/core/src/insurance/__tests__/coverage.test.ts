import { expect, test } from 'vitest';

import { coverageOf, nextRank, plansByCoverage } from '..';

const plan = (data: object) => ({ data: { carrier: 'Evergreen', memberId: '1', ...data } });

test('a plan covers its first and its last day', () => {
  const year = { startsOn: '2026-01-01', endsOn: '2026-12-31' };
  const days = ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'];
  expect(days.map((day) => coverageOf(year, day))).toEqual(['later', 'current', 'current', 'past']);
});

test('a plan without dates is current, and the last to end leads the past ones', () => {
  const [older, undated, newer] = [plan({ endsOn: '2024-12-31' }), plan({}), plan({ endsOn: '2025-12-31' })];
  expect(plansByCoverage([older, undated, newer], '2026-06-01')).toEqual({
    current: [undated],
    later: [],
    past: [newer, older],
  });
});

test('a new plan starts with the first rank that no current plan has', () => {
  const plans = [plan({ rank: 'primary', endsOn: '2026-12-31' })];
  expect(nextRank(plans, '2026-12-31')).toBe('secondary');
  expect(nextRank(plans, '2027-01-01')).toBe('primary');
});
