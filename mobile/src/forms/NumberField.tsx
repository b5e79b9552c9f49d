import { readNumber } from '@care-binder/core/input';
import type { ReactElement } from 'react';

import { Input } from '@/components/Input';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { unlessBlank, useTypedField } from './useTypedField';

export function NumberField({ name, ...frame }: FieldProps): ReactElement {
  const { error, typed, type, ref } = useTypedField<number>(
    name,
    (value) => String(value ?? ''),
    unlessBlank(readNumber),
  );
  return (
    <FieldFrame {...frame} error={error}>
      <Input ref={ref} label={frame.label} inputMode="decimal" value={typed} invalid={!!error} onChangeText={type} />
    </FieldFrame>
  );
}
