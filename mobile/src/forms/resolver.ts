import { isUnreadable } from '@care-binder/core/input';
import type { Problems } from '@care-binder/core/records';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

/** Joins the faults of reading typed text with those that `check` finds in what could be read. */
export function resolverOf<Values extends FieldValues>(
  check: (values: Values) => Problems | undefined,
): Resolver<Values> {
  return (values) => {
    const unreadable = Object.entries(values).flatMap(([name, value]) =>
      isUnreadable(value) ? [[name, value.problem] as const] : [],
    );
    const readable = { ...values, ...Object.fromEntries(unreadable.map(([name]) => [name, null])) };
    const problems = Object.entries({ ...check(readable), ...Object.fromEntries(unreadable) });
    if (problems.length === 0) return { values, errors: {} };
    const errors = Object.fromEntries(problems.map(([name, message]) => [name, { type: 'invalid', message }]));
    return { values: {}, errors: errors as FieldErrors<Values> };
  };
}
