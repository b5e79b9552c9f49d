import fc from 'fast-check';
import { expect, test } from 'vitest';

import { wallTimeOf } from '..';

const ZONES = [undefined, 'America/St_Johns', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'Europe/London', 'Pacific/Apia'];

test('the wall clock agrees with Intl in any zone and on any day', () => {
  const moments = fc.date({ min: new Date('1990-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
  const agrees = fc.property(moments, fc.constantFrom(...ZONES), (moment, timeZone) => {
    const { date, time } = wallTimeOf(moment.toISOString(), timeZone);
    expect(`${date} ${time}`).toBe(moment.toLocaleString('sv-SE', { timeZone }).slice(0, 16));
  });
  fc.assert(agrees, { seed: 2027, numRuns: 300 });
});

test('a zone that the device does not know gives the device’s own clock', () => {
  expect(wallTimeOf('2027-01-06T23:30:00Z', 'Mars/Olympus')).toEqual(wallTimeOf('2027-01-06T23:30:00Z'));
});
