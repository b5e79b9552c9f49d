import { instantAt, wallTimeOf, type Instant } from '@care-binder/core/dates';
import { formatClockTime, formatDate, formatTime } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { isUnreadable, readTime, type Reading } from '@care-binder/core/input';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Input } from '@/components/Input';
import { Inline } from '@/components/Stack';
import { View } from '@/platform/primitives';

import { DateInput, echoDate, readTypedDate } from './DateField';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useTypedField } from './useTypedField';

interface Typed {
  date: string;
  time: string;
}

function show(moment: Instant | null, timeZone?: string): Typed {
  if (!moment) return { date: '', time: '' };
  const { date, time } = wallTimeOf(moment, timeZone);
  return { date: formatDate(date), time: formatClockTime(time) };
}

function read(typed: Typed, timeZone?: string): Reading<Instant> | null {
  if (`${typed.date}${typed.time}`.trim() === '') return null;
  const [date, time] = [readTypedDate(typed.date), readTime(typed.time)];
  if (isUnreadable(date)) return date;
  return isUnreadable(time) ? time : instantAt(date, time, timeZone);
}

/** A date and a time, on the clocks of `timeZone` or of the device. */
export function MomentField({ name, timeZone, ...frame }: FieldProps & { timeZone?: string }): ReactElement {
  const { value, error, typed, type, ref } = useTypedField<Instant, Typed>(
    name,
    (moment) => show(moment, timeZone),
    (text) => read(text, timeZone),
  );
  // In large text the two boxes each take a line.
  const { fontScale } = useWindowDimensions();
  const date = value && wallTimeOf(value, timeZone).date;
  const partLabel = (part: 'date' | 'time'): string =>
    t('common.form.part', { label: frame.label, part: t(`common.form.${part}`) });

  // Choosing another zone keeps the time on the clock: 10:00 is still 10:00.
  const zoneShown = useRef(timeZone);
  const keepClockTime = useEffectEvent((zone?: string) => value && type(show(value, zone)));
  useEffect(() => {
    if (zoneShown.current !== timeZone) keepClockTime(zoneShown.current);
    zoneShown.current = timeZone;
  }, [timeZone]);

  return (
    <FieldFrame
      {...frame}
      error={error}
      echo={value && date ? `${echoDate(date)}, ${formatTime(value, timeZone)}` : undefined}
    >
      <Inline wrap>
        <View style={{ flexGrow: 3, flexBasis: 170 * fontScale }}>
          <DateInput
            ref={ref}
            label={partLabel('date')}
            date={date}
            value={typed.date}
            invalid={!!error}
            onChangeText={(text) => type({ ...typed, date: text })}
          />
        </View>
        <View style={{ flexGrow: 2, flexBasis: 105 * fontScale }}>
          <Input
            label={partLabel('time')}
            placeholder={t('common.form.time')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            value={typed.time}
            invalid={!!error}
            onChangeText={(text) => type({ ...typed, time: text })}
          />
        </View>
      </Inline>
    </FieldFrame>
  );
}
