import { t } from '@care-binder/core/i18n';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { FieldFrame } from '@/forms/FieldFrame';

interface PasswordPromptProps {
  wasWrong: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordPrompt({ wasWrong, onSubmit }: PasswordPromptProps): ReactElement {
  const [typed, setTyped] = useState('');
  const label = t('documents.viewer.password');
  return (
    <Card>
      <Text variant="largeTitle" level={2}>
        {t('documents.viewer.locked')}
      </Text>
      <FieldFrame
        label={label}
        hint={t('documents.viewer.lockedHint')}
        error={wasWrong ? t('documents.viewer.wrongPassword') : undefined}
      >
        <Input
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          label={label}
          invalid={wasWrong}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => onSubmit(typed)}
        />
      </FieldFrame>
      <Button icon="unlock" label={t('documents.viewer.unlock')} onPress={() => onSubmit(typed)} />
    </Card>
  );
}
