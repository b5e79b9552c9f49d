import { confirmResetRequest, resetRequest } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import { useState, type ReactElement } from 'react';

import { resetPassword } from '@/account/enter';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { api } from '@/sync';

import { EmailField, EraseOthersField, ExactField, likelyEmail, PasswordField } from './fields';
import { checkWith, RequestForm } from './RequestForm';
import { useEntrance } from './useEntrance';

interface Asked {
  email: string;
  /** Whether the code really leaves the server. */
  mail: boolean;
}

function AskForCode({ onAsked }: { onAsked: (asked: Asked) => void }): ReactElement {
  async function ask(request: { email: string }): Promise<void> {
    const { mail } = await api.health();
    await api.requestReset(request);
    onAsked({ email: request.email.trim(), mail });
  }

  return (
    <>
      <Text>{t('account.reset.intro')}</Text>
      <RequestForm
        defaults={{ email: likelyEmail() }}
        check={checkWith(resetRequest)}
        submitLabel={t('account.reset.send')}
        onSubmit={ask}
      >
        <EmailField />
      </RequestForm>
    </>
  );
}

function EnterCode({ email, mail, onAskAgain }: Asked & { onAskAgain: () => void }): ReactElement {
  const { enter, question } = useEntrance();
  return (
    <>
      <Notice announce tone="info" icon="mail" text={t(`account.reset.${mail ? 'sent' : 'noMail'}`, { email })} />
      <RequestForm
        defaults={{ email, code: '', password: '', eraseOthers: false }}
        check={checkWith(confirmResetRequest)}
        blame={{ reset_code_invalid: 'code' }}
        submitLabel={t('account.reset.submit')}
        onSubmit={(request) => resetPassword(request).then(enter)}
      >
        <ExactField
          hasNext
          name="code"
          label={t('account.fields.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <PasswordField isNew label={t('account.fields.newPassword')} />
        <EraseOthersField />
      </RequestForm>
      <Button meaning="link" label={t('account.reset.again')} onPress={onAskAgain} />
      {question}
    </>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const [asked, setAsked] = useState<Asked>();
  return (
    <Screen plain header={<Header title={t('account.reset.title')} />}>
      {asked ? <EnterCode {...asked} onAskAgain={() => setAsked(undefined)} /> : <AskForCode onAsked={setAsked} />}
    </Screen>
  );
}
