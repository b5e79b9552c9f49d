import { fold } from '../../text';
import { defineKind } from '../defineKind';
import { choice, link, optionalText, text } from '../fields';

export const question = defineKind(
  {
    text: text('paragraph'),
    status: choice(['open', 'answered']),
    answer: optionalText('paragraph'),
    source: choice(['journal', 'assistant', 'manual']),
    visitId: link,
  },
  { title: (asked) => asked.text, sortKey: (asked) => fold(asked.text), facet: ({ status }) => status },
);
