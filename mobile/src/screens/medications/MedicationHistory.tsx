import { shiftDate, type CalendarDate } from '@care-binder/core/dates';
import { formatDate, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { dosingOf, givenOn, periodOf, type Medication } from '@care-binder/core/medications';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { Card, Group } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { DateField } from '@/forms/DateField';
import { resolverOf } from '@/forms/resolver';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useToday } from '@/stores/clock';

const describe = ({ data }: Medication): string => joinParts(dosingOf(data), data.strength);

export function MedicationHistory({ history, shownId }: { history: Medication[]; shownId: string }): ReactElement {
  const { open } = useRecordLinks();
  return (
    <>
      <Group label={t('medications.history.title')}>
        {[...history].reverse().map((entry) => (
          <Row
            key={entry.id}
            title={describe(entry)}
            subtitle={periodOf(entry.data)}
            onPress={entry.id === shownId ? undefined : () => open(entry)}
          />
        ))}
      </Group>
      <GivenOnDay history={history} />
    </>
  );
}

function GivenOnDay({ history }: { history: Medication[] }): ReactElement {
  const yesterday = shiftDate(useToday(), -1);
  const form = useForm<{ day: CalendarDate | null }>({
    defaultValues: { day: yesterday },
    mode: 'onChange',
    delayError: 1200,
    resolver: resolverOf(() => undefined),
  });
  const day = useWatch({ control: form.control, name: 'day' });
  const given = typeof day === 'string' ? givenOn(day, history) : undefined;
  return (
    <Card>
      <FormProvider {...form}>
        <DateField name="day" label={t('medications.history.day')} />
      </FormProvider>
      <Stack testID="given-on-day" aria-live="polite">
        {given?.map((entry) => (
          <Fact key={entry.id} label={periodOf(entry.data)} value={describe(entry)} />
        ))}
        {given && given.length > 1 && <Text variant="detail">{t('medications.history.changedThatDay')}</Text>}
        {day && given?.length === 0 && <Text>{t('medications.history.nothing', { date: formatDate(day) })}</Text>}
      </Stack>
    </Card>
  );
}
