import { signUpRequest } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { signUp } from '@/account/enter';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSettings } from '@/stores/settings';

import { EmailField, likelyEmail, PasswordField } from './fields';
import { checkWith, RequestForm } from './RequestForm';
import { useEntrance } from './useEntrance';

export function SignUpScreen(): ReactElement {
  const disclaimerAcceptedAt = useSettings((settings) => settings.disclaimerAcceptedAt ?? '');
  const { enter, question } = useEntrance();
  return (
    <Screen plain header={<Header title={t('account.signUp.title')} />}>
      <Text>{t('account.signUp.intro')}</Text>
      <RequestForm
        defaults={{ email: likelyEmail(), password: '', disclaimerAcceptedAt }}
        check={checkWith(signUpRequest)}
        blame={{ email_taken: 'email', signup_closed: 'email' }}
        submitLabel={t('account.signUp.submit')}
        onSubmit={(request) => signUp(request).then(enter)}
      >
        <EmailField hasNext />
        <PasswordField isNew />
      </RequestForm>
      {question}
    </Screen>
  );
}
