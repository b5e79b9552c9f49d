import { withoutProfilePhoto } from '@care-binder/core/files';
import { choiceLabel, formatDate, joinParts, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { update, type BinderRecord } from '@care-binder/core/records';
import type { Visit } from '@care-binder/core/visits';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Group, SectionLabel } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SearchInput } from '@/components/Input';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRecord, useRecords } from '@/hooks/useBinder';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { saveWithUndo } from '@/hooks/writes';

import { DocumentRow } from '../../documents/DocumentRow';

function link(document: BinderRecord<'document'>, visitId: string | undefined): Promise<boolean> {
  return saveWithUndo(
    [update(document, { visitId })],
    [update(document, { visitId: document.data.visitId })],
    t(`visits.detail.${visitId ? 'attached' : 'detached'}`, { title: document.data.title }),
  );
}

export function VisitDocuments({ visit }: { visit: Visit }): ReactElement {
  const { id: visitId, profileId } = visit;
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const documents = useRecords(profileId, 'document', { where: { visitId } }).data?.records ?? [];
  return (
    <Stack gap="sm">
      <SectionLabel>{kindLabel('document', 'many')}</SectionLabel>
      <Group>
        {documents.map((document) => (
          <Inline key={document.id} gap="none">
            <Stack grow>
              <DocumentRow document={document} />
            </Stack>
            <IconButton
              icon="x"
              label={t('visits.detail.detach', { title: document.data.title })}
              onPress={() => link(document, undefined)}
            />
          </Inline>
        ))}
      </Group>
      <Inline wrap>
        <Button
          compact
          meaning="secondary"
          icon="camera"
          label={t('visits.detail.attachNew')}
          onPress={() => navigation.navigate('AddDocuments', { profileId, visitId })}
        />
        <Button
          compact
          meaning="secondary"
          icon="paperclip"
          label={t('visits.detail.attachExisting')}
          onPress={() => setChoosing(true)}
        />
      </Inline>
      {isChoosing && <DocumentChooser visit={visit} onClose={() => setChoosing(false)} />}
    </Stack>
  );
}

function DocumentChooser({ visit, onClose }: { visit: Visit; onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const list = usePagedRecords(visit.profileId, 'document', { search });
  const { data: profile } = useRecord('profile', visit.profileId);
  const offered = withoutProfilePhoto(list.records, profile?.data).filter(({ data }) => data.visitId !== visit.id);
  return (
    <Sheet title={t('visits.detail.attachTitle')} onClose={onClose}>
      <SearchInput label={t('visits.detail.searchDocuments')} value={search} onChangeText={setSearch} />
      <ReadState query={list} unreadable={list.unreadable} />
      <Group>
        {offered.map((document) => (
          <Row
            key={document.id}
            title={document.data.title}
            subtitle={joinParts(formatDate(document.data.docDate), choiceLabel(document.data.category))}
            onPress={async () => (await link(document, visit.id)) && onClose()}
          >
            {!!document.data.visitId && <Text variant="caption">{t('visits.detail.attachedElsewhere')}</Text>}
          </Row>
        ))}
      </Group>
      {!list.isPending && (
        <Text color="muted">{t(`visits.detail.${offered.length > 0 ? 'olderDocuments' : 'noDocuments'}`)}</Text>
      )}
    </Sheet>
  );
}
