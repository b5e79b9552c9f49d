import {
  ageOn,
  calendarDateOf,
  shiftDate,
  startOfDate,
  wallTimeOf,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from '../dates';
import { t } from '../i18n';

// Months are always named, so that no reader can take the day for the month.
export const MONTH_NAMES = t('common.format.months').split(' ');
const WEEKDAY_NAMES = t('common.format.weekdays').split(' ');

function monthName(date: CalendarDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "2 Mar 2019". Given `today`, the year is left out when it is this one. */
export function formatDate(date: CalendarDate, today?: CalendarDate): string {
  const year = date.slice(0, 4);
  return `${Number(date.slice(8))} ${monthName(date).slice(0, 3)}${today?.startsWith(year) ? '' : ` ${year}`}`;
}

/** "2 March 2019" */
export function formatLongDate(date: CalendarDate): string {
  return `${Number(date.slice(8))} ${formatMonth(date)}`;
}

/** "March 2019" */
export function formatMonth(date: CalendarDate): string {
  return `${monthName(date)} ${date.slice(0, 4)}`;
}

export function formatWeekday(date: CalendarDate): string {
  return WEEKDAY_NAMES[startOfDate(date).getDay()] ?? '';
}

/** "Today", "Yesterday", "Tomorrow" or "Tue 12 Jan". Not for paper, where today goes stale. */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return t('common.format.today');
  if (date === shiftDate(today, -1)) return t('common.format.yesterday');
  if (date === shiftDate(today, 1)) return t('common.format.tomorrow');
  return `${formatWeekday(date)} ${formatDate(date, today)}`;
}

let clockFormat: Intl.DateTimeFormat | undefined;

/** On the 12- or 24-hour clock, as the device prefers. */
export function formatClockTime(time: ClockTime): string {
  clockFormat ??= new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  return clockFormat.format(new Date(`2000-01-01T${time}:00Z`)).replace(/\s/g, ' ');
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

function zoneName(moment: Instant, timeZone: string): string {
  const format = zoneFormats.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  zoneFormats.set(timeZone, format);
  // What follows the date. On iOS `formatToParts` would cut "GMT+1" at the sign, and name another zone.
  return format.format(new Date(moment)).replace(/^[^A-Z]+/, '') || timeZone;
}

/** The time in `timeZone`, with the zone named when its clocks differ from the device's. */
export function formatTime(moment: Instant, timeZone?: string): string {
  const there = wallTimeOf(moment, timeZone);
  const elsewhere = timeZone && (there.time !== wallTimeOf(moment).time || there.date !== calendarDateOf(moment));
  return elsewhere ? `${formatClockTime(there.time)} ${zoneName(moment, timeZone)}` : formatClockTime(there.time);
}

/** "6 Jan 2027, 10:00 AM EST" */
export function formatMoment(moment: Instant, timeZone?: string): string {
  return `${formatDate(wallTimeOf(moment, timeZone).date)}, ${formatTime(moment, timeZone)}`;
}

/** In days for a newborn and in months under two years, as clinicians give it. */
export function formatAge(dateOfBirth: CalendarDate, today: CalendarDate): string {
  const { years, months, days } = ageOn(today, dateOfBirth);
  if (years >= 2) return t('common.format.years', { count: years });
  return months >= 2 ? t('common.format.monthsOld', { count: months }) : t('common.format.days', { count: days });
}
