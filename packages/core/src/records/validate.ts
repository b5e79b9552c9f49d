import type { CalendarDate } from '../dates';
import { t } from '../i18n';
import type { Problems } from './defineKind';
import { definitionOf, type Kind, type RecordData } from './registry';

/** Enough for reading: every field has its shape. A record that breaks only a rule across fields still shows. */
export function isReadable<K extends Kind>(kind: K, data: unknown): data is RecordData<K> {
  return definitionOf(kind).schema.safeParse(data).success;
}

/** What stops this data from being stored, by field. A form passes `today`, so that future dates are refused too. */
export function problemsOf(kind: Kind, data: Record<string, unknown>, today?: CalendarDate): Problems | undefined {
  const definition = definitionOf(kind);
  const parsed = definition.schema.safeParse(data);
  const problems: Problems = parsed.success ? { ...definition.check?.(parsed.data) } : {};
  for (const { path, message } of parsed.error?.issues ?? []) problems[String(path[0])] ??= message;
  for (const name of definition.pastDates ?? []) {
    const date = data[name];
    if (today && typeof date === 'string' && date > today) problems[name] ??= t('records.problems.future');
  }
  return Object.keys(problems).length > 0 ? problems : undefined;
}
