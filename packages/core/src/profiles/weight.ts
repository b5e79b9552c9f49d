import type { CalendarDate } from '../dates';
import type { RecordData } from '../records';

type Weighing = Pick<RecordData<'profile'>, 'weightKg' | 'weighedOn'>;

/** A new weight with no date is today's, and a date with no weight is dropped. */
export function withWeightDated(entered: Weighing, before: Weighing | undefined, today: CalendarDate): Weighing {
  const { weightKg, weighedOn } = entered;
  if (weightKg === undefined) return { weightKg, weighedOn: undefined };
  return { weightKg, weighedOn: weighedOn ?? (weightKg === before?.weightKg ? undefined : today) };
}
