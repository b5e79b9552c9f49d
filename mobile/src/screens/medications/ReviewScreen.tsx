import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { listedTwice, openEntries, type Medication } from '@care-binder/core/medications';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListScreen } from '@/components/List';
import { ReadState } from '@/components/ReadState';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useRecords } from '@/hooks/useBinder';
import { useLeave } from '@/hooks/useLeave';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { save } from '@/hooks/writes';
import type { ScreenProps } from '@/navigation/types';
import { useToday } from '@/stores/clock';
import { toast } from '@/stores/toast';

import { ProfileHeader } from '../records/ProfileHeader';
import { DisputeMark, OpenConflicts, useDisputed } from '../sync/Disputes';
import { MedicationRow } from './MedicationRow';
import { ReviewChoices } from './ReviewChoices';

export function ReviewScreen({ route }: ScreenProps<'ReviewMedications'>): ReactElement {
  const { profileId } = route.params;
  const today = useToday();
  const { add } = useRecordLinks();
  const leave = useLeave();
  const disputed = useDisputed(profileId);
  const query = useRecords(profileId, 'medication');
  const all = query.data?.records ?? [];
  const medications = openEntries(all, today);
  const doubled = listedTwice(all, today);

  // A check is of one version, so an entry that changes during the review has to be checked again.
  const [checkedVersions, setCheckedVersions] = useState<Record<string, string | undefined>>({});
  const isChecked = ({ id, updatedAt }: Medication): boolean => checkedVersions[id] === updatedAt;
  const left = medications.filter((medication) => !isChecked(medication)).length;
  const liftGuard = useLeaveGuard(left < medications.length);

  async function finish(): Promise<void> {
    if (!(await save([{ action: 'update', kind: 'profile', id: profileId, fields: { medicationsReviewedOn: today } }])))
      return;
    toast(t('medications.review.done'));
    liftGuard();
    leave();
  }

  function renderMedication({ item: medication }: { item: Medication }): ReactElement {
    const { id, updatedAt } = medication;
    return (
      <Card flush>
        <MedicationRow medication={medication} isDoubled={doubled.has(id)} />
        {disputed.has(id) && <DisputeMark />}
        <ReviewChoices
          medication={medication}
          checked={isChecked(medication)}
          onCheck={(checked) => setCheckedVersions({ ...checkedVersions, [id]: checked ? updatedAt : undefined })}
        />
      </Card>
    );
  }

  return (
    <ListScreen
      header={<ProfileHeader profileId={profileId} title={t('medications.review.title')} />}
      footer={
        <Button
          disabled={left > 0 || !query.data}
          label={left > 0 ? t('medications.review.left', { count: left }) : t('medications.review.finish')}
          onPress={finish}
        />
      }
      data={medications}
      renderItem={renderMedication}
      ListHeaderComponent={
        <Stack>
          <ReadState query={query} unreadable={query.data?.unreadable} />
          <OpenConflicts profileId={profileId} about={({ recordKind }) => recordKind === 'medication'} />
          <Text color="muted">{t('medications.review.intro')}</Text>
        </Stack>
      }
      ListFooterComponent={
        <Button
          meaning="secondary"
          icon="plus"
          label={kindLabel('medication', 'add')}
          onPress={() => add(profileId, 'medication')}
        />
      }
    />
  );
}
