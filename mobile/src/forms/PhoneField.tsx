import { isUnreadable, readPhone } from '@care-binder/core/input';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Input } from '@/components/Input';
import { usePhoneFormat } from '@/hooks/usePhoneFormat';
import { useSettings } from '@/stores/settings';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { unlessBlank, useTypedField } from './useTypedField';

/** An extension typed after the number moves into the form's `extension` field. */
export function PhoneField({ name, ...frame }: FieldProps): ReactElement {
  const homeCountry = useSettings((settings) => settings.homeCountry);
  const format = usePhoneFormat();
  const { field: extension } = useController({ name: 'extension' });
  const [movedExtension, setMovedExtension] = useState<string>();

  function read(text: string): string | { problem: string } {
    const number = readPhone(text, homeCountry);
    if (isUnreadable(number)) return number;
    if (number.extension || extension.value === movedExtension) extension.onChange(number.extension ?? null);
    setMovedExtension(number.extension);
    return number.phone;
  }

  const { value, error, typed, type, ref } = useTypedField<string>(
    name,
    (phone) => (phone ? format({ phone }) : ''),
    unlessBlank(read),
  );
  return (
    <FieldFrame
      {...frame}
      error={error}
      echo={value ? format({ phone: value, extension: extension.value }) : undefined}
    >
      <Input
        ref={ref}
        label={frame.label}
        inputMode="tel"
        autoComplete="off"
        value={typed}
        invalid={!!error}
        onChangeText={type}
      />
    </FieldFrame>
  );
}
