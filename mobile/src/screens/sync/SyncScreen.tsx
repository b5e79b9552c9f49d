import { formatMoment, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Group, SectionLabel } from '@/components/Card';
import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useRecords } from '@/hooks/useBinder';

import { ConflictRow } from './ConflictRow';
import { recordName } from './recordName';
import { RefusedCard } from './RefusedCard';
import { SyncSummary } from './SyncSummary';
import { useRefused, useWaiting } from './usePending';

const MOST_CONFLICTS = 50;

export function SyncScreen(): ReactElement {
  const profiles = useRecords(null, 'profile').data?.records ?? [];
  const conflicts = useRecords(null, 'conflict', { limit: MOST_CONFLICTS }).data?.records ?? [];
  const waiting = useWaiting();
  const { count = 0, newest = [], files = 0 } = waiting ?? {};
  // Records that only wait for their refused profile need nothing of their own, and are listed as waiting.
  const refused = useRefused().filter(({ refusal }) => refusal !== 'profile_missing');
  const listed = newest.filter(({ id }) => !refused.some((record) => record.id === id));
  const unlisted = count - listed.length - refused.length;
  const personOf = (profileId: string): string | undefined => profiles.find(({ id }) => id === profileId)?.data.name;

  return (
    <Screen header={<Header title={t('sync.title')} />}>
      {waiting && <SyncSummary waiting={waiting} />}
      {refused.length > 0 && <SectionLabel>{t('sync.refused.title')}</SectionLabel>}
      {refused.map((record) => (
        <RefusedCard key={record.id} record={record} />
      ))}
      <Group label={t('sync.conflict.list')}>
        {conflicts.map((conflict) => (
          <ConflictRow key={conflict.id} conflict={conflict} person={personOf(conflict.profileId)} />
        ))}
      </Group>
      <Group label={t('sync.waiting.title')}>
        {listed.map(({ id, kind, title, profileId, deleted, updatedAt }) => (
          <Row
            key={id}
            title={recordName(kind, title)}
            subtitle={joinParts(deleted && t('sync.waiting.deleted'), personOf(profileId), formatMoment(updatedAt))}
          />
        ))}
        {unlisted > 0 && <Row title={t('sync.waiting.more', { count: unlisted })} />}
        {files > 0 && <Row title={t('account.unsent.files', { count: files })} subtitle={t('sync.waiting.files')} />}
      </Group>
    </Screen>
  );
}
