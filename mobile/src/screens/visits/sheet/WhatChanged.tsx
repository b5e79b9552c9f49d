import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { describePeriod, type Changes } from '@care-binder/core/visits';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { SectionLabel } from '@/components/Card';
import { Row } from '@/components/Row';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { ShortList } from '../ShortList';

export function WhatChanged({ changes }: { changes: Changes }): ReactElement {
  const { open } = useRecordLinks();
  const { title, detail } = describePeriod(changes);
  return (
    <>
      <Stack gap="xs">
        <Text variant="largeTitle" level={2}>
          {title}
        </Text>
        <Text variant="detail">{detail}</Text>
      </Stack>
      {changes.groups.map(({ label, entries }) => (
        <ShortList
          key={label}
          label={label}
          items={entries}
          row={({ record, date, title: name, details }, index) => (
            <Row key={index} title={name} subtitle={date && formatDate(date)} onPress={() => open(record)}>
              {details.length > 0 && <Text>{details.join('\n')}</Text>}
            </Row>
          )}
        />
      ))}
      {changes.journal.length > 0 && (
        <>
          <SectionLabel>{t('visits.changes.journal')}</SectionLabel>
          <Inline wrap>
            {changes.journal.map((tally) => (
              <Badge key={tally} label={tally} />
            ))}
          </Inline>
        </>
      )}
    </>
  );
}
