import { t } from '@care-binder/core/i18n';
import { remove } from '@care-binder/core/records';
import { fold } from '@care-binder/core/text';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Input } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { FieldFrame } from '@/forms/FieldFrame';
import { save } from '@/hooks/writes';
import type { ScreenProps } from '@/navigation/types';

import { MissingRecord } from '../records/MissingRecord';
import { useOpenedRecord } from '../records/useOpenedRecord';

export function DeleteProfileScreen({ route, navigation }: ScreenProps<'DeleteProfile'>): ReactElement {
  const { record: profile, query } = useOpenedRecord('profile', route.params.profileId);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  if (!profile) return <MissingRecord kind="profile" query={query} />;

  const { name } = profile.data;
  const label = t('binder.profile.typeName', { name });

  async function deleteProfile(): Promise<void> {
    if (fold(typed) !== fold(name)) return setError(t('binder.profile.wrongName'));
    if (await save([remove({ id: route.params.profileId })])) navigation.reset({ routes: [{ name: 'Profiles' }] });
  }

  return (
    <Screen plain header={<Header title={t('binder.profile.delete')} subtitle={name} />}>
      <Notice title={t('binder.profile.deleteWarning')} text={t('binder.profile.deleteDetail', { name })} />
      <FieldFrame label={label} error={error}>
        <Input label={label} value={typed} invalid={!!error} autoCorrect={false} onChangeText={setTyped} />
      </FieldFrame>
      <Button meaning="destructive" icon="trash-2" label={t('binder.profile.deleteForGood')} onPress={deleteProfile} />
    </Screen>
  );
}
