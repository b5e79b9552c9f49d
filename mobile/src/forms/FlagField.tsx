import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Checkbox } from '@/components/Checkbox';

import type { FieldProps } from './FieldFrame';

export function FlagField({ name, label, hint }: FieldProps): ReactElement {
  const { field } = useController({ name });
  return <Checkbox label={label} hint={hint} checked={field.value === true} onChange={field.onChange} />;
}
