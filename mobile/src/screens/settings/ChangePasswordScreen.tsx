import { changePasswordRequest, type ChangePasswordRequest } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLeave } from '@/hooks/useLeave';
import { toast } from '@/stores/toast';
import { api } from '@/sync';

import { EraseOthersField, PasswordField } from '../account/fields';
import { checkWith, RequestForm } from '../account/RequestForm';

export function ChangePasswordScreen(): ReactElement {
  const leave = useLeave();

  async function change(request: ChangePasswordRequest): Promise<void> {
    await api.changePassword(request);
    toast(t(request.eraseOthers ? 'account.password.changedAndErased' : 'account.password.changed'));
    leave();
  }

  return (
    <Screen plain header={<Header title={t('account.password.title')} />}>
      <Text>{t('account.password.intro')}</Text>
      <RequestForm
        defaults={{ current: '', password: '', eraseOthers: false }}
        check={checkWith(changePasswordRequest)}
        blame={{ wrong_password: 'current' }}
        submitLabel={t('account.password.submit')}
        onSubmit={change}
      >
        <PasswordField hasNext name="current" label={t('account.fields.currentPassword')} />
        <PasswordField isNew label={t('account.fields.newPassword')} />
        <EraseOthersField />
      </RequestForm>
    </Screen>
  );
}
