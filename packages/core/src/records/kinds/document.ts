import * as z from 'zod/mini';

import { defineKind } from '../defineKind';
import { choice, date, flag, internal, link, optional, optionalText, text } from '../fields';
import { LIMITS } from '../limits';

export const DOCUMENT_CATEGORIES = ['lab', 'imaging', 'discharge', 'letter', 'insurance', 'other'] as const;
export const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'] as const;

export const document = defineKind(
  {
    title: text('line'),
    category: choice(DOCUMENT_CATEGORIES),
    docDate: date,
    notes: optionalText('paragraph'),
    pinned: flag,
    visitId: link,
    mimeType: internal(z.enum(DOCUMENT_TYPES)),
    sizeBytes: internal(z.int().check(z.gte(1), z.lte(LIMITS.fileBytes))),
    sha256: optional(internal(z.string().check(z.regex(/^[0-9a-f]{64}$/)))),
    addedAt: optional(internal(z.iso.datetime())),
  },
  {
    title: ({ title }) => title,
    sortKey: ({ docDate, addedAt }) => (addedAt ? `${docDate} ${addedAt}` : docDate),
    newestFirst: true,
    facet: ({ category }) => category,
  },
);
