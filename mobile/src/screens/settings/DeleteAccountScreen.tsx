import { deleteAccountRequest } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { deleteAccount } from '@/account/leave';
import { Group } from '@/components/Card';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { confirm } from '@/stores/confirm';
import { useSession } from '@/stores/session';

import { PasswordField } from '../account/fields';
import { checkWith, RequestForm } from '../account/RequestForm';
import { DownloadRow } from './DownloadRow';

export function DeleteAccountScreen(): ReactElement {
  const email = useSession(({ owner }) => owner?.email ?? '');

  // A password manager can fill the field and press Enter by itself.
  async function askAndDelete({ password }: { password: string }): Promise<void> {
    const isSure = await confirm({
      title: t('account.delete.ask'),
      message: t('account.delete.final'),
      confirmLabel: t('account.delete.confirm'),
      destructive: true,
    });
    if (isSure) await deleteAccount(password);
  }

  return (
    <Screen plain header={<Header title={t('account.delete.title')} />}>
      <Notice icon="alert-triangle" text={t('account.delete.warning', { email })} />
      <Group label={t('account.delete.keepCopy')}>
        <DownloadRow />
      </Group>
      <RequestForm
        defaults={{ password: '' }}
        check={checkWith(deleteAccountRequest)}
        blame={{ wrong_password: 'password' }}
        meaning="destructive"
        submitLabel={t('account.delete.submit')}
        onSubmit={askAndDelete}
      >
        <PasswordField />
      </RequestForm>
    </Screen>
  );
}
