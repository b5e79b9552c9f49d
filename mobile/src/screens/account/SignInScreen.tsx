import { refusalMessage, signInRequest } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { signIn } from '@/account/enter';
import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/types';
import { ownServer } from '@/platform/ownServer';
import { useSession } from '@/stores/session';

import { EmergencyButtons } from './EmergencyButtons';
import { EmailField, likelyEmail, PasswordField } from './fields';
import { LeaveButton } from './LeaveButton';
import { checkWith, RequestForm } from './RequestForm';
import { ServerRow } from './ServerAddress';
import { useEntrance } from './useEntrance';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { owner, ending } = useSession();
  const { enter, question } = useEntrance();
  return (
    <Screen plain header={<Header isRoot title={t('common.appName')} />}>
      <EmergencyButtons />
      {ending && <Notice announce tone="info" text={refusalMessage(ending)} />}
      <Text variant="heading" level={2}>
        {t('account.signIn.title')}
      </Text>
      {!ownServer && (
        <Group>
          <ServerRow />
        </Group>
      )}
      <RequestForm
        defaults={{ email: likelyEmail(), password: '' }}
        check={checkWith(signInRequest)}
        blame={{ wrong_credentials: 'password' }}
        submitLabel={t('account.signIn.title')}
        onSubmit={(credentials) => signIn(credentials).then(enter)}
      >
        <EmailField hasNext />
        <PasswordField />
      </RequestForm>
      <Stack gap="sm">
        <Button meaning="secondary" label={t('account.signUp.title')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          meaning="link"
          label={t('account.signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
        {owner && <LeaveButton as="remove" />}
      </Stack>
      {question}
    </Screen>
  );
}
