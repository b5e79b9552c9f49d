import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, vi } from 'vitest';

export { deviceWithProfile } from '../../store/__tests__/fixtures';

/** 9:00 on a Wednesday in Boston. */
export const NOW = '2027-01-06T14:00:00.000Z';
export const BOSTON = 'America/New_York';

export function deviceIn(zone) {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());
}

export function record(kind, data) {
  return { id: randomUUID(), kind, profileId: 'sam', updatedAt: NOW, data };
}

/** `start` is on Boston's winter clock. */
export function visitData(start, fields = {}) {
  return { provider: 'Dr. Patel', startsAt: `${start}:00-05:00`, timeZone: BOSTON, ...fields };
}

export const visit = (start, fields?) => record('visit', visitData(start, fields));

export const question = (text, fields = {}) =>
  record('question', { text, status: 'open', source: 'manual', ...fields });
