import { TZDate, tzOffset } from '@date-fns/tz';

import type { CalendarDate, Instant } from './calendar';

/** `HH:mm` on a 24-hour clock. */
export type ClockTime = string;

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isKnownZone(timeZone: string | null | undefined): timeZone is string {
  return !!timeZone && !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/** What the calendar and the clock on the wall say at a moment: in a zone, or where the device is. */
export function wallTimeOf(moment: Instant, timeZone?: string): { date: CalendarDate; time: ClockTime } {
  const at = new Date(moment);
  const there = timeZone ? tzOffset(timeZone, at) : NaN;
  // A zone that this device does not know must not take a screen down.
  const minutesAhead = Number.isNaN(there) ? -at.getTimezoneOffset() : there;
  const wall = new Date(at.getTime() + minutesAhead * 60_000).toISOString();
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function instantAt(date: CalendarDate, time: ClockTime, timeZone?: string): Instant {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = `${date}-${time}`.split(/[-:]/).map(Number);
  const moment = timeZone
    ? new TZDate(year, month - 1, day, hour, minute, timeZone)
    : new Date(year, month - 1, day, hour, minute);
  return new Date(moment.getTime()).toISOString();
}
