import { afterEach, describe, expect, it, vi } from 'vitest';

import type { RecordData } from '../../records';
import { recentJournalQuery, trendOf } from '../trends';

const entry = (occurredAt: string, more: Partial<RecordData<'journalEntry'>>) => ({
  data: { category: 'symptom' as const, occurredAt, ...more },
});

afterEach(() => vi.unstubAllEnvs());

describe('the 14-day trend', () => {
  it('leaves a day with no entry as a gap, and keeps a recorded zero', () => {
    const days = trendOf([entry('2027-01-06T12:00', { severity: 0 }), entry('2027-01-04T12:00', {})], '2027-01-06');
    expect(days.slice(-3)).toEqual([
      { date: '2027-01-04', severity: {} },
      { date: '2027-01-05', severity: {} },
      { date: '2027-01-06', severity: { symptom: 0 } },
    ]);
  });

  it('takes each category’s highest severity and adds up sleep', () => {
    const noon = '2027-01-06T12:00';
    const entries = [
      entry(noon, { severity: 7 }),
      entry(noon, { severity: 2 }),
      entry(noon, { category: 'behavior', severity: 3 }),
      entry(noon, { category: 'sleep', sleepHours: 8.1 }),
      entry(noon, { category: 'sleep', sleepHours: 0.2 }),
      entry('2026-12-23T12:00', { severity: 9 }),
    ];
    expect(trendOf(entries, '2027-01-06').filter((day) => day.severity.symptom)).toEqual([
      { date: '2027-01-06', severity: { symptom: 7, behavior: 3 }, sleepHours: 8.3 },
    ]);
  });

  it('has 14 distinct days when the clocks go back, and puts both 01:06s on that day', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const naps = ['2026-11-01T01:06:00-07:00', '2026-11-01T01:06:00-08:00', '2026-11-01T23:30:00-08:00'];
    const days = trendOf(
      naps.map((moment) => entry(moment, { category: 'sleep', sleepHours: 1 })),
      '2026-11-05',
    );
    expect(new Set(days.map(({ date }) => date)).size).toBe(14);
    expect(days.filter((day) => day.sleepHours)).toEqual([{ date: '2026-11-01', severity: {}, sleepHours: 3 }]);
    expect(recentJournalQuery('2026-11-05')).toEqual({
      from: '2026-10-23T07:00:00.000Z',
      before: '2026-11-06T08:00:00.000Z',
    });
  });

  it('has 14 distinct days where the clocks skip midnight', () => {
    vi.stubEnv('TZ', 'America/Santiago');
    expect(new Set(trendOf([], '2026-09-10').map(({ date }) => date)).size).toBe(14);
  });
});
