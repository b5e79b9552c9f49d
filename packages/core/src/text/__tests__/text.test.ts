import fc from 'fast-check';
import { expect, test } from 'vitest';

import { excerptOf, fold, searchWords } from '..';

test('case, accents, curly quotes and spacing do not matter', () => {
  expect(fold('  José  O’Brien\nSTRAßE Глюкоза ')).toBe("jose o'brien strasse глюкоза");
});

test('plain text folds alike with and without an accent beside it', () => {
  const plain = fc.string({ unit: fc.constantFrom(...'aZ9 ~^`"\t\u007f') });
  const foldsAlike = fc.property(plain, (text) => void expect(fold(text)).toBe(fold(`${text}\u0301`)));
  fc.assert(foldsAlike, { seed: 1 });
});

test.each([
  ['Dr José Ruiz', 'jose', 'José'],
  ['Dr Jose\u0301 Ruiz', 'jose', 'Jose\u0301'],
  ['Große   Straße', 'strasse', 'Straße'],
  ['100%_ sure', '%_', '%_'],
  ['服用左乙拉西坦', '拉西', '拉西'],
])('in "%s", %s marks the text as it was written', (text, typed, match) => {
  expect(excerptOf(text, searchWords(typed))?.match).toBe(match);
});

test('a long text is cut between words around the match', () => {
  const { before, after } = excerptOf(`${'12345 '.repeat(50)}needle ${'67890 '.repeat(50)}`, ['needle'])!;
  expect(before).toMatch(/^…(12345 )+$/);
  expect(after).toMatch(/^( 67890)+…$/);
});

test('whatever search finds, the excerpt marks', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aÉéßﬁİ左Ж😀%'), minLength: 1, maxLength: 6 });
  const marksIt = fc.property(fc.array(word, { minLength: 1, maxLength: 40 }), fc.nat(), (words, pick) => {
    const sought = fold(words[pick % words.length]!);
    expect(fold(excerptOf(words.join('  '), [sought])!.match)).toContain(sought);
  });
  fc.assert(marksIt, { seed: 2027, numRuns: 300 });
});
