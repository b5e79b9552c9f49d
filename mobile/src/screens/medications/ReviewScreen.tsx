import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { doubledEntries, isCurrent, openEntries, type Medication } from '@care-binder/core/medications';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListScreen } from '@/components/List';
import { ReadState } from '@/components/ReadState';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useRecords } from '@/hooks/useBinder';
import { useLeave } from '@/hooks/useLeave';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { save } from '@/hooks/writes';
import type { ScreenProps } from '@/navigation/types';
import { useToday } from '@/stores/clock';
import { toast } from '@/stores/toast';

import { ProfileHeader } from '../records/ProfileHeader';
import { askToStop } from './askToStop';
import { MedicationRow } from './MedicationRow';

export function ReviewScreen({ route, navigation }: ScreenProps<'ReviewMedications'>): ReactElement {
  const { profileId } = route.params;
  const today = useToday();
  const { add } = useRecordLinks();
  const leave = useLeave();
  const query = useRecords(profileId, 'medication');
  const medications = openEntries(query.data?.records ?? [], today);
  const doubled = doubledEntries(medications.filter((medication) => isCurrent(medication, today)));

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
    const {
      id,
      updatedAt,
      data: { name },
    } = medication;
    const checked = isChecked(medication);
    const state = checked ? 'checked' : 'unchanged';
    return (
      <Card flush>
        <MedicationRow medication={medication} isDoubled={doubled.has(id)} />
        <Inline wrap gap="xs" style={styles.actions}>
          <Button
            compact
            meaning={checked ? 'primary' : 'secondary'}
            icon={checked ? 'check' : undefined}
            label={t(`medications.review.${state}`)}
            spokenLabel={t(`medications.review.${state}Named`, { name })}
            onPress={() => setCheckedVersions({ ...checkedVersions, [id]: checked ? undefined : updatedAt })}
          />
          <Button
            compact
            meaning="link"
            label={t('medications.change.title')}
            spokenLabel={t('medications.review.changeNamed', { name })}
            onPress={() => navigation.navigate('ChangeDose', { profileId, id })}
          />
          <Button
            compact
            meaning="link"
            label={t('medications.stop.action')}
            spokenLabel={t('medications.stop.named', { name })}
            onPress={() => askToStop(medication)}
          />
        </Inline>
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

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
});
