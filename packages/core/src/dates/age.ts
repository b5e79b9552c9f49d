import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { startOfDate, type CalendarDate } from './calendar';

export interface Age {
  years: number;
  /** Whole months since birth, not the remainder after the years. */
  months: number;
  days: number;
}

export function ageOn(today: CalendarDate, dateOfBirth: CalendarDate): Age {
  const [now, born] = [startOfDate(today), startOfDate(dateOfBirth)];
  const monthsBegun = (now.getFullYear() - born.getFullYear()) * 12 + now.getMonth() - born.getMonth();
  const months = Math.max(0, now.getDate() < born.getDate() ? monthsBegun - 1 : monthsBegun);
  return { years: Math.floor(months / 12), months, days: Math.max(0, differenceInCalendarDays(now, born)) };
}
