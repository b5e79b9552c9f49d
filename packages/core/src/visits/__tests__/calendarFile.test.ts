import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { calendarFileOf } from '..';
import { visit } from './fixtures';

function eventsIn(file) {
  return new ICAL.Component(ICAL.parse(file)).getAllSubcomponents('vevent').map((each) => new ICAL.Event(each));
}

test('a calendar reads the visit’s moment, place and reason, and none of its notes', () => {
  const booked = visit('2027-01-12T10:00', { location: '300 Longwood Ave, Boston', reason: 'EEG', notes: 'Private' });
  const file = calendarFileOf(booked, 'Sam');
  const [event] = eventsIn(file);

  expect([event.uid, event.summary, event.location, event.description]).toEqual([
    booked.id,
    'Sam: Dr. Patel',
    '300 Longwood Ave, Boston',
    'EEG',
  ]);
  expect([event.startDate, event.endDate].map(String)).toEqual(['2027-01-12T15:00:00Z', '2027-01-12T16:00:00Z']);
  expect(file).not.toContain('Private');
});

test('a rescheduled stay is the same event in a later version, with its own end', () => {
  const booked = visit('2027-01-12T10:00');
  const data = { ...booked.data, endsAt: '2027-01-14T17:00:00Z' };
  const moved = { ...booked, updatedAt: '2027-01-07T00:00:00.000Z', data };
  const [before, after] = [booked, moved].map((version) => eventsIn(calendarFileOf(version, 'Sam'))[0]);

  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
  expect(String(after.endDate)).toBe('2027-01-14T17:00:00Z');
});

test('whatever is typed stays the text of one event, on lines of at most 75 bytes', () => {
  const piece = fc.constantFrom(
    '\r\nEND:VEVENT\r\nBEGIN:VEVENT\r\n',
    '\r',
    ';',
    ',',
    '\\',
    'n',
    '左乙拉西坦',
    '👶',
    'دواء',
  );
  const typed = fc.array(piece, { minLength: 1, maxLength: 40 }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(typed, (location) => {
      const file = calendarFileOf(visit('2027-01-12T10:00', { location }), 'Sam');
      expect(eventsIn(file).map((event) => event.location)).toEqual([location.replace(/\r\n?/g, '\n')]);
      expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed())).toEqual([]);
    }),
    { seed: 6 },
  );
});
