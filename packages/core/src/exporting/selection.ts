import { shiftDate, startOfDate, utcInstant, type CalendarDate } from '../dates';
import { kindLabel } from '../format';
import { t } from '../i18n';
import { KINDS, type Kind } from '../records';
import type { RecordQuery } from '../store';

export type ExportSection = Exclude<Kind, 'conflict'>;

const FIRST: readonly Kind[] = ['profile', 'allergy'];

/** Every kind in the registry, so that a new one is exported without a change here. Allergies lead, for safety. */
export const EXPORT_SECTIONS = [...new Set([...FIRST, ...KINDS])].filter((kind) => kind !== 'conflict');

/** Both days count. An open end takes everything on that side. */
export interface DateRange {
  from?: CalendarDate;
  to?: CalendarDate;
}

export interface ExportSelection {
  sections: readonly ExportSection[];
  journal: DateRange;
}

export function sectionLabel(section: ExportSection): string {
  return section === 'profile' ? t('exporting.profile') : kindLabel(section, 'many');
}

/** Whole days on this device's calendar. */
export function journalQuery({ from, to }: DateRange): RecordQuery<'journalEntry'> {
  return {
    from: from && utcInstant(startOfDate(from)),
    before: to && utcInstant(startOfDate(shiftDate(to, 1))),
  };
}
