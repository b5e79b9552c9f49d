import { shiftDate, type CalendarDate } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Card, SectionLabel } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Inline, Stack } from '@/components/Stack';
import { DateField } from '@/forms/DateField';
import { useToday } from '@/stores/clock';

export interface JournalDateValues {
  from: CalendarDate | null;
  to: CalendarDate | null;
}

export function JournalDates(): ReactElement {
  const { reset } = useFormContext<JournalDateValues>();
  const today = useToday();
  return (
    <Stack gap="sm">
      <SectionLabel>{t('exporting.journalDates')}</SectionLabel>
      <Card>
        <Inline wrap gap="xs">
          {[30, 90].map((count) => (
            <Chip
              key={count}
              label={t('exporting.lastDays', { count })}
              onPress={() => reset({ from: shiftDate(today, 1 - count), to: today })}
            />
          ))}
          <Chip label={t('exporting.wholeJournal')} onPress={() => reset({ from: null, to: null })} />
        </Inline>
        <DateField name="from" label={t('exporting.from')} hint={t('exporting.journalHint')} optional />
        <DateField name="to" label={t('exporting.to')} optional />
      </Card>
    </Stack>
  );
}
