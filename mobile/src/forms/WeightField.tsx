import { formatWeight, weightIn, type WeightUnit } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { readWeight } from '@care-binder/core/input';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Input } from '@/components/Input';
import { Inline, Stack } from '@/components/Stack';
import { changeSettings, useSettings } from '@/stores/settings';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { useTypedField } from './useTypedField';

const UNITS = ['kg', 'lb'] as const;

/** Typed in either unit, held in kilograms. */
export function WeightField({ name, ...frame }: FieldProps): ReactElement {
  const unit = useSettings(({ weightUnit }) => weightUnit);
  const [hasTyped, setHasTyped] = useState(false);
  const { value, error, typed, type, ref } = useTypedField<number, { text: string; unit: WeightUnit }>(
    name,
    (kg) => ({ text: kg === null ? '' : String(weightIn(unit, kg)), unit }),
    (entered) => (entered.text.trim() === '' ? null : readWeight(entered.text, entered.unit)),
  );

  function enter(text: string): void {
    setHasTyped(true);
    type({ text, unit: typed.unit });
  }

  // After typing, the unit says what the figure meant. Before, it only converts the stored weight for show.
  function choose(weightUnit: WeightUnit): void {
    void changeSettings({ weightUnit });
    if (hasTyped) type({ ...typed, unit: weightUnit });
  }

  return (
    <FieldFrame {...frame} error={error} echo={value && !error ? formatWeight(value) : undefined}>
      <Inline>
        <Stack grow>
          <Input
            ref={ref}
            label={frame.label}
            inputMode="decimal"
            value={typed.text}
            invalid={!!error}
            onChangeText={enter}
          />
        </Stack>
        <Inline gap="xs" role="radiogroup" aria-label={t('common.form.unit')}>
          {UNITS.map((each) => (
            <Chip key={each} label={each} chosen={each === typed.unit} onPress={() => choose(each)} />
          ))}
        </Inline>
      </Inline>
    </FieldFrame>
  );
}
