import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { AnyRecord, Kind } from '@care-binder/core/records';
import { searchWords } from '@care-binder/core/text';
import { memo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, SectionLabel } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/Input';
import { List } from '@/components/List';
import { ReadState } from '@/components/ReadState';
import { Frame } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ScreenProps } from '@/navigation/types';

import { ProfileHeader } from '../../records/ProfileHeader';
import { DisputeMark, useDisputed } from '../../sync/Disputes';
import { SearchResult } from './SearchResult';
import { useSearch, type SearchAnswer } from './useSearch';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { profileId } = route.params;
  const [text, setText] = useState('');
  const { query, showMore } = useSearch(profileId, text);
  return (
    <Frame
      header={<ProfileHeader profileId={profileId} title={t('binder.search.title')} />}
      pinned={
        <>
          <SearchInput autoFocus label={t('binder.home.search')} value={text} onChangeText={setText} />
          <ReadState query={query} />
        </>
      }
    >
      {query.data && <Results profileId={profileId} answer={query.data} onMore={showMore} />}
    </Frame>
  );
}

interface Item {
  record: AnyRecord;
  isFirst: boolean;
  leadsToMore: boolean;
}

interface ResultsProps {
  profileId: string;
  answer: SearchAnswer;
  onMore: (kind: Kind) => void;
}

/** Drawn only when an answer arrives, so that typing never waits for the list. */
const Results = memo(function Results({ profileId, answer, onMore }: ResultsProps): ReactElement {
  const disputed = useDisputed(profileId);
  const { open } = useRecordLinks();
  const words = searchWords(answer.text);
  const items = answer.groups.flatMap(({ records, more }) =>
    records.map((record, index): Item => ({
      record,
      isFirst: index === 0,
      leadsToMore: more && index === records.length - 1,
    })),
  );
  const empty =
    words.length === 0 ? (
      <EmptyState icon="search" title={t('binder.search.prompt')} hint={t('binder.search.promptHint')} />
    ) : (
      <EmptyState
        title={t('binder.search.nothing', { text: answer.text.trim() })}
        hint={t('binder.search.nothingHint')}
      />
    );
  return (
    <List
      data={items}
      // By position, so that each keystroke rewrites the rows instead of building new ones.
      keyExtractor={(_, index) => String(index)}
      ListEmptyComponent={empty}
      renderItem={({ item: { record, isFirst, leadsToMore } }) => (
        <Stack gap="sm">
          {isFirst && <SectionLabel>{kindLabel(record.kind, 'many')}</SectionLabel>}
          <Card flush>
            <SearchResult record={record} words={words} onPress={() => open(record)} />
            {disputed.has(record.id) && <DisputeMark />}
          </Card>
          {leadsToMore && (
            <Button
              meaning="link"
              label={t('binder.search.more', { kind: kindLabel(record.kind, 'many') })}
              onPress={() => onMore(record.kind)}
            />
          )}
        </Stack>
      )}
    />
  );
});
