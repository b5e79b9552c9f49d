import { shiftDate, type CalendarDate } from '../dates';
import { lastDayOf, medicationStatus, neverStarted, type Medication } from '../medications';

export interface MedicationEvent {
  event: 'started' | 'changed' | 'stopped';
  date: CalendarDate;
  medication: Medication;
  /** The entry that a change replaced. */
  before?: Medication;
}

/** The entry that this one took over from with no day between. After a gap, it was stopped and started again. */
function takenOverFrom({ id, data }: Medication, byId: Map<string | undefined, Medication>): Medication | undefined {
  const passed = new Set([id]);
  let before = byId.get(data.replacesId);
  while (before && neverStarted(before.data) && !passed.has(before.id)) {
    passed.add(before.id);
    before = byId.get(before.data.replacesId);
  }
  const lastDay = before && lastDayOf(before.data);
  return lastDay && data.startDate && shiftDate(lastDay, 1) < data.startDate ? undefined : before;
}

/** Every dated start, change and stop up to today. A plan that has not begun, or was called off, is not one. */
export function medicationEvents(medications: readonly Medication[], today: CalendarDate): MedicationEvent[] {
  const byId = new Map<string | undefined, Medication>(medications.map((each) => [each.id, each]));
  const given = medications.filter(({ data }) => !neverStarted(data));
  const continued = new Set<Medication | undefined>();
  const events: MedicationEvent[] = [];
  for (const medication of given) {
    const { startDate } = medication.data;
    if (startDate && startDate > today) continue;
    const before = takenOverFrom(medication, byId);
    continued.add(before);
    if (startDate) events.push({ event: before ? 'changed' : 'started', date: startDate, medication, before });
  }
  for (const medication of given) {
    const date = lastDayOf(medication.data);
    if (date && !continued.has(medication) && medicationStatus(medication.data, today) === 'past')
      events.push({ event: 'stopped', date, medication });
  }
  return events;
}
