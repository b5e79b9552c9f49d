import { t } from '@care-binder/core/i18n';
import { fold } from '@care-binder/core/text';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { Input, type InputProps } from '@/components/Input';
import { Inline } from '@/components/Stack';

import { FieldFrame, type FieldProps } from './FieldFrame';

const MOST_SUGGESTIONS = 4;

export interface TextFieldProps extends FieldProps, InputProps {
  suggestions?: readonly string[];
}

export function TextField({
  name,
  hint,
  optional,
  suggestions = [],
  onChangeText,
  ...input
}: TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const text: string = value ?? '';
  const typed = fold(text);
  // They do not come and go with focus, which would move the form under a finger.
  const offered = suggestions.some((one) => fold(one) === typed)
    ? []
    : suggestions.filter((one) => fold(one).includes(typed)).slice(0, MOST_SUGGESTIONS);

  function change(next: string): void {
    onChange(next);
    onChangeText?.(next);
  }

  return (
    <FieldFrame label={input.label} hint={hint} optional={optional} error={error?.message}>
      <Input {...input} ref={ref} value={text} invalid={!!error} onChangeText={change} />
      {offered.length > 0 && (
        <Inline wrap gap="xs">
          {offered.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              spokenLabel={t('common.form.use', { suggestion })}
              onPress={() => change(suggestion)}
            />
          ))}
        </Inline>
      )}
    </FieldFrame>
  );
}
