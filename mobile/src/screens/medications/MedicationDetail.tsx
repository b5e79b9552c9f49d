import { t } from '@care-binder/core/i18n';
import {
  dosingOf,
  historyInDispute,
  isCurrent,
  medicationStatus,
  openEntries,
  overlappingEntries,
  timingOf,
  waitingOn,
  type Medication,
} from '@care-binder/core/medications';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/stores/clock';

import { RecordCard, RecordDetail } from '../records/RecordDetail';
import { askToStop } from './askToStop';
import { MedicationHistory } from './MedicationHistory';
import { useHistory } from './useHistory';
import { withdraw } from './withdraw';

export function MedicationDetail({ record }: { record: Medication }): ReactElement {
  const { profileId, id, data } = record;
  const navigation = useNavigation();
  const today = useToday();
  const history = useHistory(profileId, id);
  const status = medicationStatus(data, today);
  const current = history?.find((entry) => isCurrent(entry, today));
  const isFinished = history && openEntries(history, today).length === 0;
  const isPlannedChange = !!history && !!waitingOn(record, history, today);
  const overlaps = overlappingEntries(history ?? [], today).some((entry) => entry.id === id);
  const changeDose = (): void => navigation.navigate('ChangeDose', { profileId, id });

  return (
    <RecordDetail
      record={record}
      concerns={(conflict) => historyInDispute(conflict, history ?? [record]).length > 0}
      onDelete={() => withdraw(record)}
    >
      {overlaps && <Notice text={t('medications.doubled')} />}
      {status === 'past' && current && (
        <Notice text={t('medications.history.superseded', { dosing: dosingOf(current.data) })} />
      )}
      <RecordCard record={record} without={['dose', 'route', 'frequency']}>
        <Text variant="largeTitle" color="body" selectable>
          {dosingOf(data)}
        </Text>
        <Badge
          label={timingOf(data, today) ?? t('medications.timing.current')}
          tone={status === 'past' ? 'attention' : 'info'}
        />
        <Inline wrap>
          {isPlannedChange && (
            <Button
              compact
              meaning="secondary"
              label={t('medications.change.cancel')}
              onPress={() => withdraw(record)}
            />
          )}
          {status === 'current' && (
            <Button compact icon="repeat" label={t('medications.change.title')} onPress={changeDose} />
          )}
          {status !== 'past' && !isPlannedChange && (
            <Button
              compact
              meaning="secondary"
              icon="slash"
              label={t('medications.stop.action')}
              onPress={() => askToStop(record)}
            />
          )}
          {isFinished && (
            <Button compact meaning="secondary" label={t('medications.change.restart')} onPress={changeDose} />
          )}
        </Inline>
      </RecordCard>
      {history && <MedicationHistory history={history} shownId={id} />}
    </RecordDetail>
  );
}
