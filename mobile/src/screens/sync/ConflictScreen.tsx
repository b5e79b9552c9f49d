import { dismissal, restoration, type Settlement } from '@care-binder/core/conflicts';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRecord } from '@/hooks/useBinder';
import { useLeave } from '@/hooks/useLeave';
import { saveWithUndo } from '@/hooks/writes';
import type { ScreenProps } from '@/navigation/types';
import { useSyncStatus } from '@/stores/syncStatus';

import { LinkedEntries } from '../medications/LinkedEntries';
import { ProfileHeader } from '../records/ProfileHeader';
import { useConflictSides } from './useConflictSides';
import { Versions } from './Versions';

function Decision({ conflict }: { conflict: BinderRecord<'conflict'> }): ReactElement | null {
  const { sides, name } = useConflictSides(conflict);
  const hasAllRecords = useSyncStatus(({ firstSyncDone }) => firstSyncDone);
  const leave = useLeave();
  const isSettling = useRef(false);
  // During a first sync, a record that is missing may only be on its way.
  if (!sides || (!sides.current && !hasAllRecords)) return null;

  async function settle({ changes, undo }: Settlement, message: string): Promise<void> {
    if (isSettling.current) return;
    isSettling.current = true;
    if (await saveWithUndo(changes, undo, message)) leave();
    else isSettling.current = false;
  }

  const restore = restoration(sides);
  return (
    <>
      <Text variant="largeTitle" level={2}>
        {name}
      </Text>
      <Text>{t('sync.conflict.intro')}</Text>
      <Versions sides={sides}>
        <LinkedEntries conflict={conflict} />
        {restore && (
          <Button
            meaning="secondary"
            icon="rotate-ccw"
            label={t(sides.lost === 'deleted' ? 'sync.conflict.restoreDeletion' : 'sync.conflict.restore')}
            onPress={() => settle(restore, t('sync.conflict.restored'))}
          />
        )}
        <Button
          meaning="secondary"
          icon="check"
          label={t('sync.conflict.dismiss')}
          onPress={() => settle(dismissal(conflict), t('sync.conflict.dismissed'))}
        />
      </Versions>
    </>
  );
}

export function ConflictScreen({ route }: ScreenProps<'Conflict'>): ReactElement {
  const { profileId, conflictId } = route.params;
  const query = useRecord('conflict', conflictId);
  return (
    <Screen header={<ProfileHeader profileId={profileId} title={t('sync.conflict.title')} />}>
      <ReadState query={query} />
      {query.data && <Decision conflict={query.data} />}
      {query.data === null && (
        <EmptyState icon="check" title={t('sync.conflict.settled')} hint={t('sync.conflict.settledText')} />
      )}
    </Screen>
  );
}
