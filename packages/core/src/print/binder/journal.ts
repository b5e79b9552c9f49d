import { wallTimeOf } from '../../dates';
import { choiceLabel, fieldLabel, formatClockTime, formatDate, formatMonth } from '../../format';
import { t } from '../../i18n';
import type { Entry } from '../../summaries';
import { html, type Content, type Html } from '../html';
import { cautionsOf } from '../listing';
import { line, subheading, table } from '../parts';

/** Called between months with the share that is done. The work waits for it, so a screen can draw meanwhile. */
export type OnProgress = (fraction: number) => Promise<void> | void;

function row(entry: Entry<'journalEntry'>): Content[] {
  const { category, occurredAt, severity, sleepHours, tags = [], note: words } = entry.data;
  const { date, time } = wallTimeOf(occurredAt);
  const measures = line(
    severity !== undefined && t('exporting.journal.severity', { severity }),
    sleepHours !== undefined && t('exporting.journal.sleep', { hours: sleepHours }),
    tags.length > 0 && t('exporting.journal.tags', { tags: tags.join(', ') }),
  );
  return [
    `${formatDate(date)}, ${formatClockTime(time)}`,
    choiceLabel(category),
    [line(words, measures), cautionsOf(entry)],
  ];
}

/** One table a month: a print engine lays out many short tables far quicker than one long one. */
export async function journalOnPaper(entries: readonly Entry<'journalEntry'>[], onProgress: OnProgress): Promise<Html> {
  const months = new Map<string, Entry<'journalEntry'>[]>();
  for (const entry of entries) {
    const month = formatMonth(wallTimeOf(entry.data.occurredAt).date);
    if (!months.get(month)?.push(entry)) months.set(month, [entry]);
  }

  const headings = [
    fieldLabel('journalEntry', 'occurredAt'),
    fieldLabel('journalEntry', 'category'),
    t('exporting.journal.details'),
  ];
  const tables: Content[] = [];
  let done = 0;
  for (const [month, inMonth] of months) {
    tables.push(subheading(month), table(headings, inMonth.map(row), [23, 15, 62]));
    done += inMonth.length;
    await onProgress(done / entries.length);
  }
  return html`${tables}`;
}
