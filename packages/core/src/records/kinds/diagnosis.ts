import { fold } from '../../text';
import { defineKind, endNotBeforeStart } from '../defineKind';
import { date, flag, optional, optionalText, text } from '../fields';

export const diagnosis = defineKind(
  {
    name: text('line'),
    critical: flag,
    diagnosedOn: optional(date),
    resolvedOn: optional(date),
    notes: optionalText('paragraph'),
  },
  {
    title: ({ name }) => name,
    sortKey: ({ name, critical }) => `${critical ? 0 : 1}${fold(name)}`,
    check: ({ diagnosedOn, resolvedOn }) => endNotBeforeStart('resolvedOn', diagnosedOn, resolvedOn),
    pastDates: ['diagnosedOn', 'resolvedOn'],
  },
);
