import { defineKind } from '../defineKind';
import { optionalText, text, wholeNumber } from '../fields';
import { LIMITS } from '../limits';

export const escalationStep = defineKind(
  {
    situation: optionalText('line'),
    text: text('paragraph', LIMITS.stepCharacters),
    order: wholeNumber(0, 999_999_999),
  },
  { title: (step) => step.text, sortKey: ({ order }) => String(order).padStart(9, '0') },
);
