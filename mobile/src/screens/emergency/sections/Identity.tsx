import { calendarDateOf, shiftDate, type CalendarDate } from '@care-binder/core/dates';
import { fieldLabel, formatAge, formatDate, formatLongDate, formatWeight, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { weighingNote, type Entry } from '@care-binder/core/summaries';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useSyncStatus } from '@/stores/syncStatus';

import { ProfileAvatar } from '../../profiles/ProfileAvatar';
import { Cautions } from './Panel';

/** A copy older than this says so at the top, as well as at the foot. */
const FRESH_DAYS = 7;

export function Identity({ profile, today }: { profile: Entry<'profile'>; today: CalendarDate }): ReactElement {
  const { name, dateOfBirth, weightKg, bloodType } = profile.data;
  const syncedOn = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt && calendarDateOf(lastSyncedAt));
  const isStale = !!syncedOn && syncedOn < shiftDate(today, -FRESH_DAYS);
  return (
    <Card flush>
      <Stack gap="xs" style={styles.identity}>
        <Inline gap="md">
          <ProfileAvatar profile={profile} size={48} />
          <Stack grow gap="none">
            <Text variant="largeTitle" weight="900" level={2}>
              {name}
            </Text>
            <Text variant="title" weight="600">
              {joinParts(
                t('emergency.born', { date: formatLongDate(dateOfBirth) }),
                formatAge(dateOfBirth, today).replace(' ', '\u00a0'),
              )}
            </Text>
          </Stack>
        </Inline>
        <Inline wrap style={styles.measures}>
          <Measure
            label={weightKg ? weighingNote(profile.data) : fieldLabel('profile', 'weightKg')}
            value={weightKg ? formatWeight(weightKg) : undefined}
          />
          <Measure label={fieldLabel('profile', 'bloodType')} value={bloodType} />
        </Inline>
        <Cautions cautions={profile.cautions} />
        {isStale && <Cautions cautions={[t('emergency.stale', { date: formatDate(syncedOn) })]} />}
      </Stack>
    </Card>
  );
}

function Measure({ label, value }: { label: string; value?: string }): ReactElement {
  return (
    <Stack gap="none" style={styles.measure}>
      <Text variant="caption">{label}</Text>
      <Text variant={value ? 'heading' : 'title'} color={value ? 'title' : 'muted'}>
        {value || t('emergency.notRecorded')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: space.lg, paddingVertical: 6 },
  measures: { alignItems: 'flex-start' },
  measure: { flexGrow: 1, maxWidth: '100%' },
});
