/** Markup that is safe to print. Only `html` makes it, so a plain string is always treated as text. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

export type Content = Html | string | number | false | null | undefined | readonly Content[];

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\n': '<br>',
  '  ': '&nbsp; ',
};
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Without this, a dose that follows an Arabic or Hebrew name is drawn on the wrong side of it. */
export function isolated(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}

export function markupOf(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(markupOf).join('');
  if (content === false || content === null || content === undefined) return '';
  return isolated(String(content)).replace(/[&<>"'\n]| {2}/g, (found) => ESCAPES[found] ?? found);
}

/** Escapes every value, and keeps the line breaks and indents that people typed. */
export function html(template: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(template.map((part, index) => part + markupOf(values[index])).join(''));
}
