import { formatMoment } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { changeSettings, useSettings } from '@/stores/settings';

function Terms(): ReactElement {
  const number = useSettings(({ emergencyNumber }) => emergencyNumber);
  return (
    <Group>
      <Row icon="book-open" title={t('account.disclaimer.organizesTitle')}>
        <Text>{t('account.disclaimer.organizes')}</Text>
      </Row>
      <Row icon="users" title={t('account.disclaimer.providersTitle')}>
        <Text>{t('account.disclaimer.providers')}</Text>
      </Row>
      <Row icon="phone" tone="emergency" title={t('account.disclaimer.emergencyTitle')}>
        <Text>{t('account.disclaimer.emergency', { number })}</Text>
      </Row>
    </Group>
  );
}

export function WelcomeScreen(): ReactElement {
  const accept = (): Promise<void> => changeSettings({ disclaimerAcceptedAt: new Date().toISOString() });
  return (
    <Screen
      header={<Header isRoot title={t('common.appName')} />}
      footer={<Button label={t('account.disclaimer.accept')} onPress={accept} />}
    >
      <Text variant="heading" level={2}>
        {t('account.disclaimer.welcome')}
      </Text>
      <Text color="muted">{t('account.disclaimer.before')}</Text>
      <Terms />
    </Screen>
  );
}

export function DisclaimerScreen(): ReactElement {
  const acceptedAt = useSettings(({ disclaimerAcceptedAt }) => disclaimerAcceptedAt);
  return (
    <Screen header={<Header title={t('account.disclaimer.title')} />}>
      <Terms />
      {!!acceptedAt && (
        <Text variant="detail" centered>
          {t('account.disclaimer.acceptedOn', { date: formatMoment(acceptedAt) })}
        </Text>
      )}
    </Screen>
  );
}
