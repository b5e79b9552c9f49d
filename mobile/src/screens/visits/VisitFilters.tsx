import { choiceLabel, fieldLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { VISIT_TYPES } from '@care-binder/core/records';
import { providersOf, type Provider } from '@care-binder/core/visits';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Chip, ChipBar } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SearchInput } from '@/components/Input';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Inline, Stack } from '@/components/Stack';
import { binder } from '@/db';
import { useBinderQuery } from '@/hooks/useBinder';

import type { VisitFilter } from './queries';

interface VisitFiltersProps {
  profileId: string;
  filter: VisitFilter;
  onChange: (filter: VisitFilter) => void;
}

export function VisitFilters({ profileId, filter, onChange }: VisitFiltersProps): ReactElement {
  const [isChoosing, setChoosing] = useState(false);

  function choose(provider?: Provider): void {
    setChoosing(false);
    onChange({ ...filter, provider });
  }

  return (
    <>
      <Inline>
        <Stack grow>
          <SearchInput
            label={t('visits.list.search')}
            value={filter.search}
            onChangeText={(search) => onChange({ ...filter, search })}
          />
        </Stack>
        <IconButton look="tinted" icon="users" label={t('visits.list.byProvider')} onPress={() => setChoosing(true)} />
      </Inline>
      <ChipBar label={t('visits.list.types')}>
        {[undefined, ...VISIT_TYPES].map((facet) => (
          <Chip
            key={facet ?? 'all'}
            label={facet ? choiceLabel(facet) : t('common.all')}
            chosen={filter.facet === facet}
            onPress={() => onChange({ ...filter, facet })}
          />
        ))}
      </ChipBar>
      {filter.provider && (
        <Inline>
          <Button
            compact
            icon="x"
            label={filter.provider.provider}
            spokenLabel={t('visits.list.clearProvider', { provider: filter.provider.provider })}
            onPress={() => choose()}
          />
        </Inline>
      )}
      {isChoosing && (
        <Sheet title={fieldLabel('visit', 'provider')} onClose={() => setChoosing(false)}>
          <Providers profileId={profileId} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

function Providers({
  profileId,
  onChoose,
}: {
  profileId: string;
  onChoose: (provider?: Provider) => void;
}): ReactElement {
  const query = useBinderQuery(['visit'], ['providers', profileId], async () =>
    providersOf((await binder.list(profileId, 'visit')).records),
  );
  return (
    <>
      <ReadState query={query} />
      <Group>
        <Row title={t('visits.list.anyProvider')} onPress={() => onChoose()} />
        {query.data?.map(({ count, ...provider }) => (
          <Row
            key={provider.provider}
            title={provider.provider}
            subtitle={t('visits.list.count', { count })}
            onPress={() => onChoose(provider)}
          />
        ))}
      </Group>
    </>
  );
}
