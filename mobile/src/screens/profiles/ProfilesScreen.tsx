import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { LIMITS } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { useRecords } from '@/hooks/useBinder';
import type { ScreenProps } from '@/navigation/types';
import { useSubscription } from '@/stores/subscription';
import { useSyncStatus } from '@/stores/syncStatus';
import { toast } from '@/stores/toast';

import { SyncBadge } from '../sync/SyncBadge';
import { ProfileCard } from './ProfileCard';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactElement {
  const query = useRecords(null, 'profile');
  const isSubscribed = useSubscription(({ active }) => active);
  const hasArrived = useSyncStatus(({ emergencyReady }) => emergencyReady);
  const { records: profiles = [], unreadable = 0 } = query.data ?? {};
  const count = profiles.length + unreadable;

  function addProfile(): void {
    if (count >= LIMITS.profiles) toast(t('binder.profiles.limit', { limit: LIMITS.profiles }));
    else if (count > 0 && !isSubscribed) navigation.navigate('Paywall', { reason: 'profile' });
    else navigation.navigate('NewProfile');
  }

  const add = { label: kindLabel('profile', 'add'), onPress: addProfile };
  return (
    <Screen
      add={count > 0 ? add : undefined}
      header={
        <Header isRoot title={t('common.appName')}>
          <SyncBadge />
          <IconButton
            icon="settings"
            label={t('binder.profiles.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
    >
      <ReadState query={query} unreadable={unreadable} />
      {profiles.map((profile) => (
        <ProfileCard key={profile.id} profile={profile} />
      ))}
      {query.isSuccess && hasArrived && count === 0 && (
        <EmptyState icon="heart" title={t('binder.profiles.empty')} hint={t('binder.profiles.emptyHint')}>
          <Button icon="plus" {...add} />
        </EmptyState>
      )}
    </Screen>
  );
}
