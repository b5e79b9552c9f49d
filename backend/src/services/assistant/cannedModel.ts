import type { AssistantSummary } from '@care-binder/core/api';
import { escapeMarkdown } from '@care-binder/core/assistant';
import { choiceLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { fold } from '@care-binder/core/text';

import { journalCounts, type AssistantModel } from './model';

const OBSERVED = ['symptom', 'sleep', 'behavior', 'trigger', 'improvement'] as const;
const SCHOOL_AGES = { from: 3, to: 21 };
// Together these keep a reply well within the size of one record.
const MOST_NAMES = 30;
const MOST_NAME_CHARACTERS = 4000;

const TOPICS: [RegExp, (summary: AssistantSummary) => string[]][] = [
  [/\b(visit|appointment|prepar|check-?up|clinic|bring|ask|question|cita|consulta|pregunta)/, visitSections],
  [
    /\b(track|log|journal|diary|write down|record|note|watch|pattern|sleep|symptom|behavio|anotar|registr)/,
    trackingSections,
  ],
  [/\b(organi[sz]|document|paper|file|insurance|binder|folder|export|print|share|seguro)/, paperSections],
];

/** Lists drawn from the summary and chosen by the message's words. It needs no network. */
export const cannedModel: AssistantModel = {
  async reply(message, summary) {
    const words = fold(message);
    const sectionsFor = TOPICS.find(([topic]) => topic.test(words))?.[1];
    return (sectionsFor?.(summary) ?? [t('assistant.replies.other'), journalSection(summary)]).join('\n\n');
  },
};

function trackingSections(summary: AssistantSummary): string[] {
  const { diagnoses, medications } = summary;
  return [
    section(
      t('assistant.replies.track.heading'),
      OBSERVED.map((category) => t(`assistant.replies.track.${category}`)),
    ),
    section(t('assistant.replies.track.binder'), [
      diagnoses.length > 0 && t('assistant.replies.track.diagnoses', { names: listed(diagnoses) }),
      medications.length > 0 && t('assistant.replies.track.medications', { names: listed(medications) }),
      isSchoolAge(summary) && t('assistant.replies.track.school'),
    ]),
    journalSection(summary),
  ].filter(Boolean);
}

function visitSections(summary: AssistantSummary): string[] {
  const { diagnoses, medications } = summary;
  const [fullest] = journalCounts(summary).find(([category]) => category !== 'question') ?? [];
  return [
    section(t('assistant.replies.visit.bring'), [
      medications.length > 0
        ? t('assistant.replies.visit.medications', { names: listed(medications) })
        : t('assistant.replies.visit.noMedications'),
      t('assistant.replies.visit.papers'),
      !!fullest && t('assistant.replies.visit.journal'),
    ]),
    section(t('assistant.replies.visit.ask'), [
      diagnoses.length > 0 && t('assistant.replies.visit.askDiagnoses', { names: listed(diagnoses) }),
      medications.length > 0 && t('assistant.replies.visit.askMedications'),
      !!fullest && t('assistant.replies.visit.askJournal', { category: choiceLabel(fullest).toLowerCase() }),
      isSchoolAge(summary) && t('assistant.replies.visit.askSchool'),
      t('assistant.replies.visit.askWatch'),
      t('assistant.replies.visit.askNext'),
    ]),
  ];
}

function paperSections(): string[] {
  const papers = ['documents', 'insurance', 'visits', 'sharing'] as const;
  return [
    section(
      t('assistant.replies.papers.heading'),
      papers.map((paper) => t(`assistant.replies.papers.${paper}`)),
    ),
  ];
}

function journalSection(summary: AssistantSummary): string {
  const heading = t('assistant.replies.journal.heading');
  if (summary.journalCategories.length === 0) return section(heading, [t('assistant.replies.journal.empty')]);
  const missing = OBSERVED.filter((category) => !summary.journalCategories.includes(category));
  return section(heading, [
    ...journalCounts(summary).map(([category, count]) =>
      t('assistant.replies.journal.count', { category: choiceLabel(category), count }),
    ),
    missing.length > 0 && t('assistant.replies.journal.missing', { names: listed(missing.map(choiceLabel)) }),
  ]);
}

function isSchoolAge({ ageYears }: AssistantSummary): boolean {
  return ageYears >= SCHOOL_AGES.from && ageYears <= SCHOOL_AGES.to;
}

/** Nothing, when it has no items. */
function section(heading: string, items: (string | false)[]): string {
  const lines = items.filter(Boolean).map((item) => `- ${item}`);
  return lines.length > 0 ? [`### ${heading}`, ...lines].join('\n') : '';
}

/** Whole names only, between semicolons, since a name may hold a comma. */
function listed(all: string[]): string {
  let characters = 0;
  const shown = all.filter((name, index) => index < MOST_NAMES && (characters += name.length) <= MOST_NAME_CHARACTERS);
  const names = shown.map(escapeMarkdown).join('; ');
  return shown.length < all.length ? t('assistant.replies.more', { names, count: all.length - shown.length }) : names;
}
