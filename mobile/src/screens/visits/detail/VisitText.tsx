import { fieldLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { Visit } from '@care-binder/core/visits';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/Card';
import { Stack } from '@/components/Stack';

import { LiveField, useLiveText } from '../LiveField';

interface VisitTextProps {
  visit: Visit;
  field: 'notes' | 'nextSteps';
  lines: number;
}

export function VisitText({ visit, field, lines }: VisitTextProps): ReactElement {
  const live = useLiveText(visit, field);
  const label = fieldLabel('visit', field);
  return (
    <Stack gap="sm">
      <SectionLabel>{label}</SectionLabel>
      <LiveField live={live} label={label} lines={lines} placeholder={t(`visits.detail.${field}Hint`)} />
    </Stack>
  );
}
