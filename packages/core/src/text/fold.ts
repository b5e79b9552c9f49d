// Latin, Hebrew and Arabic marks. Marks of other scripts change the letter, so they stay.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;
// eslint-disable-next-line no-control-regex -- SQLite ends text at a NUL
const SPACES = /[\s\u0000-\u001f]+/g;
/** Most text has nothing to fold but its case, and a first sync folds every record. */
const MORE_THAN_CASE = /[^ -~]| {2}/;
const PLAIN_FORMS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };

/** The form in which text is compared: no case, no accents, straight quotes, single spaces. */
export function fold(text: string): string {
  if (!MORE_THAN_CASE.test(text)) return text.toLowerCase().trim();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[ßøłđæœıς]/g, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(SPACES, ' ')
    .trim();
}

/** A record matches a search when it holds every one of these words. */
export function searchWords(query: string): string[] {
  return fold(query).split(' ').filter(Boolean);
}
