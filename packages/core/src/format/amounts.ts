const UNIT =
  '(?:[mkµμ]?g|mcg|[md]?ls?|cc|oz|lbs?|k?cal|iu|meq|mmol|tsp|tbsp|(?:unit|puff|drop|spray|tab|tablet|capsule)s?)';

// The half of "1 1/2 tablets" must not be left on a line of its own either.
const GAP_IN_AMOUNT = new RegExp(`([\\d¼-¾]) (?=(?:[\\d/¼-¾]{1,4} ?)?${UNIT}\\b)`, 'gi');

/** For display only: no-break spaces, so that a line never ends between a number and its unit. */
export function keepAmountsWhole(text: string): string {
  return text.replace(GAP_IN_AMOUNT, '$1\u00a0');
}

/** The same for a line that is drawn in pieces, where a highlight can end between a number and its unit. */
export function keepAmountsWholeAcross(pieces: readonly string[]): string[] {
  const line = keepAmountsWhole(pieces.join(''));
  let end = 0;
  return pieces.map(({ length }) => line.slice(end, (end += length)));
}
