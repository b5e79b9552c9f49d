import type { DocumentCategory } from '@care-binder/core/files';
import { choiceLabel, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/Input';
import { ListScreen } from '@/components/List';
import { Notice } from '@/components/Notice';
import { ReadState } from '@/components/ReadState';
import type { ProfileProps } from '@/navigation/area';
import { useDroppedFiles } from '@/platform/droppedFiles';
import { useSyncStatus } from '@/stores/syncStatus';

import { ProfileHeader } from '../../records/ProfileHeader';
import { handOver } from '../adding/handOver';
import { DocumentRow } from '../DocumentRow';
import { CategoryChips } from './CategoryChips';
import { useCategoryCounts, useDocuments } from './useDocuments';

type Document = BinderRecord<'document'>;

function renderDocument({ item }: { item: Document }): ReactElement {
  return (
    <Card flush>
      <DocumentRow document={item} />
    </Card>
  );
}

export function DocumentsTab({ profileId }: ProfileProps): ReactElement {
  const navigation = useNavigation();
  const [category, setCategory] = useState<DocumentCategory>();
  const [search, setSearch] = useState('');
  const documents = useDocuments(profileId, category, search);
  const counts = useCategoryCounts(profileId);
  const hasArrived = useSyncStatus(({ firstSyncDone }) => firstSyncDone);
  const total = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  const isWhole = hasArrived && !!counts && !documents.isPending && !documents.isError;

  const add = {
    label: kindLabel('document', 'add'),
    onPress: () => navigation.navigate('AddDocuments', { profileId, ...(category && { category }) }),
  };
  const isDropping = useDroppedFiles((files) => {
    handOver(files);
    add.onPress();
  });

  const nothingYet = (
    <EmptyState icon="file-text" title={t('documents.list.empty')} hint={t('documents.list.emptyHint')}>
      <Button icon="plus" {...add} />
    </EmptyState>
  );
  const nothingFound = (
    <EmptyState
      title={
        search || !category
          ? t('documents.list.noMatch')
          : t('documents.list.emptyCategory', { category: choiceLabel(category) })
      }
      hint={search && t('documents.list.noMatchHint')}
    >
      {category && (
        <Button meaning="secondary" label={t('documents.list.showAll')} onPress={() => setCategory(undefined)} />
      )}
    </EmptyState>
  );

  return (
    <ListScreen
      listKey={documents.listKey}
      header={<ProfileHeader profileId={profileId} title={kindLabel('document', 'many')} />}
      pinned={
        <>
          {total > 0 && <SearchInput label={t('documents.list.search')} value={search} onChangeText={setSearch} />}
          {total > 0 && <CategoryChips counts={counts!} total={total} chosen={category} onChoose={setCategory} />}
          {isDropping && <Notice tone="info" icon="download" text={t('documents.sources.dropping')} />}
          <ReadState query={documents} unreadable={documents.unreadable} />
        </>
      }
      add={isWhole && total === 0 ? undefined : add}
      data={documents.records}
      keyExtractor={({ id }) => id}
      renderItem={renderDocument}
      onEndReached={documents.loadMore}
      ListEmptyComponent={isWhole ? (total === 0 ? nothingYet : nothingFound) : null}
    />
  );
}
