import { isExists } from 'date-fns/isExists';

import { shiftDate, type CalendarDate } from '../dates';
import { MONTH_NAMES } from '../format';
import { t } from '../i18n';
import { tidy, type Reading } from './typed';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

const NEARBY_DAYS = { yesterday: -1, today: 0, tomorrow: 1 } as const;

export function dateOrderOf(locale?: string): DateOrder {
  const sample = tidy(new Date(2033, 10, 22).toLocaleDateString(locale));
  if (sample.startsWith('11')) return 'monthFirst';
  return sample.startsWith('2033') ? 'yearFirst' : 'dayFirst';
}

/** The year, month and day as they were typed. */
function splitDate(text: string, order: DateOrder): (string | undefined)[] {
  const digitsOnly =
    order === 'yearFirst' || /^(19|20)\d\d(0\d|1[0-2])\d\d$/.test(text)
      ? /^(\d{4})(\d\d)(\d\d)$/
      : /^(\d\d)(\d\d)(\d{4})$/;
  const numbers = text.match(digitsOnly)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const words = text.match(/[a-z]{3,}/g) ?? [];
  const named = MONTH_NAMES.findIndex((name) => words.some((word) => name.toLowerCase().startsWith(word))) + 1;

  if (numbers.length !== (named ? 2 : 3)) return [];
  if (named) return first?.length === 4 ? [first, String(named), second] : [second, String(named), first];
  if (first?.length === 4) return numbers;
  if (order === 'yearFirst') return [];
  return order === 'monthFirst' ? [third, first, second] : [third, second, first];
}

/** Numbers are read in the device's order alone: a date that only works the other way round is refused. */
export function readDate(typed: string, order: DateOrder, today: CalendarDate): Reading<CalendarDate> {
  const text = tidy(typed);
  for (const [name, days] of Object.entries(NEARBY_DAYS) as [keyof typeof NEARBY_DAYS, number][]) {
    if (text === t(`common.format.${name}`).toLowerCase()) return shiftDate(today, days);
  }
  const form = t(`common.input.dateForm.${order}`);
  const [year, month, day] = splitDate(text, order);
  if (!year || !month || !day || !/^(19|20|21)?\d\d$/.test(year)) return { problem: t('common.input.date', { form }) };

  const fullYear = year.length === 4 ? Number(year) : nearestYear(Number(year), today);
  if (!isExists(fullYear, Number(month) - 1, Number(day))) return { problem: t('common.input.noSuchDate', { form }) };
  return [fullYear, month, day].map((part) => String(Number(part)).padStart(2, '0')).join('-');
}

/** Birth dates reach far back, and plans only a few years ahead. */
function nearestYear(lastTwoDigits: number, today: CalendarDate): number {
  return lastTwoDigits + (2000 + lastTwoDigits > Number(today.slice(0, 4)) + 15 ? 1900 : 2000);
}
