import { shiftDate, type CalendarDate } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import { carryCorrection, scheduleAfter, waitingOn, type Medication } from '@care-binder/core/medications';
import { update, type Change } from '@care-binder/core/records';

import { changedFields } from '@/forms/formValues';
import { confirm } from '@/stores/confirm';

/** What an edit means for the medication's other entries, once the caregiver has agreed. False calls the edit off. */
export async function askAboutEdit(
  entry: Medication,
  edited: Medication['data'],
  history: Medication[],
  today: CalendarDate,
): Promise<Change[] | false> {
  const fields = changedFields(entry.data, edited);
  const corrections = carryCorrection(entry, edited, history, today);
  const isRedated = history.length > 1 && ['startDate', 'endDate', 'stoppedAt'].some((name) => name in fields);
  if (!isRedated) return corrections.length > 0 && (await askToCarry()) ? corrections : [];

  // Moving a planned change moves the end of the dose before it, so that no gap or overlap opens.
  const before = waitingOn(entry, history, today);
  const handover = before && edited.startDate ? [update(before, { endDate: shiftDate(edited.startDate, -1) })] : [];
  const others = [...handover, ...corrections];
  const message = scheduleAfter([update(entry, fields), ...others], history, today);
  const title = t('medications.form.datesTitle');
  return (await confirm({ title, message, confirmLabel: t('medications.form.datesConfirm') })) && others;
}

function askToCarry(): Promise<boolean> {
  return confirm({
    title: t('medications.form.carryTitle'),
    message: t('medications.form.carryMessage'),
    confirmLabel: t('medications.form.carryConfirm'),
    cancelLabel: t('medications.form.carryDecline'),
  });
}
