import { deviceTimeZone } from '@care-binder/core/dates';
import { fieldLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { formatZone } from '@care-binder/core/visits';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { SearchInput } from '@/components/Input';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSettings } from '@/stores/settings';

const MOST_ZONES = 30;

export function ZoneField(): ReactElement {
  const { field } = useController({ name: 'timeZone' });
  const [isChoosing, setChoosing] = useState(false);
  const label = fieldLabel('visit', 'timeZone');

  function choose(zone: string): void {
    field.onChange(zone);
    setChoosing(false);
  }

  return (
    <Inline>
      <Stack grow>
        <Fact label={label} value={formatZone(field.value || deviceTimeZone())} />
      </Stack>
      <Button
        compact
        meaning="secondary"
        label={t('visits.zone.change')}
        spokenLabel={t('visits.zone.changeSpoken')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          <Zones onChoose={choose} />
        </Sheet>
      )}
    </Inline>
  );
}

function Zones({ onChoose }: { onChoose: (zone: string) => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const homeCountry = useSettings((settings) => settings.homeCountry);
  const table = useQuery({ queryKey: ['zones'], queryFn: () => import('@care-binder/core/visits/zones') });
  const zones = table.data?.findZones(typed, homeCountry).slice(0, MOST_ZONES);
  const here = deviceTimeZone();
  return (
    <>
      <SearchInput label={t('visits.zone.search')} value={typed} onChangeText={setTyped} />
      <ReadState query={table} />
      <Group>
        {typed === '' && (
          <Row title={t('visits.zone.device')} subtitle={formatZone(here)} onPress={() => onChoose(here)} />
        )}
        {zones?.map(({ id, name, places }) => (
          <Row key={id} title={name} subtitle={places} onPress={() => onChoose(id)} />
        ))}
      </Group>
      {zones?.length === 0 && <Text color="muted">{t('visits.zone.nothing')}</Text>}
    </>
  );
}
