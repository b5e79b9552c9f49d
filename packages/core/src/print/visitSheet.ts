import { fieldLabel, formatDate, formatMoment, kindLabel } from '../format';
import { t } from '../i18n';
import type { VisitSheet } from '../summaries';
import { describePeriod, formatVisitPurpose, isOpen, type Changes, type Question } from '../visits';
import { allergiesOnPaper } from './allergies';
import { html, type Html } from './html';
import { medicationsOnPaper } from './medications';
import type { PrintDocument } from './page';
import {
  facts,
  line,
  list,
  note,
  paragraph,
  section,
  strong,
  subheading,
  table,
  together,
  warning,
  writingLines,
} from './parts';

const LINES = { answer: 3, notes: 6 };

function changesOnPaper(changes: Changes): Html {
  const { title, detail } = describePeriod(changes);
  const headings = (['date', 'what', 'details'] as const).map((name) => t(`visits.changes.${name}`));
  return section(
    title,
    note(detail),
    changes.groups.map(({ label, entries }) => [
      subheading(label),
      table(
        headings,
        entries.map((entry) => [
          entry.date ? formatDate(entry.date) : t('visits.changes.undated'),
          strong(entry.title),
          entry.details.map(paragraph),
        ]),
        [15, 35, 50],
      ),
    ]),
    changes.journal.length > 0 && [subheading(t('visits.changes.journal')), paragraph(line(...changes.journal))],
  );
}

function questionOnPaper(question: Question, index: number): Html {
  const { text, answer } = question.data;
  return together(
    paragraph(strong([`${index + 1}. `, text])),
    paragraph(answer),
    isOpen(question) ? writingLines(LINES.answer) : !answer && note(t('records.choices.answered')),
  );
}

export function visitSheetDocument(sheet: VisitSheet): PrintDocument {
  const { visit, profile, summary, changes, questions, otherQuestions, measures, warnings } = sheet;
  const { provider, startsAt, timeZone, location, notes, nextSteps } = visit.data;
  const label = (name: string): string => fieldLabel('visit', name);
  const content = [
    warnings.map(warning),
    facts([
      { label: kindLabel('visit', 'one'), value: line(strong(provider), formatMoment(startsAt, timeZone)) },
      { label: label('location'), value: location },
      { label: label('reason'), value: formatVisitPurpose(visit.data) },
      ...measures,
    ]),
    changesOnPaper(changes),
    section(kindLabel('question', 'many'), questions.map(questionOnPaper)),
    section(t('visits.sheet.otherQuestions'), list(otherQuestions.map(({ data }) => data.text))),
    allergiesOnPaper(summary),
    medicationsOnPaper(summary),
    section(label('nextSteps'), paragraph(nextSteps)),
    section(label('notes'), paragraph(notes), together(writingLines(LINES.notes))),
  ];
  return { title: t('visits.sheet.title'), profile, body: html`${content}` };
}
