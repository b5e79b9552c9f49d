import { utcInstant } from '../../dates';
import { defineKind, endNotBeforeStart } from '../defineKind';
import { choice, instant, link, optional, optionalText, text } from '../fields';

export const VISIT_TYPES = ['appointment', 'therapy', 'telehealth', 'emergency', 'admission', 'surgery'] as const;

export const visit = defineKind(
  {
    provider: text('line'),
    type: optional(choice(VISIT_TYPES)),
    startsAt: instant,
    endsAt: optional(instant),
    timeZone: optionalText('line'),
    location: optionalText('line'),
    reason: optionalText('line'),
    status: optional(choice(['upcoming', 'done', 'cancelled'])),
    notes: optionalText('paragraph'),
    nextSteps: optionalText('paragraph'),
    contactId: link,
    followsId: link,
  },
  {
    title: ({ provider }) => provider,
    sortKey: ({ startsAt }) => utcInstant(startsAt),
    newestFirst: true,
    facet: ({ type }) => type ?? 'appointment',
    check: ({ startsAt, endsAt }) => endNotBeforeStart('endsAt', startsAt, endsAt),
  },
);
