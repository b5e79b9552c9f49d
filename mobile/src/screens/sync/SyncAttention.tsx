import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { useKeyFacts } from '@/hooks/useBinder';
import type { ProfileProps } from '@/navigation/area';

import { ConflictRow } from './ConflictRow';
import { useRefused } from './usePending';

const MOST_CONFLICTS = 3;

/** Conflicts and refused records, for the Binder's first screen. */
export function SyncAttention({ profileId }: ProfileProps): ReactElement {
  const navigation = useNavigation();
  const conflicts = useKeyFacts(profileId).data?.conflict.records ?? [];
  const hasRefused = useRefused().some((record) => record.profileId === profileId);
  const further = conflicts.length - MOST_CONFLICTS;
  const openSync = (): void => navigation.navigate('Sync');
  return (
    <Group>
      {conflicts.slice(0, MOST_CONFLICTS).map((conflict) => (
        <ConflictRow key={conflict.id} conflict={conflict} />
      ))}
      {further > 0 && <Row title={t('sync.conflict.more', { count: further })} onPress={openSync} />}
      {hasRefused && (
        <Row
          icon="cloud-off"
          tone="attention"
          title={t('sync.refused.attention')}
          subtitle={t('sync.refused.attentionText')}
          onPress={openSync}
        />
      )}
    </Group>
  );
}
