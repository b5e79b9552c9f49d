import { startOfDate, utcInstant, type CalendarDate, type Instant } from '../dates';
import { formatMonth } from '../format';
import { t } from '../i18n';
import type { Binder, RecordList } from '../store';
import { listVisits, type VisitQuery } from './providers';
import { isOver, isToday, newestFirst, soonestFirst, visitDate, type Visit } from './status';

export interface VisitGroup {
  label: string;
  records: Visit[];
}

export interface History extends RecordList<'visit'> {
  /** Whether a higher limit may bring older visits. */
  hasOlder: boolean;
}

/** Every visit from today on, and the latest `limit` before it, so that a year of booked therapy cannot hide today. */
export async function readHistory(
  binder: Binder,
  profileId: string,
  today: CalendarDate,
  { limit, ...filter }: Omit<VisitQuery, 'from' | 'before'> & { limit: number },
): Promise<History> {
  const midnight = utcInstant(startOfDate(today));
  const [later, earlier] = await Promise.all([
    listVisits(binder, profileId, { ...filter, from: midnight }),
    listVisits(binder, profileId, { ...filter, before: midnight, limit }),
  ]);
  return {
    records: [...later.records, ...earlier.records],
    unreadable: earlier.unreadable,
    hasOlder: earlier.records.length === limit,
  };
}

/** Today, then what is to come, soonest first; then the past by month, newest first. No group is empty. */
export function groupVisits(visits: readonly Visit[], now: Instant): VisitGroup[] {
  const today: Visit[] = [];
  const upcoming: Visit[] = [];
  const months = new Map<string, Visit[]>();
  for (const visit of [...visits].sort(newestFirst)) {
    if (isOver(visit.data, now)) {
      const month = formatMonth(visitDate(visit.data));
      months.set(month, [...(months.get(month) ?? []), visit]);
    } else (isToday(visit.data, now) ? today : upcoming).push(visit);
  }
  return [
    { label: t('common.format.today'), records: today.sort(soonestFirst) },
    { label: t('records.choices.upcoming'), records: upcoming.sort(soonestFirst) },
    ...[...months].map(([label, records]) => ({ label, records })),
  ].filter(({ records }) => records.length > 0);
}
