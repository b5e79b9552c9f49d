import type { CalendarDate } from '../dates';
import { formatDate, formatMoment } from '../format';
import { t } from '../i18n';
import type { RecordData } from '../records';
import { lastDayOf, medicationStatus, neverStarted } from './status';

type MedicationData = RecordData<'medication'>;

/** What a list must say beside an entry that is not simply ongoing: "Starts 12 Jan" or "Stopped 1 Jan". */
export function timingOf(data: MedicationData, today: CalendarDate): string | undefined {
  const status = medicationStatus(data, today);
  const lastDay = lastDayOf(data);
  if (status === 'later' && data.startDate)
    return t('medications.timing.starts', { date: formatDate(data.startDate, today) });
  if (neverStarted(data)) return t('medications.timing.neverStarted');
  if (!lastDay) return undefined;
  const ending = status === 'current' ? 'lastDay' : data.stoppedAt ? 'stopped' : 'ended';
  return t(`medications.timing.${ending}`, { date: formatDate(lastDay, today) });
}

/** The whole span of an entry, for its history. */
export function periodOf(data: MedicationData): string {
  if (neverStarted(data)) return t('medications.timing.neverStarted');
  const lastDay = lastDayOf(data);
  const from = data.startDate && formatDate(data.startDate);
  const to = data.stoppedAt && lastDay !== data.endDate ? formatMoment(data.stoppedAt) : lastDay && formatDate(lastDay);
  if (from) return to ? t('medications.period.between', { from, to }) : t('medications.period.from', { from });
  return to ? t('medications.period.until', { to }) : t('medications.period.unknown');
}
