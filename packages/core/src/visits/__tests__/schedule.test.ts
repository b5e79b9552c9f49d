import { describe, expect, test, vi } from 'vitest';

import {
  agendaOf,
  bringAlong,
  followUpOf,
  formatVisitEnd,
  formatVisitStart,
  groupVisits,
  isOver,
  nearestVisits,
  visitStatus,
} from '..';
import { findZones } from '../zones';
import { BOSTON, deviceIn, NOW, question, visit, visitData } from './fixtures';

deviceIn(BOSTON);

describe('status', () => {
  test('turns done at the start, whatever was stored', () => {
    const data = visitData('2027-01-06T09:00', { status: 'upcoming' });
    expect(visitStatus(data, '2027-01-06T13:59:59.999Z')).toBe('upcoming');
    expect(visitStatus(data, NOW)).toBe('done');
    expect(visitStatus(visitData('2027-02-01T09:00', { status: 'done' }), NOW)).toBe('upcoming');
  });

  test.each(['2026-01-01T09:00', '2028-01-01T09:00'])('stays cancelled for a visit at %s', (start) => {
    expect(visitStatus(visitData(start, { status: 'cancelled' }), NOW)).toBe('cancelled');
  });

  test('a visit is over at the clinic’s midnight, but a late one runs into the night', () => {
    expect(isOver(visitData('2027-01-05T09:00'), '2027-01-06T04:59:00Z')).toBe(false);
    expect(isOver(visitData('2027-01-05T09:00'), '2027-01-06T05:00:00Z')).toBe(true);
    expect(isOver(visitData('2027-01-05T23:30'), '2027-01-06T08:00:00Z')).toBe(false);
  });
});

describe('times', () => {
  test('a 10:00 visit in Boston names its zone in Denver, and not at home', () => {
    const data = visitData('2027-01-07T10:00');
    expect(formatVisitStart(data, NOW)).toMatch(/^Tomorrow, 10:00( AM)?$/i);
    vi.stubEnv('TZ', 'America/Denver');
    expect(formatVisitStart(data, NOW)).toMatch(/^Tomorrow, 10:00( AM)? EST$/i);
  });

  test('keeps the clinic’s day when the device is in the next one', () => {
    vi.stubEnv('TZ', 'Pacific/Auckland');
    expect(formatVisitStart(visitData('2027-01-06T10:00'), NOW)).toMatch(/^Today, 10:00/);
    expect(groupVisits([visit('2026-12-31T20:00')], NOW)[0].label).toBe('December 2026');
  });

  test('an end on another day carries its date', () => {
    const ending = (endsAt) => formatVisitEnd(visitData('2027-01-02T09:00', { endsAt }));
    expect(ending('2027-01-02T16:00:00Z')).toMatch(/^Until 11:00/);
    expect(ending('2027-01-04T16:00:00Z')).toMatch(/^Until 4 Jan 2027, 11:00/);
  });

  test('zones are found by city, country or name, and start with the home country’s', () => {
    expect(findZones('', 'US')[0].id).toBe(BOSTON);
    expect(findZones('detroit', 'GB')[0].id).toBe(BOSTON);
    expect(findZones('sao paulo', 'US')[0].id).toBe('America/Sao_Paulo');
    expect(findZones('America/Los_Angeles', 'US')[0].name).toBe('Pacific Time');
    expect(findZones('atlantis', 'US')).toEqual([]);
  });
});

test('the history is today, then upcoming soonest first, then the past by month', () => {
  const at = (start, fields?) => visit(start, { reason: start, ...fields });
  const groups = groupVisits(
    [
      at('2026-11-02T09:00'),
      at('2027-03-01T09:00'),
      at('2027-01-06T15:00'),
      at('2027-01-05T09:00'),
      at('2027-01-07T09:00'),
      at('2027-01-06T08:00'),
      at('2026-11-20T09:00'),
      at('2026-12-30T09:00', { type: 'admission', endsAt: '2027-01-08T16:00:00Z' }),
    ],
    NOW,
  );
  expect(groups.map(({ label, records }) => [label, ...records.map(({ data }) => data.reason)])).toEqual([
    ['Today', '2026-12-30T09:00', '2027-01-06T08:00', '2027-01-06T15:00'],
    ['Upcoming', '2027-01-07T09:00', '2027-03-01T09:00'],
    ['January 2027', '2027-01-05T09:00'],
    ['November 2026', '2026-11-20T09:00', '2026-11-02T09:00'],
  ]);
});

describe('the agenda', () => {
  const past = visit('2027-01-05T09:00');
  const inRoom = visit('2027-01-06T08:55');
  const cancelled = visit('2027-01-07T09:00', { status: 'cancelled' });
  const next = visit('2027-01-08T09:00');
  const later = visit('2027-02-08T09:00');
  const visits = [later, past, next, cancelled, inRoom];
  const texts = (questions) => questions.map(({ data }) => data.text);

  test('questions left by a past, cancelled or deleted visit are in the pool; those of today’s visit are not', () => {
    const questions = [
      question('loose'),
      question('past', { visitId: past.id }),
      question('cancelled', { visitId: cancelled.id }),
      question('deleted', { visitId: 'gone' }),
      question('in the room', { visitId: inRoom.id }),
      question('answered', { visitId: past.id, status: 'answered' }),
    ];
    const { pool, ahead } = agendaOf({ visits, questions }, NOW);
    expect(texts(pool)).toEqual(['loose', 'past', 'cancelled', 'deleted']);
    expect(ahead.map((planned) => texts(planned.questions))).toEqual([['in the room'], [], []]);
  });

  test('the next visit has not started and is not cancelled, and the Binder shows it after today’s', () => {
    const agenda = agendaOf({ visits, questions: [] }, NOW);
    expect(agenda.next).toBe(next);
    expect(nearestVisits(agenda, NOW).map((planned) => planned.visit)).toEqual([inRoom, next]);
  });
});

test('a follow-up copies who and where, is an appointment after a stay, and takes only open questions', () => {
  const stay = visit('2027-01-02T09:00', { type: 'surgery', location: 'Ward 4', reason: 'Shunt', notes: 'Went well' });
  expect(followUpOf(stay)).toEqual({
    provider: 'Dr. Patel',
    location: 'Ward 4',
    timeZone: BOSTON,
    type: 'appointment',
    followsId: stay.id,
  });
  const [open, answered] = [question('Bath?'), question('School?', { status: 'answered' })];
  expect(bringAlong([open, answered], 'new')).toMatchObject([{ id: open.id, fields: { visitId: 'new' } }]);
});
