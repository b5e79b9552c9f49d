import * as z from 'zod/mini';

import { utcInstant } from '../../dates';
import { t } from '../../i18n';
import { defineKind } from '../defineKind';
import { instant, internal } from '../fields';

/** The losing side of a conflict, kept until the caregiver restores or dismisses it. */
export const conflict = defineKind(
  {
    recordId: internal(z.guid()),
    recordKind: internal(z.string()),
    lostData: internal(z.record(z.string(), z.unknown())),
    lostDeleted: internal(z.boolean()),
    lostAt: internal(instant.schema),
  },
  {
    title: () => t('records.kinds.conflict.one'),
    sortKey: ({ lostAt }) => utcInstant(lostAt),
    newestFirst: true,
    facet: ({ recordId }) => recordId,
  },
);
