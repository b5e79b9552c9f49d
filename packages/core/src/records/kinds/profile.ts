import * as z from 'zod/mini';

import { fold } from '../../text';
import { defineKind } from '../defineKind';
import { date, flag, link, optional, optionalText, problem, text } from '../fields';

const notAWeight = problem('weight');

export const profile = defineKind(
  {
    name: text('line', 60),
    dateOfBirth: date,
    weightKg: optional({
      type: 'weight',
      schema: z.number(notAWeight).check(z.gte(0.2, notAWeight), z.lte(350, notAWeight)),
    }),
    weighedOn: optional(date),
    bloodType: optionalText('line'),
    baseline: optionalText('paragraph'),
    avoid: optionalText('paragraph'),
    communication: optionalText('paragraph'),
    preferredHospital: optionalText('line'),
    noKnownAllergies: flag,
    noMedications: flag,
    medicationsReviewedOn: optional(date),
    photoKey: link,
  },
  {
    title: ({ name }) => name,
    sortKey: ({ name }) => fold(name),
    pastDates: ['dateOfBirth', 'weighedOn', 'medicationsReviewedOn'],
  },
);
