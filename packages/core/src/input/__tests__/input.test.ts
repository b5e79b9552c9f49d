import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { shiftDate } from '../../dates';
import { formatClockTime, formatDate, formatLongDate, formatWeight } from '../../format';
import { dateOrderOf, isUnreadable, readDate, readNumber, readPhone, readTime, readWeight } from '..';

const today = '2027-01-06';
const seeded = { seed: 2027, numRuns: 300 };
const refusal = (cause: RegExp) => ({ problem: expect.stringMatching(cause) });

describe('dates', () => {
  test.each([
    ['2019-03-02', 'monthFirst', '2019-03-02'],
    ['2019-03-02', 'dayFirst', '2019-03-02'],
    ['3/2/2019', 'monthFirst', '2019-03-02'],
    ['3/2/2019', 'dayFirst', '2019-02-03'],
    ['12.3.2018', 'dayFirst', '2018-03-12'],
    ['2 March 2019', 'monthFirst', '2019-03-02'],
    ['Sat, March 2nd, 2019', 'dayFirst', '2019-03-02'],
    [' 2-SEPT-19 ', 'monthFirst', '2019-09-02'],
    ['3/2/85', 'monthFirst', '1985-03-02'],
    ['03022019', 'monthFirst', '2019-03-02'],
    ['20122019', 'dayFirst', '2019-12-20'],
    ['19052011', 'dayFirst', '2011-05-19'],
    ['20190302', 'monthFirst', '2019-03-02'],
    ['٢٠١٩/٣/٢', 'dayFirst', '2019-03-02'],
    ['Yesterday', 'dayFirst', '2027-01-05'],
  ] as const)('%s on a %s device is %s', (typed, order, date) => {
    expect(readDate(typed, order, today)).toBe(date);
  });

  test('day and month are never swapped to make a date work', () => {
    expect(readDate('13/2/2019', 'monthFirst', today)).toEqual(refusal(/MM\/DD\/YYYY/));
    expect(readDate('2/13/2019', 'dayFirst', today)).toEqual(refusal(/DD\/MM\/YYYY/));
  });

  test.each(['29 Feb 2019', '12 Jan', 'March 2019', '3/2/219', 'soon', '1/2/2019/4'])('%s is refused', (typed) => {
    expect(isUnreadable(readDate(typed, 'dayFirst', today))).toBe(true);
  });

  test('the order comes from the locale', () => {
    expect(['en-US', 'en-GB', 'de-DE', 'ja-JP'].map(dateOrderOf)).toEqual([
      'monthFirst',
      'dayFirst',
      'dayFirst',
      'yearFirst',
    ]);
  });

  test('every date that the app shows reads back as itself on any device', () => {
    const orders = fc.constantFrom('dayFirst', 'monthFirst', 'yearFirst');
    const readsBack = fc.property(fc.integer({ min: -40_000, max: 10_000 }), orders, (days, order) => {
      const date = shiftDate(today, days);
      for (const shown of [date, formatDate(date), formatLongDate(date)])
        expect(readDate(shown, order, today)).toBe(date);
    });
    fc.assert(readsBack, seeded);
  });
});

describe('times', () => {
  test.each([
    ['10', '10:00'],
    ['2.30 pm', '14:30'],
    ['930', '09:30'],
    ['1430', '14:30'],
    ['14h30', '14:30'],
    ['12am', '00:00'],
    ['12:05 P.M.', '12:05'],
    ['noon', '12:00'],
  ])('%s is %s', (typed, time) => expect(readTime(typed)).toBe(time));

  test.each(['25:00', '9:75', '14 am', 'later', ''])('"%s" is refused', (typed) => {
    expect(readTime(typed)).toEqual(refusal(/Enter a time/));
  });

  test('every time that the app shows reads back as itself', () => {
    const readsBack = fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
      const time = [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
      expect(readTime(formatClockTime(time))).toBe(time);
    });
    fc.assert(readsBack, seeded);
  });
});

describe('numbers and weights', () => {
  test('a comma is a decimal mark', () => {
    expect([readNumber('9,5'), readWeight('12,5', 'kg')]).toEqual([9.5, 12.5]);
  });

  test.each([
    ['44', 'lb', '20 kg (44 lb)'],
    ['44 lbs', 'kg', '20 kg (44 lb)'],
    ['12.25kg', 'lb', '12.25 kg (27 lb)'],
    ['3500 g', 'kg', '3.5 kg (7.7 lb)'],
    ['7 lb 8 oz', 'kg', '3.4 kg (7.5 lb)'],
  ] as const)('%s with %s chosen shows as %s', (typed, unit, shown) => {
    expect(formatWeight(readWeight(typed, unit) as number)).toBe(shown);
  });

  test.each(['heavy', '1.2.3', '3 stone'])('%s is no weight', (typed) => {
    expect(readWeight(typed, 'kg')).toEqual(refusal(/Enter a number/));
  });
});

describe('phone numbers', () => {
  test.each([
    ['(206) 555-0142', '+12065550142', undefined],
    ['206.555.0142', '+12065550142', undefined],
    ['\u202a+1 206‑555‑0142\u202c', '+12065550142', undefined],
    ['+49 30 123456', '+4930123456', undefined],
    ['206-555-0142 x12', '+12065550142', '12'],
    ['Tel: 206 555 0142 Ext. 12', '+12065550142', '12'],
  ])('%s is %s', (typed, phone, extension) => expect(readPhone(typed, 'US')).toEqual({ phone, extension }));

  test('a short number is refused', () => expect(readPhone('555-0142', 'US')).toEqual(refusal(/full phone number/)));

  test.each(['206-555-0142 option 2', '206-555-0142 or 206-555-0143'])('nothing is dropped from "%s"', (typed) => {
    expect(readPhone(typed, 'US')).toEqual(refusal(/one number/));
  });
});
