import { fold } from '../../text';
import { defineKind } from '../defineKind';
import { date, optional, optionalText, text } from '../fields';

export const immunization = defineKind(
  { name: text('line'), givenOn: optional(date), notes: optionalText('paragraph') },
  {
    title: ({ name }) => name,
    sortKey: ({ name, givenOn = '' }) => `${givenOn} ${fold(name)}`,
    newestFirst: true,
    pastDates: ['givenOn'],
  },
);
