import { afterEach, expect, test, vi } from 'vitest';

import { instantAt, wallTimeOf } from '../../dates';
import {
  describeFields,
  dialUrl,
  formatAge,
  formatLongDate,
  formatPhone,
  formatTime,
  formatWeekday,
  keepAmountsWhole,
  keepAmountsWholeAcross,
} from '..';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('a birth date is the same day in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(`${formatWeekday('2019-03-02')} ${formatLongDate('2019-03-02')}`).toBe('Sat 2 March 2019');
});

test.each([
  ['2027-01-06', '0 days'],
  ['2026-11-07', '60 days'],
  ['2025-01-07', '23 months'],
  ['2025-01-06', '2 years'],
  ['2019-03-02', '7 years'],
])('someone born on %s is %s old on 6 January 2027', (born, age) => expect(formatAge(born, '2027-01-06')).toBe(age));

test('a clinic’s time keeps its clock and names its zone only when the device is elsewhere', () => {
  const tenInBoston = instantAt('2027-01-12', '10:00', 'America/New_York');
  vi.stubEnv('TZ', 'America/Denver');
  expect(formatTime(tenInBoston, 'America/New_York')).toMatch(/^10:00( AM)? EST$/i);
  vi.stubEnv('TZ', 'America/Toronto');
  expect(formatTime(tenInBoston, 'America/New_York')).toMatch(/^10:00( AM)?$/i);
});

test('a zone that the device does not know falls back to its own clock', () => {
  vi.stubEnv('TZ', 'UTC');
  expect(wallTimeOf('2027-01-12T15:00:00Z', 'Nowhere/Land')).toEqual({ date: '2027-01-12', time: '15:00' });
});

test('a number is familiar at home, international abroad, and dialled with its extension', () => {
  const number = { phone: '+12065550142', extension: '12' };
  expect(formatPhone(number, 'US')).toBe('(206) 555-0142 ext. 12');
  expect(formatPhone(number, 'DE')).toBe('+1 206 555 0142 ext. 12');
  expect(dialUrl(number)).toBe('tel:+12065550142,,12');
});

test.each([
  'Give 2.5~mL (5~mg) twice a day',
  '100~MG/5~ml',
  '1~1/2~tablets or ½~capsule',
  '10~000~units, 50~µg, 2~puffs',
  '2 March, 3 girls, 5 long days, EVM 4402 1187',
])('a line cannot break at the ~ in “%s”', (marked) => {
  expect(keepAmountsWhole(marked.replaceAll('~', ' '))).toBe(marked.replaceAll('~', '\u00a0'));
});

test('an amount stays whole when only its number is highlighted', () => {
  expect(keepAmountsWholeAcross(['Give ', '7.5', ' mL now'])).toEqual(['Give ', '7.5', '\u00a0mL now']);
});

test('a record is described by its filled fields, with a severity of zero among them', () => {
  const fields = describeFields('journalEntry', { category: 'symptom', severity: 0, tags: ['a', 'b'], note: '' }, 'US');
  expect(fields.map(({ value }) => value)).toEqual(['Symptom', '0', 'a, b']);
});
