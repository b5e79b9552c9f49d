import { choiceLabel, formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { coverageOf } from '@care-binder/core/insurance';
import type { RecordData } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Inline } from '@/components/Stack';
import { useToday } from '@/stores/clock';

export function PlanBadges({ plan }: { plan: RecordData<'insurance'> }): ReactElement | null {
  const { rank, startsOn, endsOn } = plan;
  const coverage = coverageOf(plan, useToday());
  if (!rank && !endsOn && coverage === 'current') return null;
  return (
    <Inline wrap gap="xs">
      {rank && <Badge tone={coverage === 'current' ? 'info' : 'quiet'} label={choiceLabel(rank)} />}
      {coverage === 'later' && (
        <Badge tone="attention" label={t('insurance.starts', { date: formatDate(startsOn!) })} />
      )}
      {coverage === 'current' && endsOn && (
        <Badge tone="quiet" label={t('insurance.ends', { date: formatDate(endsOn) })} />
      )}
      {coverage === 'past' && <Badge tone="attention" label={t('insurance.ended', { date: formatDate(endsOn!) })} />}
    </Inline>
  );
}
