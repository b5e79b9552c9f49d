import { calendarDateOf } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import { withWeightDated } from '@care-binder/core/profiles';
import type { RecordData } from '@care-binder/core/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/Card';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useSuggestedValue } from '@/forms/useSuggestedValue';
import type { ScreenProps } from '@/navigation/types';
import { useToday } from '@/stores/clock';

import { photoChanges, ProfilePhotoField } from '../documents/ProfilePhotoField';

const Field = fieldsOf('profile');
const BLOOD_TYPES = ['O+', 'A+', 'B+', 'AB+', 'O-', 'A-', 'B-', 'AB-'];

function Basics({ isNew }: { isNew?: boolean }): ReactElement {
  return (
    <>
      <Field name="name" autoCapitalize="words" autoFocus={isNew} />
      <Field name="dateOfBirth" />
      <Field name="weightKg" />
    </>
  );
}

/** A new weight never carries the date of the old one unless that is typed again. */
function WeighedOn({ before }: { before?: RecordData<'profile'> }): ReactElement {
  const isSame = (useWatch({ name: 'weightKg' }) ?? undefined) === before?.weightKg;
  const today = useToday();
  useSuggestedValue('weighedOn', isSame ? (before?.weighedOn ?? null) : today);
  return <Field name="weighedOn" hint={t('binder.profile.weighedOnHint')} />;
}

/** Asks for little, since the set-up that follows asks for the rest. */
export function NewProfileScreen({ navigation }: ScreenProps<'NewProfile'>): ReactElement {
  return (
    <RecordForm
      kind="profile"
      profileId=""
      carryOver={false}
      complete={(entered) => withWeightDated(entered, undefined, calendarDateOf(new Date()))}
      afterSave={(profileId) =>
        navigation.reset({
          routes: [
            { name: 'Profiles' },
            { name: 'Profile', params: { profileId } },
            { name: 'Setup', params: { profileId } },
          ],
        })
      }
    >
      <Basics isNew />
    </RecordForm>
  );
}

export function ProfileForm(props: KindFormProps<'profile'>): ReactElement {
  const { profileId, record } = props;
  const navigation = useNavigation();
  return (
    <RecordForm
      {...props}
      deletable={false}
      alongside={({ photoKey }) => (record ? photoChanges(record, photoKey) : [])}
      complete={(entered) => withWeightDated(entered, record?.data, calendarDateOf(new Date()))}
    >
      <Basics />
      <WeighedOn before={record?.data} />
      <Field name="bloodType" autoCapitalize="characters" suggestions={BLOOD_TYPES} />
      {record && <ProfilePhotoField profile={record} />}
      <SectionLabel>{t('binder.profile.forResponders')}</SectionLabel>
      <Field name="baseline" hint={t('binder.profile.baselineHint')} />
      <Field name="avoid" hint={t('binder.profile.avoidHint')} />
      <Field name="communication" hint={t('binder.profile.communicationHint')} />
      <Field name="preferredHospital" remember autoCapitalize="words" />
      <Button
        meaning="destructive"
        icon="trash-2"
        label={t('binder.profile.delete')}
        onPress={() => navigation.navigate('DeleteProfile', { profileId })}
      />
    </RecordForm>
  );
}
