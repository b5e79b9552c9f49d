import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Stack';

import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps extends FieldProps {
  choices: readonly { value: string; label: string }[];
}

export function ChoiceField({ name, choices, ...frame }: ChoiceFieldProps): ReactElement {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  return (
    <FieldFrame {...frame} error={error?.message}>
      <Inline wrap role="radiogroup" aria-label={frame.label}>
        {choices.map(({ value, label }) => (
          <Chip key={value} label={label} chosen={field.value === value} onPress={() => field.onChange(value)} />
        ))}
      </Inline>
    </FieldFrame>
  );
}
