import type { CalendarDate } from '../dates';
import type { RecordData } from '../records';

type Weighing = Pick<RecordData<'profile'>, 'weightKg' | 'weighedOn'>;

/** A new weight is today's unless another day is given, so that it never carries the date of the old one. */
export function withWeightDated(entered: Weighing, before: Weighing | undefined, today: CalendarDate): Weighing {
  const { weightKg, weighedOn } = entered;
  if (weightKg === undefined) return { weightKg, weighedOn: undefined };
  const needsDate = weightKg !== before?.weightKg && (!weighedOn || weighedOn === before?.weighedOn);
  return { weightKg, weighedOn: needsDate ? today : weighedOn };
}
