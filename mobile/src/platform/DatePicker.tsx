import { calendarDateOf, startOfDate, type CalendarDate } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { colors } from '@/constants/theme';

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** A button that opens the platform's own calendar. */
export function DatePicker({ label, value, onPick }: DatePickerProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const calendar = { value: startOfDate(value), onValueChange: (_: unknown, day: Date) => onPick(calendarDateOf(day)) };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...calendar, mode: 'date' });
    else setOpen(true);
  }

  function confirm(): void {
    // iOS reports nothing when the day that it opened on is the one wanted.
    onPick(value);
    setOpen(false);
  }

  return (
    <>
      <IconButton icon="calendar" label={label} onPress={open} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...calendar} mode="date" display="inline" themeVariant="light" accentColor={colors.action} />
          <Button label={t('common.done')} onPress={confirm} />
        </Sheet>
      )}
    </>
  );
}
