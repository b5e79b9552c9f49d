import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`. It never passes through UTC, and two of them compare as strings. */
export type CalendarDate = string;

/** An ISO 8601 moment with its offset. */
export type Instant = string;

/** The day that a moment falls on, on this device's calendar. */
export function calendarDateOf(moment: Date | Instant): CalendarDate {
  return lightFormat(new Date(moment), 'yyyy-MM-dd');
}

/** The first moment of a day on this device's calendar. */
export function startOfDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return calendarDateOf(addDays(startOfDate(date), days));
}

/** The one spelling of a moment that sorts as a string. */
export function utcInstant(moment: Date | Instant): Instant {
  // Most are spelled so already, and a first sync spells one for every record.
  const isSpelledSo = typeof moment === 'string' && moment.length === 24 && moment.endsWith('Z');
  return isSpelledSo ? moment : new Date(moment).toISOString();
}
