import { joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { allergyStanding } from '@care-binder/core/profiles';
import type { BinderRecord } from '@care-binder/core/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Stack';
import { space } from '@/constants/theme';
import { useKeyFacts } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useSyncStatus } from '@/stores/syncStatus';

import { ProfileRow } from './ProfileRow';

export function ProfileCard({ profile }: { profile: BinderRecord<'profile'> }): ReactElement {
  const {
    id: profileId,
    data: { name },
  } = profile;
  const navigation = useNavigation();
  const { edit } = useRecordLinks();
  return (
    <Card flush>
      <ProfileRow profile={profile} onPress={() => navigation.navigate('Profile', { profileId })}>
        <AllergyCount profile={profile} />
      </ProfileRow>
      <Inline wrap style={styles.actions}>
        <Button
          compact
          meaning="emergency"
          icon="alert-octagon"
          label={t('common.tabs.Emergency')}
          spokenLabel={t('binder.profiles.emergencyFor', { name })}
          onPress={() => navigation.navigate('EmergencySummary', { profileId })}
        />
        <Button
          compact
          meaning="link"
          icon="edit-2"
          label={t('common.edit')}
          spokenLabel={t('binder.profiles.editNamed', { name })}
          onPress={() => edit(profile)}
        />
      </Inline>
    </Card>
  );
}

function AllergyCount({ profile }: { profile: BinderRecord<'profile'> }): ReactElement | null {
  const { data, isError } = useKeyFacts(profile.id);
  const allergies = data?.allergy;
  const hasArrived = useSyncStatus(({ emergencyReady }) => emergencyReady);
  if (isError || !hasArrived) return <Badge tone="attention" label={t('binder.allergies.notLoaded')} />;
  if (!allergies) return null;

  const count = allergies.records.length + allergies.unreadable;
  const standing = allergyStanding(profile.data, count);
  const isDisputed = data.conflict.records.some((conflict) => conflict.data.recordKind === 'allergy');
  if (standing !== 'listed' && !isDisputed)
    return <Badge tone={standing === 'none' ? 'quiet' : 'attention'} label={t(`binder.allergies.${standing}`)} />;

  const severe = allergies.records.filter(({ data }) => data.severity === 'severe').length;
  const label = joinParts(
    count > 0 && t('binder.allergies.count', { count }),
    severe > 0 && t('binder.allergies.severeCount', { count: severe }),
    isDisputed && t('binder.allergies.disputed'),
  );
  return <Badge tone={severe > 0 || isDisputed ? 'emergency' : 'info'} icon="alert-triangle" label={label} />;
}

const styles = StyleSheet.create({
  actions: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    paddingTop: space.xs,
  },
});
