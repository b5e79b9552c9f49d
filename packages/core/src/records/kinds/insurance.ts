import { fold } from '../../text';
import { defineKind, endNotBeforeStart } from '../defineKind';
import { choice, date, extension, link, optional, optionalText, phone, text } from '../fields';

export const INSURANCE_RANKS = ['primary', 'secondary', 'other'] as const;

export const insurance = defineKind(
  {
    carrier: text('line'),
    planName: optionalText('line'),
    rank: optional(choice(INSURANCE_RANKS)),
    memberId: text('line'),
    groupId: optionalText('line'),
    subscriber: optionalText('line'),
    rxBin: optionalText('line'),
    rxPcn: optionalText('line'),
    rxGroup: optionalText('line'),
    phone: optional(phone),
    extension,
    startsOn: optional(date),
    endsOn: optional(date),
    notes: optionalText('paragraph'),
    cardDocumentId: link,
    cardBackDocumentId: link,
  },
  {
    title: ({ carrier }) => carrier,
    sortKey: ({ carrier, rank = 'other' }) => `${INSURANCE_RANKS.indexOf(rank)}${fold(carrier)}`,
    check: ({ startsOn, endsOn }) => endNotBeforeStart('endsOn', startsOn, endsOn),
  },
);
