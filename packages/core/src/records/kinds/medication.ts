import * as z from 'zod/mini';

import { fold } from '../../text';
import { defineKind, endNotBeforeStart } from '../defineKind';
import { choice, date, instant, internal, link, optional, optionalText, text } from '../fields';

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
    /** When the medication was to end before this entry was added, for deleting the entry to go back to. */
    formerEnd: optional(internal(z.union([z.enum(['already', 'never']), date.schema]))),
  },
  {
    title: ({ name }) => name,
    sortKey: ({ name, startDate = '' }) => `${fold(name)} ${startDate}`,
    check: ({ startDate, endDate }) => endNotBeforeStart('endDate', startDate, endDate),
  },
);
