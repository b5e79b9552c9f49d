import { t } from '@care-binder/core/i18n';
import { useState, type ReactElement } from 'react';

import { connectToServer, serverAddressProblem } from '@/account/serverAddress';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

import { ExactField } from './fields';
import { RequestForm } from './RequestForm';

function ServerForm({ onConnected }: { onConnected?: () => void }): ReactElement {
  const serverUrl = useSettings((settings) => settings.serverUrl);
  return (
    <RequestForm
      defaults={{ address: serverUrl }}
      check={({ address }) => {
        const problem = serverAddressProblem(address);
        return problem ? { address: problem } : undefined;
      }}
      submitLabel={t('account.server.connect')}
      onSubmit={({ address }) => connectToServer(address).then(onConnected)}
    >
      <ExactField
        name="address"
        label={t('account.server.address')}
        hint={t('account.server.example')}
        inputMode="url"
      />
    </RequestForm>
  );
}

export function ServerAddressScreen(): ReactElement {
  return (
    <Screen plain header={<Header isRoot title={t('common.appName')} />}>
      <Text variant="heading" level={2}>
        {t('account.server.title')}
      </Text>
      <Text>{t('account.server.intro')}</Text>
      <ServerForm />
    </Screen>
  );
}

/** Which server a phone talks to, and the way to change it. */
export function ServerRow(): ReactElement {
  const serverUrl = useSettings((settings) => settings.serverUrl);
  const hasBinder = useSession(({ owner }) => owner !== null);
  const [isChanging, setChanging] = useState(false);
  const close = (): void => setChanging(false);
  const change = (
    <Button
      compact
      meaning="link"
      label={t('account.server.change')}
      spokenLabel={t('account.server.changeLabel')}
      onPress={() => setChanging(true)}
    />
  );
  return (
    <>
      <Row title={t('account.server.title')} subtitle={serverUrl} trailing={change} />
      {isChanging && (
        <Sheet title={t('account.server.changeLabel')} onClose={close}>
          {hasBinder && <Text>{t('account.server.moved')}</Text>}
          <ServerForm onConnected={close} />
        </Sheet>
      )}
    </>
  );
}
