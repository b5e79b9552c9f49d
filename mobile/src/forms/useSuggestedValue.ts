import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

/** Has a field follow what other fields suggest, in plain view, until the person sets it. */
export function useSuggestedValue(name: string, suggested: unknown): void {
  const { getValues, setValue } = useFormContext();
  const last = useRef({ suggested, value: getValues(name) as unknown });
  useEffect(() => {
    if (suggested === last.current.suggested || getValues(name) !== last.current.value) return;
    last.current = { suggested, value: suggested };
    setValue(name, suggested);
  }, [name, suggested, getValues, setValue]);
}
