import { t } from '@care-binder/core/i18n';
import { parseEmergencyNumber } from '@care-binder/core/region';
import { useState, type ReactElement } from 'react';

import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { changeSettings, useSettings } from '@/stores/settings';

import { ExactField } from '../account/fields';
import { RequestForm } from '../account/RequestForm';

export function EmergencyNumberRow(): ReactElement {
  const emergencyNumber = useSettings((settings) => settings.emergencyNumber);
  const [isChanging, setChanging] = useState(false);
  const close = (): void => setChanging(false);
  const title = t('account.emergencyNumber.title');
  return (
    <>
      <Row title={title} subtitle={emergencyNumber} onPress={() => setChanging(true)} />
      {isChanging && (
        <Sheet title={title} onClose={close}>
          <RequestForm
            defaults={{ number: emergencyNumber }}
            check={({ number }) =>
              parseEmergencyNumber(number) ? undefined : { number: t('account.emergencyNumber.invalid') }
            }
            submitLabel={t('common.save')}
            onSubmit={({ number }) => changeSettings({ emergencyNumber: parseEmergencyNumber(number) }).then(close)}
          >
            <ExactField
              name="number"
              label={t('account.emergencyNumber.label')}
              hint={t('account.emergencyNumber.hint')}
              inputMode="tel"
            />
          </RequestForm>
        </Sheet>
      )}
    </>
  );
}
