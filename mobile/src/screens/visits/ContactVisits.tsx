import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { listVisits, providerOf, sameProviderAndPlace } from '@care-binder/core/visits';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { ReadState } from '@/components/ReadState';
import { binder } from '@/db';
import { useBinderQuery } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { VisitRow } from './VisitRow';

const FIRST_SHOWN = 5;

/** A contact's visits, newest first. Family and the pharmacy are not offered one until they have had one. */
export function ContactVisits({ contact }: { contact: BinderRecord<'contact'> }): ReactElement {
  const { profileId } = contact;
  const { add } = useRecordLinks();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const provider = providerOf(contact);
  const query = useBinderQuery(
    ['visit'],
    ['contactVisits', provider, shown],
    () => listVisits(binder, profileId, { provider, limit: shown + 1 }),
    { keepPrevious: true },
  );
  const visits = query.data?.records ?? [];
  const [latest] = visits;
  const isVisited = !!latest || !['family', 'pharmacy'].includes(contact.data.role);
  return (
    <>
      <ReadState query={query} unreadable={query.data?.unreadable} />
      <Group label={kindLabel('visit', 'many')}>
        {visits.slice(0, shown).map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
        {visits.length > shown && (
          <Button meaning="link" label={t('visits.list.earlier')} onPress={() => setShown(shown * 3)} />
        )}
      </Group>
      {isVisited && (
        <Button
          meaning="secondary"
          icon="plus"
          label={kindLabel('visit', 'add')}
          onPress={() => add(profileId, 'visit', { ...(latest && sameProviderAndPlace(latest.data)), ...provider })}
        />
      )}
    </>
  );
}
