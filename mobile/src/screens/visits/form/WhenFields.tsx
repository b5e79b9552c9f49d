import { isKnownZone } from '@care-binder/core/dates';
import { isStay } from '@care-binder/core/visits';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { fieldsOf } from '@/forms/RecordField';

import { ZoneField } from './ZoneField';

const Field = fieldsOf('visit');

/** The start, the end of a stay, and the zone whose clocks they are on. */
export function WhenFields(): ReactElement {
  const [type, endsAt, zone] = useWatch({ name: ['type', 'endsAt', 'timeZone'] });
  const timeZone = isKnownZone(zone) ? zone : undefined;
  // An end that was typed stays in view whatever the type, since it would be saved.
  const [hadEnd, setHadEnd] = useState(false);
  if (endsAt && !hadEnd) setHadEnd(true);
  return (
    <>
      <Field name="startsAt" timeZone={timeZone} />
      {(isStay(type) || hadEnd) && <Field name="endsAt" timeZone={timeZone} />}
      <ZoneField />
    </>
  );
}
