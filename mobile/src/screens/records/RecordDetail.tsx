import { describeFields, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { titleOf, type BinderRecord, type RecordData } from '@care-binder/core/records';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRecord } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { deleteWithUndo } from '@/hooks/writes';
import { viewsOf } from '@/navigation/areas';
import { useSettings } from '@/stores/settings';

import { OpenConflicts } from '../sync/Disputes';
import { ProfileHeader } from './ProfileHeader';

interface RecordDetailProps {
  record: BinderRecord;
  /** Which conflicts to show, if not only the record's own. */
  concerns?: (conflict: RecordData<'conflict'>) => boolean;
  /** In the place of the plain delete. */
  onDelete?: () => unknown;
  /** In the place of the card that lists every field. */
  children?: ReactNode;
}

/** The frame of a record's page: Edit above, Delete below. */
export function RecordDetail({
  record,
  concerns = ({ recordId }) => recordId === record.id,
  onDelete = () => deleteWithUndo(record),
  children,
}: RecordDetailProps): ReactElement {
  const { edit } = useRecordLinks();
  const query = useRecord(record.kind, record.id);
  return (
    <Screen
      header={
        <ProfileHeader profileId={record.profileId} title={kindLabel(record.kind, 'one')}>
          {viewsOf(record.kind).form && (
            <Button compact meaning="link" label={t('common.edit')} onPress={() => edit(record)} />
          )}
        </ProfileHeader>
      }
    >
      {query.isError && <ReadState query={query} />}
      <OpenConflicts profileId={record.profileId} about={concerns} />
      {children ?? <RecordCard record={record} />}
      <Button meaning="destructive" icon="trash-2" label={t('common.delete')} onPress={onDelete} />
    </Screen>
  );
}

interface RecordCardProps {
  record: BinderRecord;
  /** Fields that the page shows some other way. */
  without?: readonly string[];
  /** Between the title and the fields. */
  children?: ReactNode;
}

/** The record's title over every field that is filled. */
export function RecordCard({ record, without = [], children }: RecordCardProps): ReactElement {
  const homeCountry = useSettings((settings) => settings.homeCountry);
  const title = titleOf(record);
  const fields = describeFields(record.kind, record.data, homeCountry);
  const titleField = fields.find(({ value }) => value === title);
  return (
    <Card>
      <Text variant="heading" level={2} selectable>
        {title}
      </Text>
      {children}
      {fields
        .filter((field) => field !== titleField && !without.includes(field.name))
        .map(({ name, label, value }) => (
          <Fact key={name} label={label} value={value} />
        ))}
    </Card>
  );
}
