import { calendarDateOf } from '@care-binder/core/dates';
import { choiceLabel, formatDay, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { JOURNAL_CATEGORIES, type BinderRecord } from '@care-binder/core/records';
import type { JournalCategory } from '@care-binder/core/summaries';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipBar } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/List';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { kindIcons } from '@/constants/kindIcons';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import { useToday } from '@/stores/clock';
import { useSyncStatus } from '@/stores/syncStatus';

import { ProfileHeader } from '../records/ProfileHeader';
import { JournalRow } from './JournalRow';
import { useChartCode } from './useChartCode';

type Entry = BinderRecord<'journalEntry'>;

export function JournalScreen({ profileId }: ProfileProps): ReactElement {
  const [category, setCategory] = useState<JournalCategory>();
  const entries = usePagedRecords(profileId, 'journalEntry', { facet: category });
  const { records, unreadable } = entries;
  const isSynced = useSyncStatus(({ firstSyncDone }) => firstSyncDone);
  const navigation = useNavigation();
  const { add, open } = useRecordLinks();
  const today = useToday();
  useChartCode(records.length > 0);

  const isEmpty = isSynced && !entries.isPending && !entries.isError && records.length + unreadable === 0;
  const addEntry = {
    label: kindLabel('journalEntry', 'add'),
    onPress: () => add(profileId, 'journalEntry', { category }),
  };

  function dayHeading(entry: Entry, previous?: Entry): string | undefined {
    const day = calendarDateOf(entry.data.occurredAt);
    return previous && calendarDateOf(previous.data.occurredAt) === day ? undefined : formatDay(day, today);
  }

  return (
    <ListScreen
      listKey={entries.listKey}
      header={<ProfileHeader profileId={profileId} title={t('common.tabs.Journal')} />}
      pinned={
        <ChipBar label={t('journal.filter')}>
          <Chip label={t('common.all')} chosen={!category} onPress={() => setCategory(undefined)} />
          {JOURNAL_CATEGORIES.map((each) => (
            <Chip key={each} label={choiceLabel(each)} chosen={each === category} onPress={() => setCategory(each)} />
          ))}
        </ChipBar>
      }
      add={isEmpty || entries.isPending ? undefined : addEntry}
      data={records}
      initialNumToRender={5}
      onEndReached={entries.loadMore}
      ListHeaderComponent={
        <Stack>
          <ReadState query={entries} unreadable={unreadable} />
          {records.length > 0 && (
            <Card flush>
              <Row
                icon="bar-chart-2"
                title={t('journal.trends.title')}
                subtitle={t('journal.trends.hint')}
                onPress={() => navigation.navigate('Trends', { profileId })}
              />
            </Card>
          )}
        </Stack>
      }
      ListEmptyComponent={
        isEmpty ? (
          <EmptyState
            icon={kindIcons.journalEntry}
            title={
              category
                ? t('journal.noneOfCategory', { category: choiceLabel(category).toLowerCase() })
                : t('journal.emptyTitle')
            }
            hint={t('journal.emptyHint')}
          >
            <Button icon="plus" {...addEntry} />
          </EmptyState>
        ) : null
      }
      renderItem={({ item, index }) => (
        <JournalRow entry={item} heading={dayHeading(item, records[index - 1])} onOpen={open} />
      )}
    />
  );
}
