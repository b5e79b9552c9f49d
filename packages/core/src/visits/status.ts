import { wallTimeOf, type CalendarDate, type Instant } from '../dates';
import type { BinderRecord, RecordData } from '../records';

export type Visit = BinderRecord<'visit'>;
export type VisitData = RecordData<'visit'>;
export type VisitType = NonNullable<VisitData['type']>;
export type VisitStatus = NonNullable<VisitData['status']>;

/** A visit that starts late in the evening must not be over at midnight. */
const LEAST_LENGTH_MS = 6 * 60 * 60 * 1000;

export function visitTypeOf({ type }: VisitData): VisitType {
  return type ?? 'appointment';
}

/** The types that can last for days, and so may have an end. */
export function isStay(type: VisitType | undefined): boolean {
  return type === 'emergency' || type === 'admission' || type === 'surgery';
}

/** Only `cancelled` is believed from the record. The clock decides the rest, so that no device has to write it. */
export function visitStatus({ status, startsAt }: VisitData, now: Instant): VisitStatus {
  if (status === 'cancelled') return 'cancelled';
  return Date.parse(startsAt) > Date.parse(now) ? 'upcoming' : 'done';
}

/** The day that it starts, on the clinic's calendar. */
export function visitDate({ startsAt, timeZone }: VisitData): CalendarDate {
  return wallTimeOf(startsAt, timeZone).date;
}

export function clinicToday({ timeZone }: VisitData, now: Instant): CalendarDate {
  return wallTimeOf(now, timeZone).date;
}

/** A visit is `done` from its first minute, while the family is still in the room. It is over once its last day is. */
export function isOver(data: VisitData, now: Instant): boolean {
  const { startsAt, endsAt = startsAt, timeZone } = data;
  if (Date.parse(now) < Math.max(Date.parse(startsAt) + LEAST_LENGTH_MS, Date.parse(endsAt))) return false;
  return wallTimeOf(endsAt, timeZone).date < clinicToday(data, now);
}

/** Still to come, or happening today. */
export function isAhead(data: VisitData, now: Instant): boolean {
  return data.status !== 'cancelled' && !isOver(data, now);
}

export function isToday(data: VisitData, now: Instant): boolean {
  return !isOver(data, now) && visitDate(data) <= clinicToday(data, now);
}

export function soonestFirst(one: Visit, other: Visit): number {
  return Date.parse(one.data.startsAt) - Date.parse(other.data.startsAt);
}

export function newestFirst(one: Visit, other: Visit): number {
  return soonestFirst(other, one);
}
