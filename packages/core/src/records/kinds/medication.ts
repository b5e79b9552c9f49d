import { fold } from '../../text';
import { defineKind, endNotBeforeStart } from '../defineKind';
import { choice, date, instant, link, optional, optionalText, text } from '../fields';

const MEDICATION_USES = ['daily', 'asNeeded', 'rescue'] as const;

export const medication = defineKind(
  {
    name: text('line'),
    strength: optionalText('line'),
    dose: text('line'),
    route: optionalText('line'),
    frequency: text('line'),
    use: optional(choice(MEDICATION_USES)),
    purpose: optionalText('line'),
    startDate: optional(date),
    endDate: optional(date),
    stoppedAt: optional(instant),
    prescriber: optionalText('line'),
    notes: optionalText('paragraph'),
    replacesId: link,
  },
  {
    title: ({ name }) => name,
    sortKey: ({ name }) => fold(name),
    check: ({ startDate, endDate }) => endNotBeforeStart('endDate', startDate, endDate),
  },
);
