import { formatLongDate, joinParts, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { plansByCoverage } from '@care-binder/core/insurance';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { useKeyFacts } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ScreenProps } from '@/navigation/types';
import { useToday } from '@/stores/clock';
import { useSyncStatus } from '@/stores/syncStatus';

import { MissingRecord } from '../records/MissingRecord';
import { OpenConflicts } from '../sync/Disputes';
import { DeskPlan } from './DeskPlan';
import { useShownAtDesk } from './useShownAtDesk';

export function FrontDeskScreen({ route }: ScreenProps<'FrontDesk'>): ReactElement {
  const { profileId } = route.params;
  const { add } = useRecordLinks();
  const query = useKeyFacts(profileId);
  const today = useToday();
  const hasArrived = useSyncStatus(({ firstSyncDone }) => firstSyncDone);
  useShownAtDesk();

  const profile = query.data?.profile.records[0]?.data;
  if (!query.data || !profile) return <MissingRecord kind="profile" query={query} />;
  const { records, unreadable } = query.data.insurance;
  const { current, later, past } = plansByCoverage(records, today);
  const born = t('insurance.frontDesk.born', { date: formatLongDate(profile.dateOfBirth) });
  return (
    <Screen header={<Header title={t('insurance.frontDesk.title')} subtitle={joinParts(profile.name, born)} />}>
      <ReadState query={query} unreadable={unreadable} />
      <OpenConflicts profileId={profileId} about={({ recordKind }) => recordKind === 'insurance'} />
      {current.map((plan) => (
        <DeskPlan key={plan.id} plan={plan} />
      ))}
      {current.length === 0 && hasArrived && unreadable === 0 && (
        <EmptyState
          icon="credit-card"
          title={t('insurance.frontDesk.none')}
          hint={t(past.length > 0 ? 'insurance.frontDesk.pastHint' : 'insurance.frontDesk.noneHint')}
        >
          <Button icon="plus" label={kindLabel('insurance', 'add')} onPress={() => add(profileId, 'insurance')} />
        </EmptyState>
      )}
      {later.length > 0 && <SectionLabel>{t('insurance.groups.later')}</SectionLabel>}
      {later.map((plan) => (
        <DeskPlan key={plan.id} plan={plan} />
      ))}
    </Screen>
  );
}
