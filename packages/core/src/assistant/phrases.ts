// Pieces of regular expressions over the output of `plainWords`: lower-case words between single spaces.

/** Any one of these alternatives. Each argument may itself hold several, between bars. */
export function oneOf(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

/** `first`, then `second` in the same sentence, with at most `gap` words between them. */
export function inOrder(first: string, second: string, gap = 3): string {
  return `${oneOf(first)}(?: \\w+){0,${gap}} ${oneOf(second)}`;
}

/** Like `inOrder`, in either order. */
export function near(one: string, other: string, gap = 3): string {
  return oneOf(inOrder(one, other, gap), inOrder(other, one, gap));
}

/** Matches whole words only. */
export function anyPhrase(phrases: string[]): RegExp {
  return new RegExp(`\\b${oneOf(...phrases)}\\b`);
}
