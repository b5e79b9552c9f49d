import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { asksForAdvice, hasEmergencyWords } from '..';
import { ADVICE_REQUESTS, EMERGENCIES, ORDINARY } from './phrases';

describe('emergency words', () => {
  it.each(Object.entries(EMERGENCIES))('are caught: %s', (_kind, messages) => {
    expect(messages.filter((message) => !hasEmergencyWords(message))).toEqual([]);
  });

  it('are not found in ordinary messages', () => {
    expect([...ORDINARY, ...ADVICE_REQUESTS].filter(hasEmergencyWords)).toEqual([]);
  });

  it('always include the three named words, whatever surrounds them', () => {
    const word = fc.mixedCase(fc.constantFrom('seizure', 'seizures', 'not breathing', 'unresponsive'));
    const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(...ORDINARY));
    const gap = fc.constantFrom(' ', '\n', '!', '-', '“', '😭');
    fc.assert(
      fc.property(fc.tuple(text, gap, word, gap, text), (parts) => {
        expect(hasEmergencyWords(parts.join(''))).toBe(true);
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  it('are found at the end of the longest message', () => {
    expect(hasEmergencyWords(`${'please list the feeds '.repeat(2270)}he is choking`)).toBe(true);
  });
});

describe('a request for advice', () => {
  it('is recognised for doses, diagnoses and treatments', () => {
    expect(ADVICE_REQUESTS.filter((message) => !asksForAdvice(message))).toEqual([]);
  });

  it('is not seen in a question about keeping records', () => {
    expect(ORDINARY.filter(asksForAdvice)).toEqual([]);
  });
});
