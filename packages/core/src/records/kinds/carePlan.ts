import { fold } from '../../text';
import { defineKind } from '../defineKind';
import { date, optional, text } from '../fields';

export const carePlan = defineKind(
  { title: text('line'), body: text('paragraph'), reviewedOn: optional(date) },
  { title: ({ title }) => title, sortKey: ({ title }) => fold(title), pastDates: ['reviewedOn'] },
);
