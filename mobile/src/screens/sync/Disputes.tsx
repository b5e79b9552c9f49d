import { t } from '@care-binder/core/i18n';
import type { RecordData } from '@care-binder/core/records';
import { disputedIds } from '@care-binder/core/summaries';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Group } from '@/components/Card';
import { space } from '@/constants/theme';
import { useKeyFacts } from '@/hooks/useBinder';
import type { ProfileProps } from '@/navigation/area';
import { View } from '@/platform/primitives';

import { ConflictRow } from './ConflictRow';

/** The ids of the records that an open conflict puts in doubt. */
export function useDisputed(profileId: string): Set<string> {
  const facts = useKeyFacts(profileId).data;
  return useMemo(() => (facts ? disputedIds(facts) : new Set()), [facts]);
}

/** Under the row of such a record. */
export function DisputeMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <Badge tone="attention" icon="alert-circle" label={t('emergency.cautions.conflict')} />
    </View>
  );
}

interface OpenConflictsProps extends ProfileProps {
  about: (conflict: RecordData<'conflict'>) => boolean;
}

/** Leads to the conflicts that concern a screen, also where the binder's version is a delete and has no row. */
export function OpenConflicts({ profileId, about }: OpenConflictsProps): ReactElement {
  const conflicts = useKeyFacts(profileId).data?.conflict.records ?? [];
  return (
    <Group>
      {conflicts
        .filter(({ data }) => about(data))
        .map((conflict) => (
          <ConflictRow key={conflict.id} conflict={conflict} />
        ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
