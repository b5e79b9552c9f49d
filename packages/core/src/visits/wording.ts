import { wallTimeOf, type Instant } from '../dates';
import { choiceLabel, formatDay, formatMoment, formatTime, joinParts } from '../format';
import { t } from '../i18n';
import { clinicToday, visitDate, visitTypeOf, type VisitData } from './status';

/** "Tomorrow, 10:00 AM EST". Not for paper, where tomorrow goes stale. */
export function formatVisitStart(data: VisitData, now: Instant): string {
  return `${formatDay(visitDate(data), clinicToday(data, now))}, ${formatTime(data.startsAt, data.timeZone)}`;
}

/** "Until 3:00 PM", with the date when it is another day. */
export function formatVisitEnd(data: VisitData): string | undefined {
  const { endsAt, timeZone } = data;
  if (!endsAt) return undefined;
  const format = wallTimeOf(endsAt, timeZone).date === visitDate(data) ? formatTime : formatMoment;
  return t('visits.until', { end: format(endsAt, timeZone) });
}

/** "Admission · Pneumonia". A plain appointment goes without saying. */
export function formatVisitPurpose(data: VisitData): string {
  const type = visitTypeOf(data);
  return joinParts(type !== 'appointment' && choiceLabel(type), data.reason);
}

/** "New York (America)", from its IANA name. */
export function formatZone(timeZone: string): string {
  const [city = '', ...regions] = timeZone.replaceAll('_', ' ').split('/').reverse();
  return regions.length > 0 ? `${city} (${regions.join(', ')})` : city;
}
