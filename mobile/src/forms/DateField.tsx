import { calendarDateOf, type CalendarDate } from '@care-binder/core/dates';
import { formatDate, formatLongDate, formatWeekday } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { dateOrderOf, readDate, type DateOrder, type Reading } from '@care-binder/core/input';
import type { ReactElement } from 'react';

import { Input, type InputProps } from '@/components/Input';
import { DatePicker } from '@/platform/DatePicker';
import { useToday } from '@/stores/clock';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { unlessBlank, useTypedField } from './useTypedField';

let knownOrder: DateOrder | undefined;

function deviceOrder(): DateOrder {
  return (knownOrder ??= dateOrderOf());
}

export function readTypedDate(text: string): Reading<CalendarDate> {
  return readDate(text, deviceOrder(), calendarDateOf(new Date()));
}

export function echoDate(date: CalendarDate): string {
  return `${formatWeekday(date)} ${formatLongDate(date)}`;
}

/** A date can be typed, which is quickest for a birthday, or picked from the calendar. */
export function DateInput({
  date,
  ...input
}: InputProps & { date: CalendarDate | null; onChangeText: (text: string) => void }): ReactElement {
  const today = useToday();
  const picker = (
    <DatePicker
      label={t('common.form.pickDate')}
      value={date ?? today}
      onPick={(day) => input.onChangeText(formatDate(day))}
    />
  );
  return (
    <Input
      placeholder={t(`common.input.dateForm.${deviceOrder()}`)}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      trailing={picker}
      {...input}
    />
  );
}

export function DateField({ name, ...frame }: FieldProps): ReactElement {
  const { value, error, typed, type, ref } = useTypedField<CalendarDate>(
    name,
    (date) => (date ? formatDate(date) : ''),
    unlessBlank(readTypedDate),
  );
  return (
    <FieldFrame {...frame} error={error} echo={value ? echoDate(value) : undefined}>
      <DateInput ref={ref} label={frame.label} date={value} value={typed} invalid={!!error} onChangeText={type} />
    </FieldFrame>
  );
}
