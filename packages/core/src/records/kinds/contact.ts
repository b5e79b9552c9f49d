import { fold } from '../../text';
import { defineKind } from '../defineKind';
import { choice, extension, flag, optionalText, phone, text } from '../fields';

export const CONTACT_ROLES = ['family', 'doctor', 'specialist', 'pharmacy', 'school', 'other'] as const;

export const contact = defineKind(
  {
    name: text('line'),
    role: choice(CONTACT_ROLES),
    specialty: optionalText('line'),
    organization: optionalText('line'),
    phone,
    extension,
    emergency: flag,
    notes: optionalText('paragraph'),
  },
  { title: ({ name }) => name, sortKey: ({ name }) => fold(name), facet: ({ role }) => role },
);
