import { formatLongDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { isAhead, visitDate, type Visit } from '@care-binder/core/visits';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useNow, useToday } from '@/stores/clock';

import { previousVisitQuery } from '../queries';

/** Before and during a visit: what was agreed with this provider the time before. */
export function LastTime({ visit }: { visit: Visit }): ReactElement | null {
  const { open } = useRecordLinks();
  const isWanted = isAhead(visit.data, useNow());
  const { data: previous } = useQuery({ ...previousVisitQuery(visit, useToday()), enabled: isWanted });
  if (!previous || !isWanted) return null;
  const { nextSteps } = previous.data;
  return (
    <Group label={t('visits.detail.lastTime')}>
      <Row title={formatLongDate(visitDate(previous.data))} onPress={() => open(previous)}>
        {!!nextSteps && <Text>{t('visits.detail.stepsThen', { nextSteps })}</Text>}
      </Row>
    </Group>
  );
}
