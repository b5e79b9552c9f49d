import { t } from '@care-binder/core/i18n';
import { emergencyGaps, emergencySummary, type EmergencyGap } from '@care-binder/core/summaries';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { useKeyFacts } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import { useToday } from '@/stores/clock';
import { useSyncStatus } from '@/stores/syncStatus';

import { useSetupShown } from '../binder/setup';

/** The next ones appear as these are filled. */
const MOST_SHOWN = 4;

export function GapsCard({ profileId }: ProfileProps): ReactElement | null {
  const { data: records } = useKeyFacts(profileId);
  const hasArrived = useSyncStatus(({ emergencyReady }) => emergencyReady);
  const isSettingUp = useSetupShown(profileId);
  const today = useToday();
  const { add, edit, list } = useRecordLinks();
  if (!records || !hasArrived || isSettingUp) return null;

  const editProfile = (): void => edit({ profileId, kind: 'profile', id: profileId });
  const fill: Record<EmergencyGap, () => void> = {
    // These two lead to their lists, where "none" can be confirmed too.
    allergies: () => list(profileId, 'allergy'),
    medications: () => list(profileId, 'medication'),
    weight: editProfile,
    contacts: () => add(profileId, 'contact', { emergency: true }),
    steps: () => add(profileId, 'escalationStep'),
    diagnoses: () => add(profileId, 'diagnosis'),
    baseline: editProfile,
    hospital: editProfile,
  };
  return (
    <Group label={t('emergency.gaps.title')}>
      {emergencyGaps(emergencySummary(records, today))
        .slice(0, MOST_SHOWN)
        .map((gap) => (
          <Row key={gap} title={t(`emergency.gaps.${gap}`)} onPress={fill[gap]} />
        ))}
    </Group>
  );
}
