/** In points. */
export interface Paper {
  name: 'letter' | 'A4';
  width: number;
  height: number;
}

const LETTER: Paper = { name: 'letter', width: 612, height: 792 };
const A4: Paper = { name: 'A4', width: 595, height: 842 };

const LETTER_COUNTRIES = 'US CA MX PR VI GU AS MP BZ CL CO CR DO GT NI PA PH SV VE'.split(' ');

export function paperOf(country: string): Paper {
  return LETTER_COUNTRIES.includes(country) ? LETTER : A4;
}

/** In points. The foot has room for the child's name and the page number. */
export const MARGINS = { top: 36, right: 42, bottom: 54, left: 42 };
