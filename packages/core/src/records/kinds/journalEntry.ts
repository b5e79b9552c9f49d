import { utcInstant } from '../../dates';
import { t } from '../../i18n';
import { defineKind, type Problems } from '../defineKind';
import { choice, instant, number, optional, optionalText, tags, wholeNumber } from '../fields';

export const JOURNAL_CATEGORIES = ['symptom', 'sleep', 'behavior', 'trigger', 'improvement', 'question'] as const;

export const journalEntry = defineKind(
  {
    category: choice(JOURNAL_CATEGORIES),
    occurredAt: instant,
    severity: optional(wholeNumber(0, 10)),
    sleepHours: optional(number(0, 24)),
    tags,
    note: optionalText('paragraph'),
  },
  {
    title: ({ category }) => t(`records.choices.${category}`),
    sortKey: ({ occurredAt }) => utcInstant(occurredAt),
    newestFirst: true,
    facet: ({ category }) => category,
    check({ category, sleepHours, note }): Problems | undefined {
      if (category !== 'sleep' && sleepHours !== undefined) return { sleepHours: t('records.problems.sleepOnly') };
      return category === 'question' && !note?.trim() ? { note: t('records.problems.required') } : undefined;
    },
  },
);
