import { PASSWORD_LENGTH } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import { use, useState, type ReactElement } from 'react';
import { create } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { FlagField } from '@/forms/FlagField';
import { TextField, type TextFieldProps } from '@/forms/TextField';
import { useSession } from '@/stores/session';

import { SubmitContext } from './RequestForm';

// It follows the caregiver from sign-in to sign-up or reset, without passing through the address bar.
const useTypedEmail = create<{ email?: string }>(() => ({}));

useSession.subscribe(({ status }) => {
  if (status === 'signedIn') useTypedEmail.setState({ email: undefined });
});

export function likelyEmail(): string {
  return useTypedEmail.getState().email ?? useSession.getState().owner?.email ?? '';
}

/** Takes the text exactly as typed, and sends its form on Enter. */
export function ExactField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={use(SubmitContext)}
      {...props}
    />
  );
}

export function EmailField(): ReactElement {
  return (
    <ExactField
      name="email"
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="username"
      onChangeText={(email) => useTypedEmail.setState({ email })}
    />
  );
}

interface PasswordFieldProps {
  name?: string;
  label?: string;
  /** One being chosen, which a password manager may offer to make. */
  isNew?: boolean;
}

export function PasswordField({
  name = 'password',
  label = t('account.fields.password'),
  isNew,
}: PasswordFieldProps): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <ExactField
      name={name}
      label={label}
      hint={isNew ? t('account.fields.passwordHint', PASSWORD_LENGTH) : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          label={t(isShown ? 'account.fields.hide' : 'account.fields.show', { field: label.toLowerCase() })}
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}

export function EraseOthersField(): ReactElement {
  return (
    <FlagField name="eraseOthers" label={t('account.fields.eraseOthers')} hint={t('account.fields.eraseOthersHint')} />
  );
}
