import { definitionOf, type BinderRecord, type Field } from '../records';
import { sameJson } from '../sync/merge';

type Conflict = BinderRecord<'conflict'>;

function linesOf(text: string): string[] {
  return text.split('\n').map((line) => line.trim());
}

/** True of a line that was typed further. "5" is not the start of "50" or of "5.5", which are other numbers. */
function continues(line: string, start: string): boolean {
  return line.startsWith(start) && !(/\d$/.test(start) && /^[.,]?\d/.test(line.slice(start.length)));
}

/** Whether `text` has every line of `other`, in order, so that dropping `other` loses nothing. */
export function holdsText(text: string, other: string): boolean {
  const wanted = linesOf(other).filter(Boolean);
  let found = 0;
  for (const line of linesOf(text)) if (found < wanted.length && continues(line, wanted[found]!)) found += 1;
  return found === wanted.length;
}

/** Both texts as one. Only the opening lines that they share are not repeated. */
export function keepBoth(text: string, other: string): string {
  if (holdsText(text, other)) return text;
  if (holdsText(other, text)) return other;
  const lines = linesOf(text);
  const parting = linesOf(other).findIndex((line, index) => line !== lines[index]);
  return `${text.trimEnd()}\n\n${other.split('\n').slice(parting).join('\n').trim()}`;
}

export function lostTexts(conflicts: readonly Conflict[], field: string): string[] {
  return conflicts.map(({ data }) => data.lostData[field]).filter((text) => typeof text === 'string');
}

/** The versions that say something that `shown` and the others do not. */
export function otherVersions(shown: string, versions: readonly string[]): string[] {
  const kept = [shown];
  for (const version of [...versions].sort((one, other) => other.length - one.length)) {
    if (!kept.some((text) => holdsText(text, version))) kept.push(version);
  }
  return kept.slice(1);
}

/** Whether the record now holds all that a conflict kept, so that the conflict can go. */
export function isSettled({ data: { lostData, lostDeleted } }: Conflict, { kind, data }: BinderRecord): boolean {
  const fields: Record<string, Field | undefined> = definitionOf(kind).fields;
  const current: Record<string, unknown> = data;
  return (
    !lostDeleted &&
    Object.keys({ ...current, ...lostData }).every((name) =>
      fields[name]?.type === 'paragraph'
        ? holdsText(String(current[name] ?? ''), String(lostData[name] ?? ''))
        : sameJson(current[name], lostData[name]),
    )
  );
}
