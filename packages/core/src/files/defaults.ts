import type { RecordData } from '../records';
import { fold } from '../text';

export type DocumentCategory = RecordData<'document'>['category'];

const EXTENSION = /\.(pdf|jpe?g|png|hei[cf])$/i;

/** What cameras and pickers call their files. */
const MACHINE_NAME = /^((img|image|dsc[fn]?|pxl|photo)?[\d _.-]*|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/i;

const CATEGORY_WORDS: [DocumentCategory, RegExp][] = [
  ['discharge', /\b(discharge)\b/],
  ['insurance', /\b(insurance|eob|claim|authori[sz]ation|medicaid)\b/],
  ['letter', /\b(letter|referral)\b/],
  ['imaging', /\b(imaging|mri|x ?ray|ct|ultrasound|radiology)\b/],
  ['lab', /\b(labs?|cbc|blood ?work|blood (test|count)s?|pathology)\b/],
];

/** A title from a file's name, unless the name says nothing. */
export function titleFromName(name: string): string | undefined {
  const stem = name.replace(EXTENSION, '');
  const isDate = /^\d{4}-\d\d-\d\d$/.test(stem);
  return MACHINE_NAME.test(stem) && !isDate ? undefined : stem.replace(/[_\s]+/g, ' ').trim();
}

/** The category that all of the titles point to, if they agree. */
export function categoryFromTitles(titles: readonly string[]): DocumentCategory | undefined {
  const guesses = titles.map((title) => {
    const words = fold(title).replace(/[^a-z]+/g, ' ');
    return CATEGORY_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
  });
  return guesses.every((guess) => guess === guesses[0]) ? guesses[0] : undefined;
}
