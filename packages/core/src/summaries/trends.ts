import { calendarDateOf, shiftDate, startOfDate, utcInstant, type CalendarDate } from '../dates';
import { roundTo } from '../format';
import type { RecordData } from '../records';
import type { RecordQuery } from '../store';

const TREND_DAYS = 14;

type Entry = RecordData<'journalEntry'>;
export type JournalCategory = Entry['category'];

/** What was not recorded is absent, never zero. */
export interface TrendDay {
  date: CalendarDate;
  /** The day's highest, since an average would hide its worst moment. */
  severity: Partial<Record<JournalCategory, number>>;
  /** The day's total, naps included. */
  sleepHours?: number;
}

/** The journal entries of the last 14 days on this device's calendar, today included. */
export function recentJournalQuery(today: CalendarDate): RecordQuery<'journalEntry'> {
  const startOf = (days: number): string => utcInstant(startOfDate(shiftDate(today, days)));
  return { from: startOf(1 - TREND_DAYS), before: startOf(1) };
}

/** One item for each of the last 14 days, oldest first. */
export function trendOf(entries: readonly { data: Entry }[], today: CalendarDate): TrendDay[] {
  const dates = Array.from({ length: TREND_DAYS }, (_, index) => shiftDate(today, index + 1 - TREND_DAYS));
  const days = new Map<CalendarDate, TrendDay>(dates.map((date) => [date, { date, severity: {} }]));
  for (const { data } of entries) {
    const day = days.get(calendarDateOf(data.occurredAt));
    if (!day) continue;
    const { category, severity, sleepHours } = data;
    if (severity !== undefined) day.severity[category] = Math.max(severity, day.severity[category] ?? 0);
    if (sleepHours !== undefined) day.sleepHours = roundTo(2, (day.sleepHours ?? 0) + sleepHours);
  }
  return [...days.values()];
}
