import { t } from '@care-binder/core/i18n';
import { isCurrent, waitingOn, type Medication } from '@care-binder/core/medications';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { space } from '@/constants/theme';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useToday } from '@/stores/clock';

import { askToStop } from './askToStop';
import { useHistory } from './useHistory';
import { withdraw } from './withdraw';

interface EntryProps {
  medication: Medication;
}

interface ReviewChoicesProps extends EntryProps {
  checked: boolean;
  onCheck: (checked: boolean) => void;
}

export function ReviewChoices({ medication, checked, onCheck }: ReviewChoicesProps): ReactElement {
  const state = checked ? 'checked' : 'unchanged';
  const Changes = isCurrent(medication, useToday()) ? ToCurrent : ToPlanned;
  return (
    <Inline wrap gap="xs" style={styles.choices}>
      <Button
        compact
        meaning={checked ? 'primary' : 'secondary'}
        icon={checked ? 'check' : undefined}
        label={t(`medications.review.${state}`)}
        spokenLabel={t(`medications.review.${state}Named`, { name: medication.data.name })}
        onPress={() => onCheck(!checked)}
      />
      <Changes medication={medication} />
    </Inline>
  );
}

function ToCurrent({ medication }: EntryProps): ReactElement {
  const { profileId, id, data } = medication;
  const navigation = useNavigation();
  return (
    <>
      <Link
        label={t('medications.change.title')}
        spokenLabel={t('medications.review.changeNamed', { name: data.name })}
        onPress={() => navigation.navigate('ChangeDose', { profileId, id })}
      />
      <Stop medication={medication} />
    </>
  );
}

/** A dose that has not started has no history to keep, so it is edited in place. */
function ToPlanned({ medication }: EntryProps): ReactElement {
  const { profileId, id, data } = medication;
  const { edit } = useRecordLinks();
  const isChange = waitingOn(medication, useHistory(profileId, id) ?? [], useToday());
  return (
    <>
      <Link
        label={t('common.edit')}
        spokenLabel={t('medications.review.editNamed', { name: data.name })}
        onPress={() => edit(medication)}
      />
      {isChange ? (
        <Link label={t('medications.change.cancel')} onPress={() => withdraw(medication)} />
      ) : (
        <Stop medication={medication} />
      )}
    </>
  );
}

function Stop({ medication }: EntryProps): ReactElement {
  const spokenLabel = t('medications.stop.named', { name: medication.data.name });
  return <Link label={t('medications.stop.action')} spokenLabel={spokenLabel} onPress={() => askToStop(medication)} />;
}

function Link(props: ButtonProps): ReactElement {
  return <Button compact meaning="link" {...props} />;
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: space.md, paddingBottom: space.md },
});
