import { fold } from '../../text';
import { defineKind } from '../defineKind';
import { date, flag, optional, optionalText, text } from '../fields';

export const equipment = defineKind(
  {
    name: text('line'),
    details: optionalText('paragraph'),
    critical: flag,
    changedOn: optional(date),
    supplier: optionalText('line'),
  },
  {
    title: ({ name }) => name,
    sortKey: ({ name, critical }) => `${critical ? 0 : 1}${fold(name)}`,
    pastDates: ['changedOn'],
  },
);
