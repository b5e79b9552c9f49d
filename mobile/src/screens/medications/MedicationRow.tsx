import { joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { dosingOf, medicationStatus, timingOf, type Medication } from '@care-binder/core/medications';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useToday } from '@/stores/clock';

interface MedicationRowProps {
  medication: Medication;
  isDoubled?: boolean;
  onPress?: () => void;
}

export function MedicationRow({ medication: { data }, isDoubled, onPress }: MedicationRowProps): ReactElement {
  const today = useToday();
  const timing = timingOf(data, today);
  return (
    <Row title={joinParts(data.name, data.strength)} onPress={onPress}>
      <Text>{dosingOf(data)}</Text>
      {!!data.purpose && <Text variant="detail">{data.purpose}</Text>}
      {timing && <Badge label={timing} tone={medicationStatus(data, today) === 'past' ? 'quiet' : 'info'} />}
      {isDoubled && <Badge tone="attention" icon="alert-circle" label={t('medications.doubled')} />}
    </Row>
  );
}
