// A tab can be parked in the middle of a form. What was typed stays with that tab until it is used again.
const KEY = 'care-binder.unsaved-text';

export interface UnsavedText {
  label: string;
  text: string;
}

type TextField = HTMLInputElement | HTMLTextAreaElement;

const typedInto = new Set<TextField>();

export function watchTyping(): void {
  sessionStorage.removeItem(KEY);
  document.addEventListener('input', ({ target }) => typedInto.add(target as TextField), { capture: true });
  // A hidden tab may be frozen, and then gets no chance later.
  document.addEventListener('visibilitychange', keepUnsavedText);
}

export function keepUnsavedText(): void {
  for (const field of typedInto) if (!field.isConnected) typedInto.delete(field);
  const unsaved = [...typedInto]
    .filter((field) => field.value && !/password|search|file/.test(`${field.type} ${field.autocomplete} ${field.role}`))
    .map((field): UnsavedText => ({ label: field.ariaLabel ?? '', text: field.value }));
  sessionStorage.setItem(KEY, JSON.stringify(unsaved));
}

export function unsavedText(): UnsavedText[] {
  return JSON.parse(sessionStorage.getItem(KEY) ?? '[]') as UnsavedText[];
}
