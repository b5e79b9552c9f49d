import { situationsOf } from '../escalation';
import { choiceLabel, fieldLabel, formatDate } from '../format';
import { t } from '../i18n';
import { CONTACT_ROLES, type Kind, type RecordData } from '../records';
import type { Entry } from './listing';
import type { MedicationEntry } from './medications';

// The screen and the page both take their groups and words from here, so that they cannot disagree.

export interface EntryGroup<K extends Kind> {
  label: string;
  entries: Entry<K>[];
}

function filled<Group extends { entries: unknown[] }>(groups: Group[]): Group[] {
  return groups.filter(({ entries }) => entries.length > 0);
}

export function medicationsByUse(
  all: MedicationEntry[],
): { label: string; isRescue: boolean; entries: MedicationEntry[] }[] {
  return filled(
    (['rescue', 'daily', 'asNeeded'] as const).map((use) => ({
      // An entry with no use is grouped with the daily ones, but may be weekly.
      label: use === 'daily' ? t('emergency.medications.regular') : choiceLabel(use),
      isRescue: use === 'rescue',
      entries: all.filter(({ data }) => (data.use ?? 'daily') === use),
    })),
  );
}

export function contactsByRole(all: Entry<'contact'>[]): EntryGroup<'contact'>[] {
  return filled(
    CONTACT_ROLES.map((role) => ({ label: choiceLabel(role), entries: all.filter(({ data }) => data.role === role) })),
  );
}

export function stepsBySituation(all: Entry<'escalationStep'>[]): EntryGroup<'escalationStep'>[] {
  return situationsOf(all).map(({ name, steps }) => ({ label: name || t('emergency.steps.general'), entries: steps }));
}

export function caregiverWords(profile: RecordData<'profile'>): { label: string; value: string }[] {
  return (['baseline', 'avoid', 'communication'] as const).flatMap((name) =>
    profile[name] ? [{ label: fieldLabel('profile', name), value: profile[name] }] : [],
  );
}

export function weighingNote({ weighedOn }: RecordData<'profile'>): string {
  return weighedOn ? t('emergency.weighed', { date: formatDate(weighedOn) }) : t('emergency.weightUndated');
}

export function reviewNote(profile?: RecordData<'profile'>): string {
  const date = profile?.medicationsReviewedOn;
  return date
    ? t('emergency.medications.reviewed', { date: formatDate(date) })
    : t('emergency.medications.neverReviewed');
}

export function conditionRemarks({ kind, data }: Entry<'diagnosis'> | Entry<'equipment'>): string[] {
  const remarks =
    kind === 'diagnosis'
      ? [data.resolvedOn && t('binder.diagnoses.resolvedOn', { date: formatDate(data.resolvedOn) }), data.notes]
      : [data.details, data.changedOn && t('binder.equipment.changed', { date: formatDate(data.changedOn) })];
  return remarks.filter((remark): remark is string => !!remark);
}
