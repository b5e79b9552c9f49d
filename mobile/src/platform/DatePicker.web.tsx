import { useRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';

import type { DatePickerProps } from './DatePicker';

/** A button that opens the browser's own calendar. */
export function DatePicker({ label, onPick }: DatePickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton icon="calendar" label={label} onPress={() => input.current?.showPicker()} />
      {/* Left empty, so that picking any day, today included, counts as a change. */}
      <input
        ref={input}
        type="date"
        value=""
        tabIndex={-1}
        aria-hidden
        style={unseen}
        onChange={({ target }) => target.value && onPick(target.value)}
      />
    </View>
  );
}

const unseen: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  width: 1,
  height: 1,
  opacity: 0,
  pointerEvents: 'none',
};
