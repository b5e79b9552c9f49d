import { utcInstant } from '../../dates';
import { t } from '../../i18n';
import { defineKind } from '../defineKind';
import { choice, instant, text } from '../fields';

export const assistantMessage = defineKind(
  { role: choice(['user', 'assistant']), text: text('paragraph'), createdAt: instant },
  {
    title: ({ role }) => t(`records.choices.${role}`),
    sortKey: ({ createdAt }) => utcInstant(createdAt),
    newestFirst: true,
  },
);
