import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { searchWords } from '@care-binder/core/text';
import { groupVisits } from '@care-binder/core/visits';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, SectionLabel } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/List';
import { ReadState } from '@/components/ReadState';
import { Stack } from '@/components/Stack';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import { useNow, useToday } from '@/stores/clock';
import { useSyncStatus } from '@/stores/syncStatus';

import { SearchResult } from '../binder/search/SearchResult';
import { ProfileHeader } from '../records/ProfileHeader';
import { FIRST_PAGE, historyQuery, NO_FILTER, type VisitFilter } from './queries';
import { useAgenda } from './useAgenda';
import { VisitFilters } from './VisitFilters';
import { VisitRow } from './VisitRow';

export function VisitsScreen({ profileId }: ProfileProps): ReactElement {
  const { add, open } = useRecordLinks();
  const today = useToday();
  const now = useNow();
  const [wanted, setWanted] = useState(FIRST_PAGE);
  const { filter, limit } = wanted;
  const query = useQuery({ ...historyQuery(profileId, today, wanted), placeholderData: keepPreviousData });
  const history = query.data;
  const { agenda } = useAgenda(profileId);
  const isWhole = useSyncStatus(({ firstSyncDone }) => firstSyncDone) && history?.unreadable === 0;

  const items = useMemo(
    () =>
      groupVisits(history?.records ?? [], now).flatMap(({ label, records }) =>
        records.map((visit, index) => ({ visit, label: index === 0 ? label : undefined })),
      ),
    [history, now],
  );
  // The rows on show may still be those of the filter before.
  const words = searchWords(history?.filter.search ?? '');
  const isFiltered = !!history && Object.values(history.filter).some(Boolean);
  const isEmpty = isWhole && items.length === 0;
  const hasNoVisits = isEmpty && !isFiltered;
  const addOne = { label: kindLabel('visit', 'add'), onPress: () => add(profileId, 'visit') };
  const filterBy = (next: VisitFilter): void => setWanted({ ...FIRST_PAGE, filter: next });

  const emptyState = isFiltered ? (
    <EmptyState icon="search" title={t('visits.list.noMatch')} hint={t('visits.list.noMatchHint')}>
      <Button meaning="secondary" label={t('visits.list.clear')} onPress={() => filterBy(NO_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState icon="calendar" title={t('visits.list.empty')} hint={t('visits.list.emptyHint')}>
      <Button icon="plus" {...addOne} />
    </EmptyState>
  );

  return (
    <ListScreen
      header={<ProfileHeader profileId={profileId} title={kindLabel('visit', 'many')} />}
      pinned={history && !hasNoVisits && <VisitFilters profileId={profileId} filter={filter} onChange={filterBy} />}
      add={history && !hasNoVisits ? addOne : undefined}
      data={items}
      keyExtractor={({ visit }) => visit.id}
      listKey={JSON.stringify(history?.filter ?? filter)}
      onEndReached={() => history?.hasOlder && !query.isPlaceholderData && setWanted({ filter, limit: limit * 2 })}
      ListHeaderComponent={
        isWhole && !query.isError ? null : <ReadState query={query} unreadable={history?.unreadable} />
      }
      ListEmptyComponent={isEmpty ? emptyState : null}
      renderItem={({ item: { visit, label } }) => (
        <Stack gap="sm">
          {!!label && <SectionLabel>{label}</SectionLabel>}
          <Card flush>
            {words.length > 0 ? (
              <SearchResult record={visit} words={words} onPress={() => open(visit)} />
            ) : (
              <VisitRow
                visit={visit}
                openQuestions={agenda?.ahead.find((planned) => planned.visit.id === visit.id)?.questions.length}
              />
            )}
          </Card>
        </Stack>
      )}
    />
  );
}
