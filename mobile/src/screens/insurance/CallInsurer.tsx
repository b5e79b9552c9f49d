import { t } from '@care-binder/core/i18n';
import type { RecordData } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { usePhoneFormat } from '@/hooks/usePhoneFormat';
import { dial } from '@/platform/dial';

export function CallInsurer({ plan: { phone, extension } }: { plan: RecordData<'insurance'> }): ReactElement | null {
  const format = usePhoneFormat();
  if (!phone) return null;
  return (
    <Card flush>
      <Row
        icon="phone"
        title={t('insurance.frontDesk.call')}
        subtitle={format({ phone, extension })}
        onPress={() => dial({ phone, extension })}
      />
    </Card>
  );
}
