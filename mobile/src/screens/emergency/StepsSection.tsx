import { situationsOf } from '@care-binder/core/escalation';
import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { kindIcons } from '@/constants/kindIcons';
import { useRecords } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';

import { ProfileHeader } from '../records/ProfileHeader';
import { SituationCard } from './SituationCard';

export function StepsSection({ profileId }: ProfileProps): ReactElement {
  const query = useRecords(profileId, 'escalationStep');
  const { add } = useRecordLinks();
  const situations = situationsOf(query.data?.records ?? []);
  const isEmpty = situations.length === 0 && query.data?.unreadable === 0;
  const addOne = { label: kindLabel('escalationStep', 'add'), onPress: () => add(profileId, 'escalationStep') };
  return (
    <Screen
      header={<ProfileHeader profileId={profileId} title={kindLabel('escalationStep', 'many')} />}
      add={isEmpty || query.isPending ? undefined : addOne}
    >
      <ReadState query={query} unreadable={query.data?.unreadable} />
      {isEmpty && (
        <EmptyState icon={kindIcons.escalationStep} title={t('emergency.steps.empty')} hint={t('emergency.steps.hint')}>
          <Button icon="plus" {...addOne} />
        </EmptyState>
      )}
      {situations.map((situation, index) => (
        <SituationCard key={situation.name} {...{ profileId, situation, situations, index }} />
      ))}
    </Screen>
  );
}
