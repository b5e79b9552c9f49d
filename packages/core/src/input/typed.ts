/** Typed text that could not be read, with the cause in words. */
export interface Unreadable {
  problem: string;
}

export type Reading<Value> = Value | Unreadable;

export function isUnreadable(value: unknown): value is Unreadable {
  return typeof value === 'object' && value !== null && 'problem' in value;
}

/** Lower case, with the digits of other keyboards made plain and the invisible marks of pasted text removed. */
export function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim()
    .toLowerCase();
}
