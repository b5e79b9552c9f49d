import { fold } from '../../text';
import { defineKind } from '../defineKind';
import { choice, optionalText, text } from '../fields';

const SEVERE_FIRST = ['severe', 'moderate', 'mild'] as const;

export const allergy = defineKind(
  {
    substance: text('line'),
    reaction: optionalText('line'),
    severity: choice(SEVERE_FIRST),
    notes: optionalText('paragraph'),
  },
  {
    title: ({ substance }) => substance,
    sortKey: ({ substance, severity }) => `${SEVERE_FIRST.indexOf(severity)}${fold(substance)}`,
    facet: ({ severity }) => severity,
  },
);
