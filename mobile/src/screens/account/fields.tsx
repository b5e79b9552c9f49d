import { PASSWORD_LENGTH } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import { use, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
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

interface Position {
  /** Another box comes after it, so a phone's Return key moves there. */
  hasNext?: boolean;
}

/** Takes the text exactly as typed, and sends its form on Enter, as a browser's forms do from any box. */
export function ExactField({ hasNext, ...props }: TextFieldProps & Position): ReactElement {
  const submit = use(SubmitContext);
  const sends = !hasNext || Platform.OS === 'web';
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...(sends && { enterKeyHint: 'go', onSubmitEditing: submit })}
      {...props}
    />
  );
}

export function EmailField({ hasNext }: Position): ReactElement {
  return (
    <ExactField
      name="email"
      hasNext={hasNext}
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="username"
      onChangeText={(email) => useTypedEmail.setState({ email })}
    />
  );
}

interface PasswordFieldProps extends Position {
  name?: string;
  label?: string;
  /** One being chosen, which a password manager may offer to make. */
  isNew?: boolean;
}

export function PasswordField({
  name = 'password',
  label = t('account.fields.password'),
  isNew,
  hasNext,
}: PasswordFieldProps): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <ExactField
      name={name}
      label={label}
      hasNext={hasNext}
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
