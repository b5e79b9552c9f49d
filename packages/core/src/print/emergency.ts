import { fieldLabel, formatPhone, formatWeight, kindLabel, type CountryCode } from '../format';
import { t } from '../i18n';
import type { RecordData } from '../records';
import {
  caregiverWords,
  conditionRemarks,
  contactsByRole,
  weighingNote,
  type EmergencySummary,
  type Entry,
} from '../summaries';
import { allergiesOnPaper } from './allergies';
import { html, type Html } from './html';
import { cautionsOf, listingSection } from './listing';
import { medicationsOnPaper } from './medications';
import type { PrintDocument } from './page';
import { facts, line, list, note, paragraph, section, strong, table, warning } from './parts';
import { stepsOnPaper } from './steps';

export interface EmergencyPrintOptions {
  emergencyNumber: string;
  homeCountry: CountryCode;
  /** When the copy last synced, in words. */
  syncNote: string;
}

function measures(profile: RecordData<'profile'>): Html {
  const { weightKg, bloodType } = profile;
  const missing = t('emergency.notRecorded');
  return facts([
    {
      label: fieldLabel('profile', 'weightKg'),
      value: weightKg ? line(strong(formatWeight(weightKg)), weighingNote(profile)) : missing,
    },
    { label: fieldLabel('profile', 'bloodType'), value: bloodType ? strong(bloodType) : missing },
  ]);
}

function conditions(summary: EmergencySummary, name: 'diagnoses' | 'equipment'): Html {
  const listing = summary[name];
  const others = listing.others.map((entry, index) => {
    const remarks = conditionRemarks(entry);
    return [index > 0 && '; ', entry.data.name, remarks.length > 0 && [' (', line(...remarks), ')'], cautionsOf(entry)];
  });
  return listingSection(
    t(`emergency.${name}.title`),
    listing,
    list(
      listing.entries.map((entry) => [line(strong(entry.data.name), ...conditionRemarks(entry)), cautionsOf(entry)]),
    ),
    others.length > 0 && facts([{ label: t(`emergency.${name}.others`, { count: others.length }), value: others }]),
  );
}

function contacts(summary: EmergencySummary, homeCountry: CountryCode): Html {
  const headings = ['role', 'name', 'phone'].map((name) => fieldLabel('contact', name));
  const rows = contactsByRole(summary.contacts.entries).flatMap(({ label, entries }) =>
    entries.map((entry) => {
      const { name, specialty, organization, notes } = entry.data;
      return [
        label,
        [line(strong(name), specialty, organization), note(notes), cautionsOf(entry)],
        strong(formatPhone(entry.data, homeCountry)),
      ];
    }),
  );
  return listingSection(t('emergency.contacts.title'), summary.contacts, table(headings, rows, [13, 62, 25]));
}

function insurance({ insurance: plans }: EmergencySummary): Html {
  const lines = plans.entries.map((entry) => {
    const { carrier, planName, memberId } = entry.data;
    return [
      paragraph(line(strong(carrier), planName, t('emergency.insurance.member', { id: memberId }))),
      entry.cautions.map((caution) => warning(line(carrier, caution))),
    ];
  });
  return listingSection(kindLabel('insurance', 'many'), plans, lines);
}

export function emergencyDocument(
  summary: EmergencySummary & { profile: Entry<'profile'> },
  { emergencyNumber, homeCountry, syncNote }: EmergencyPrintOptions,
): PrintDocument {
  const profile = summary.profile.data;
  const hospital = profile.preferredHospital;
  const content = [
    html`<p class="banner">${t('print.callEmergency', { number: emergencyNumber })}</p>`,
    summary.warnings.map(warning),
    measures(profile),
    cautionsOf(summary.profile),
    allergiesOnPaper(summary),
    conditions(summary, 'diagnoses'),
    conditions(summary, 'equipment'),
    section(t('emergency.caregiverWords'), facts(caregiverWords(profile))),
    medicationsOnPaper(summary),
    stepsOnPaper(summary.steps),
    contacts(summary, homeCountry),
    hospital && paragraph(line(fieldLabel('profile', 'preferredHospital'), strong(hospital))),
    insurance(summary),
    note(syncNote),
  ];
  return { title: t('emergency.title'), profile, body: html`${content}` };
}
