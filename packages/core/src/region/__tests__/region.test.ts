import { describe, expect, it } from 'vitest';

import { parseEmergencyNumber, regionalDefaults } from '..';

describe('regional defaults', () => {
  it.each([
    ['US', '911', 'lb'],
    ['CA', '911', 'kg'],
    ['GB', '999', 'kg'],
    ['DE', '112', 'kg'],
    ['AU', '000', 'kg'],
    ['NZ', '111', 'kg'],
    ['SG', '995', 'kg'],
  ])('in %s dial %s and weigh in %s', (homeCountry, emergencyNumber, weightUnit) => {
    expect(regionalDefaults([homeCountry])).toEqual({ homeCountry, emergencyNumber, weightUnit });
  });

  it('skip locales that name no country', () => {
    expect(regionalDefaults([null, '419', 'MX']).homeCountry).toBe('MX');
  });

  it('dial the number that mobile networks honour when the region is unknown', () => {
    expect(regionalDefaults([null]).emergencyNumber).toBe('112');
  });
});

describe('a typed emergency number', () => {
  it.each([
    ['000', '000'],
    [' 9-1-1 ', '911'],
    ['１１９', '119'],
    ['+1 (206) 555-0142', '+12065550142'],
  ])('reads %s as %s', (typed, number) => {
    expect(parseEmergencyNumber(typed)).toBe(number);
  });

  it.each(['', '9', 'nine one one', '911 or 112', '911;x'])('refuses "%s"', (typed) => {
    expect(parseEmergencyNumber(typed)).toBeUndefined();
  });
});
