import { choiceLabel, formatTime, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { JournalCategory } from '@care-binder/core/summaries';
import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card, SectionLabel } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

interface JournalRowProps {
  entry: BinderRecord<'journalEntry'>;
  /** The day, over the first of its entries. */
  heading?: string;
  onOpen: (entry: BinderRecord) => void;
}

const ICONS: Record<JournalCategory, IconName> = {
  symptom: 'thermometer',
  sleep: 'moon',
  behavior: 'meh',
  trigger: 'zap',
  improvement: 'sun',
  question: 'help-circle',
};

export const JournalRow = memo(function JournalRow({ entry, heading, onOpen }: JournalRowProps): ReactElement {
  const { category, occurredAt, severity, sleepHours, tags = [], note } = entry.data;
  const facts = joinParts(
    formatTime(occurredAt),
    sleepHours !== undefined && t('journal.hours', { value: sleepHours }),
    severity !== undefined && t('journal.severity', { value: severity }),
  );
  return (
    <Stack gap="sm">
      {!!heading && <SectionLabel>{heading}</SectionLabel>}
      <Card flush>
        <Row icon={ICONS[category]} title={choiceLabel(category)} subtitle={facts} onPress={() => onOpen(entry)}>
          {!!note && <Text>{note}</Text>}
          {tags.length > 0 && (
            <Inline wrap gap="xs">
              {tags.map((tag, index) => (
                <Badge key={index} tone="quiet" label={tag} />
              ))}
            </Inline>
          )}
        </Row>
      </Card>
    </Stack>
  );
});
