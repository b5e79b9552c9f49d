import { calendarDateOf, type Instant } from '../dates';
import { fieldLabel, formatWeight, joinParts } from '../format';
import { t } from '../i18n';
import { EMERGENCY_KINDS, type RecordData } from '../records';
import type { Binder } from '../store';
import { agendaOf, isAhead, isOver, readAgenda, readChanges, type Changes, type Question, type Visit } from '../visits';
import { emergencySummary, type EmergencySummary } from './emergency';
import { weighingNote } from './emergencyWording';

export interface VisitSheet {
  visit: Visit;
  profile: RecordData<'profile'>;
  /** For today's medications and allergies, with the cautions that the emergency summary gives them. */
  summary: EmergencySummary;
  changes: Changes;
  /** Attached to this visit, open or answered. */
  questions: Question[];
  /** Waiting for a visit. Empty once this one is over. */
  otherQuestions: Question[];
  /** The weight, and what was agreed last time, where the binder has them. */
  measures: { label: string; value: string }[];
  warnings: string[];
}

/** Null when the visit or its profile is not there. */
export async function readVisitSheet(binder: Binder, visitId: string, now: Instant): Promise<VisitSheet | null> {
  const visit = await binder.get('visit', visitId);
  if (!visit) return null;
  const { profileId, data } = visit;
  const today = calendarDateOf(now);
  const [records, questions, agenda, changes] = await Promise.all([
    binder.snapshot(profileId, EMERGENCY_KINDS),
    binder.list(profileId, 'question', { where: { visitId } }),
    readAgenda(binder, profileId, today),
    readChanges(binder, visit, now),
  ]);
  const summary = emergencySummary(records, today);
  const profile = summary.profile?.data;
  if (!profile) return null;

  const weight = profile.weightKg && joinParts(formatWeight(profile.weightKg), weighingNote(profile));
  const steps = changes.previous?.data.nextSteps;
  const unreadable = changes.unreadable + questions.unreadable;
  return {
    visit,
    profile,
    summary,
    changes,
    questions: questions.records,
    otherQuestions: isAhead(data, now) ? agendaOf(agenda, now).pool : [],
    measures: [
      ...(weight ? [{ label: fieldLabel('profile', 'weightKg'), value: weight }] : []),
      ...(steps ? [{ label: t('visits.sheet.lastSteps'), value: steps }] : []),
    ],
    warnings: [
      ...summary.warnings,
      ...(data.status === 'cancelled' ? [t('visits.sheet.cancelled')] : []),
      ...(isOver(data, now) ? [t('visits.sheet.asOf')] : []),
      ...(unreadable > 0 ? [t('common.unreadable', { count: unreadable })] : []),
    ],
  };
}
