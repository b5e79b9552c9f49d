import { defineKind } from '../defineKind';
import { optionalText, text, wholeNumber } from '../fields';

export const escalationStep = defineKind(
  { situation: optionalText('line'), text: text('paragraph', 300), order: wholeNumber(0, 999_999_999) },
  { title: (step) => step.text, sortKey: ({ order }) => String(order).padStart(9, '0') },
);
