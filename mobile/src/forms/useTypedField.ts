import { isUnreadable, type Reading } from '@care-binder/core/input';
import { useState } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';

interface TypedField<Value, Typed> {
  /** Null while the field is empty or cannot be read. */
  value: Value | null;
  error?: string;
  typed: Typed;
  type: (typed: Typed) => void;
  ref: RefCallBack;
}

/**
 * For a value that is typed as text. The text stays as typed; the form holds what it was read as, or why it could
 * not be. `show` gives the text for a value that was set some other way.
 */
export function useTypedField<Value, Typed = string>(
  name: string,
  show: (value: Value | null) => Typed,
  read: (typed: Typed) => Reading<Value> | null,
): TypedField<Value, Typed> {
  const {
    field: { ref, value: held = null, onChange },
    fieldState: { error },
  } = useController({ name });
  const value: Value | null = isUnreadable(held) ? null : held;
  const [last, setLast] = useState<{ typed: Typed; readAs: string }>();

  function type(typed: Typed): void {
    const reading = read(typed);
    setLast({ typed, readAs: JSON.stringify(reading) });
    onChange(reading);
  }

  return {
    value,
    error: error?.message,
    typed: last?.readAs === JSON.stringify(held) ? last.typed : show(value),
    type,
    ref,
  };
}

/** Blank text is no value, not a fault. */
export function unlessBlank<Value>(read: (text: string) => Value): (text: string) => Value | null {
  return (text) => (text.trim() === '' ? null : read(text));
}
