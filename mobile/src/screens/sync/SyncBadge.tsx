import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Badge } from '@/components/Badge';
import { space, TAP_SIZE } from '@/constants/theme';
import { Pressable, View } from '@/platform/primitives';
import { useSession } from '@/stores/session';
import { useSyncStatus, type SyncState } from '@/stores/syncStatus';

function badgeOf({ offline, failure, firstSyncDone, received }: SyncState): ComponentProps<typeof Badge> | null {
  if (offline) return { icon: 'cloud-off', tone: 'attention', label: t('sync.badge.offline') };
  if (failure) return { icon: 'alert-circle', tone: 'attention', label: t('sync.badge.failed') };
  if (firstSyncDone) return null;
  return {
    icon: 'download-cloud',
    label: received > 0 ? t('sync.badge.received', { received }) : t('sync.badge.firstSync'),
  };
}

/** For headers. It shows only when the device may be out of step with the server, and leads to the sync screen. */
export function SyncBadge(): ReactElement | null {
  const navigation = useNavigation();
  const badge = useSyncStatus(useShallow(badgeOf));
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  if (!badge || !isSignedIn) return null;
  return (
    <Pressable
      role="button"
      aria-label={t('sync.badge.open', { state: badge.label })}
      onPress={() => navigation.navigate('Sync')}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View>
        <Badge {...badge} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_SIZE, justifyContent: 'center', paddingHorizontal: space.xs },
  pressed: { opacity: 0.6 },
});
