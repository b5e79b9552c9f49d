import { kindLabel } from '@care-binder/core/format';
import type { BinderRecord, Kind } from '@care-binder/core/records';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card, SectionLabel } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/List';
import { ReadState } from '@/components/ReadState';
import { Stack } from '@/components/Stack';
import { kindIcons } from '@/constants/kindIcons';
import { useRecords } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useSyncStatus } from '@/stores/syncStatus';

import { DisputeMark, OpenConflicts, useDisputed } from '../sync/Disputes';
import { ProfileHeader } from './ProfileHeader';

export interface RecordGroup<K extends Kind> {
  label?: string;
  records: readonly BinderRecord<K>[];
}

interface RecordSectionProps<K extends Kind> {
  profileId: string;
  kind: K;
  row: (record: BinderRecord<K>) => ReactElement;
  /** Splits the list under labels. Empty groups are left out. */
  groups?: (records: BinderRecord<K>[]) => RecordGroup<K>[];
  /** Above the list. */
  intro?: ReactNode;
  empty: { title: string; hint?: string; actions?: ReactNode };
}

/** A whole kind as a list screen, with its add button and its empty state. */
export function RecordSection<K extends Kind>({
  profileId,
  kind,
  row,
  groups = (records) => [{ records }],
  intro,
  empty,
}: RecordSectionProps<K>): ReactElement {
  const query = useRecords(profileId, kind);
  const disputed = useDisputed(profileId);
  const { add } = useRecordLinks();
  const isWhole = useSyncStatus(({ firstSyncDone }) => firstSyncDone) && query.data?.unreadable === 0;
  const records = query.data?.records ?? [];
  const items = groups(records).flatMap((group) =>
    group.records.map((record, index) => ({ record, label: index === 0 ? group.label : undefined })),
  );
  const addOne = { label: kindLabel(kind, 'add'), onPress: () => add(profileId, kind) };
  const isEmpty = isWhole && records.length === 0;

  return (
    <ListScreen
      header={<ProfileHeader profileId={profileId} title={kindLabel(kind, 'many')} />}
      add={isEmpty || query.isPending ? undefined : addOne}
      data={items}
      keyExtractor={({ record }) => record.id}
      ListHeaderComponent={
        isWhole && !query.isError && disputed.size === 0 && (isEmpty || !intro) ? null : (
          <Stack>
            <ReadState query={query} unreadable={query.data?.unreadable} />
            <OpenConflicts profileId={profileId} about={({ recordKind }) => recordKind === kind} />
            {records.length > 0 && intro}
          </Stack>
        )
      }
      ListEmptyComponent={
        isEmpty ? (
          <EmptyState icon={kindIcons[kind]} title={empty.title} hint={empty.hint}>
            <Button icon="plus" {...addOne} />
            {empty.actions}
          </EmptyState>
        ) : null
      }
      renderItem={({ item: { record, label } }) => (
        <Stack gap="sm">
          {!!label && <SectionLabel>{label}</SectionLabel>}
          <Card flush>
            {row(record)}
            {disputed.has(record.id) && <DisputeMark />}
          </Card>
        </Stack>
      )}
    />
  );
}
