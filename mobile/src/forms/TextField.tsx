import { fold } from '@care-binder/core/text';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Input, type InputProps } from '@/components/Input';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Suggestions } from './Suggestions';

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
      <Suggestions offered={offered} onChoose={change} />
    </FieldFrame>
  );
}
