import { fold } from './fold';

const CONTEXT = { before: 40, after: 100 };

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** The least prefix of `text` whose folded form is at least this long. Folding changes lengths, so it is searched for. */
function prefixFoldingTo(length: number, text: string): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (fold(text.slice(0, middle)).length < length) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The first of the folded `words` that `text` holds, as it was written and with some text around it. */
export function excerptOf(text: string, words: readonly string[]): Excerpt | undefined {
  const folded = fold(text);
  const word = words.find((each) => folded.includes(each));
  if (!word) return undefined;

  const at = folded.indexOf(word);
  const start = prefixFoldingTo(at + 1, text) - 1;
  const end = prefixFoldingTo(at + word.length, text);
  const rest = text.slice(end);
  const marks = rest.match(/^\p{M}*/u)?.[0] ?? '';
  // Cuts fall between words, so that no figure is shown in part.
  const before =
    start > CONTEXT.before
      ? `…${text.slice(start - CONTEXT.before, start).replace(/^\S*\s/, '')}`
      : text.slice(0, start);
  const after =
    rest.length > CONTEXT.after
      ? `${rest.slice(marks.length, CONTEXT.after).replace(/\s\S*$/, '')}…`
      : rest.slice(marks.length);
  return {
    before: before.replace(/\s+/g, ' '),
    match: text.slice(start, end) + marks,
    after: after.replace(/\s+/g, ' '),
  };
}
