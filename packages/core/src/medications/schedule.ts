import { shiftDate, type CalendarDate } from '../dates';
import { formatDate } from '../format';
import { t } from '../i18n';
import type { Change } from '../records';
import { givenOn, openEntries } from './history';
import { dosingWithStrength, type Medication } from './status';

function afterChange(history: readonly Medication[], change: Change): Medication[] {
  return history.flatMap((entry) => {
    if (entry.id !== change.id) return entry;
    return change.action === 'update' ? { ...entry, data: { ...entry.data, ...change.fields } } : [];
  }) as Medication[];
}

/** What some updates and deletes would leave from today on, in words. A day with no dose is said aloud. */
export function scheduleAfter(changes: readonly Change[], history: readonly Medication[], today: CalendarDate): string {
  const open = openEntries(changes.reduce(afterChange, history), today);
  const turns = open.flatMap(({ data: { startDate, endDate } }) => [
    startDate ?? today,
    endDate ? shiftDate(endDate, 1) : today,
  ]);
  const lines = [today, ...new Set(turns.filter((day) => day > today).sort())].map((day) => {
    const doses = givenOn(day, open).map(({ data }) => dosingWithStrength(data));
    const dosing = doses.join(t('medications.schedule.and')) || t('medications.schedule.nothing');
    return t(day === today ? 'medications.schedule.now' : 'emergency.medications.from', {
      date: formatDate(day),
      dosing,
    });
  });
  return [t('medications.schedule.intro'), ...lines].join('\n');
}
