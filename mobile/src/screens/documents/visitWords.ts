import { wallTimeOf, type CalendarDate } from '@care-binder/core/dates';
import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';

export function dayOfVisit({ data }: BinderRecord<'visit'>): CalendarDate {
  return wallTimeOf(data.startsAt, data.timeZone).date;
}

export function visitWords(visit: BinderRecord<'visit'>): string {
  return t('documents.viewer.visit', { provider: visit.data.provider, date: formatDate(dayOfVisit(visit)) });
}
