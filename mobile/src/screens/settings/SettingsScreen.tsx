import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/types';
import { ownServer } from '@/platform/ownServer';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

import { version } from '../../../package.json';
import { LeaveButton } from '../account/LeaveButton';
import { ServerRow } from '../account/ServerAddress';
import { StorageSettings } from '../documents/StorageSettings';
import { SubscriptionSettings } from '../subscription/SubscriptionSettings';
import { useLastSynced } from '../sync/useLastSynced';
import { countryName } from './countries';
import { DownloadRow } from './DownloadRow';
import { EmergencyNumberRow } from './EmergencyNumberRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const email = useSession(({ owner }) => owner?.email);
  const homeCountry = useSettings((settings) => settings.homeCountry);
  const lastSynced = useLastSynced();
  return (
    <Screen header={<Header title={t('account.settings.title')} />}>
      <Group label={t('account.settings.account')}>
        <Row title={t('account.settings.signedInAs')} subtitle={email} />
        {!ownServer && <ServerRow />}
        <Row title={t('account.password.title')} onPress={() => navigation.navigate('ChangePassword')} />
      </Group>
      <Group label={t('account.settings.region')}>
        <EmergencyNumberRow />
        <Row
          title={t('account.country.title')}
          subtitle={countryName(homeCountry)}
          onPress={() => navigation.navigate('HomeCountry')}
        />
      </Group>
      <SubscriptionSettings />
      <Group label={t('account.settings.data')}>
        <Row title={t('sync.title')} subtitle={lastSynced} onPress={() => navigation.navigate('Sync')} />
        <DownloadRow />
      </Group>
      <StorageSettings />
      <Group label={t('account.settings.about')}>
        <Row title={t('account.disclaimer.title')} onPress={() => navigation.navigate('Disclaimer')} />
        <Row title={t('account.settings.version')} subtitle={version} />
      </Group>
      <LeaveButton as="signOut" />
      <Button
        meaning="destructive"
        icon="trash-2"
        label={t('account.delete.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
