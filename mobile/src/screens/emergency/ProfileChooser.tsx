import { formatAge, formatLongDate, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { EmergencyRecords } from '@care-binder/core/summaries';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import type { RootNavigation } from '@/navigation/types';
import { useToday } from '@/stores/clock';
import { useSession } from '@/stores/session';

import { ProfileAvatar } from '../profiles/ProfileAvatar';

interface ProfileChooserProps {
  query: UseQueryResult<EmergencyRecords>;
  /** The profile that was asked for, if any. */
  profileId: string | null;
}

/** In the summary's place when there are several children, or none. */
export function ProfileChooser({ query, profileId }: ProfileChooserProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const hasBinder = useSession(({ owner }) => !!owner);
  if (query.isPending) return null;

  const { records = [], unreadable = 0 } = query.data?.profile ?? {};
  const isEmpty = !query.isError && records.length + unreadable === 0;
  return (
    <>
      {(hasBinder || query.isError) && <ReadState query={query} unreadable={unreadable} />}
      {isEmpty &&
        (profileId && hasBinder ? (
          <EmptyState icon="search" title={t('common.gone')} hint={t('common.goneHint')} />
        ) : (
          <EmptyState icon="user" title={t('emergency.noBinder')} hint={t('emergency.noBinderHint')} />
        ))}
      <Group label={t('emergency.choose')}>
        {records.map((profile) => (
          <Row
            key={profile.id}
            title={profile.data.name}
            subtitle={joinParts(formatAge(profile.data.dateOfBirth, today), formatLongDate(profile.data.dateOfBirth))}
            leading={<ProfileAvatar profile={profile} size={56} />}
            onPress={() => navigation.isFocused() && navigation.push('EmergencySummary', { profileId: profile.id })}
          />
        ))}
      </Group>
    </>
  );
}
