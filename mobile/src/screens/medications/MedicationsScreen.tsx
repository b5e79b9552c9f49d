import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import {
  groupMedications,
  isCurrent,
  listedTwice,
  MEDICATION_GROUPS,
  openEntries,
} from '@care-binder/core/medications';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRecord, useRecords } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import { useToday } from '@/stores/clock';

import { useNoneConfirmation } from '../binder/useNoneConfirmation';
import { RecordSection } from '../records/RecordSection';
import { MedicationRow } from './MedicationRow';

export function MedicationsScreen({ profileId }: ProfileProps): ReactElement {
  const today = useToday();
  const { open } = useRecordLinks();
  const all = useRecords(profileId, 'medication').data?.records ?? [];
  const current = all.filter((medication) => isCurrent(medication, today));
  const doubled = listedTwice(all, today);
  const none = useNoneConfirmation(profileId, 'medication');
  return (
    <RecordSection
      profileId={profileId}
      kind="medication"
      empty={none}
      intro={
        <>
          {current.length === 0 && (
            <Notice tone="info" title={none.title}>
              {none.actions}
            </Notice>
          )}
          {openEntries(all, today).length > 0 && <ReviewStrip profileId={profileId} />}
        </>
      }
      groups={(records) => {
        const groups = groupMedications(records, today);
        return MEDICATION_GROUPS.map((name) => ({ label: t(`medications.groups.${name}`), records: groups[name] }));
      }}
      row={(medication) => (
        <MedicationRow
          medication={medication}
          isDoubled={doubled.has(medication.id)}
          onPress={() => open(medication)}
        />
      )}
    />
  );
}

function ReviewStrip({ profileId }: ProfileProps): ReactElement {
  const navigation = useNavigation();
  const reviewedOn = useRecord('profile', profileId).data?.data.medicationsReviewedOn;
  return (
    <Inline>
      <Stack grow>
        <Text variant="detail">
          {reviewedOn
            ? t('medications.review.reviewed', { date: formatDate(reviewedOn) })
            : t('medications.review.never')}
        </Text>
      </Stack>
      <Button
        compact
        meaning="secondary"
        icon="check-square"
        label={t('medications.review.title')}
        onPress={() => navigation.navigate('ReviewMedications', { profileId })}
      />
    </Inline>
  );
}
