import { calendarDateOf, type CalendarDate } from '@care-binder/core/dates';
import { formatDate, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import {
  changeDose,
  dosingOf,
  dosingWithStrength,
  openEntries,
  overtakenBy,
  timingOf,
  type Medication,
} from '@care-binder/core/medications';
import { problemsOf, type Problems, type RecordData } from '@care-binder/core/records';
import { sameJson } from '@care-binder/core/sync';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Notice } from '@/components/Notice';
import { FormScreen } from '@/forms/FormScreen';
import { changedFields, toData, toFormValues, type FormValues } from '@/forms/formValues';
import { fieldsOf } from '@/forms/RecordField';
import { resolverOf } from '@/forms/resolver';
import { useRecord } from '@/hooks/useBinder';
import { useLeave } from '@/hooks/useLeave';
import { newId, saveWithUndo } from '@/hooks/writes';
import type { ScreenProps } from '@/navigation/types';
import { useToday } from '@/stores/clock';
import { confirm } from '@/stores/confirm';

import { MissingRecord } from '../records/MissingRecord';
import { useOpenedRecord } from '../records/useOpenedRecord';
import { DosingFields } from './MedicationForm';
import { useHistory } from './useHistory';

const Field = fieldsOf('medication');

export function ChangeDoseScreen({ route, navigation }: ScreenProps<'ChangeDose'>): ReactElement {
  const { profileId, id } = route.params;
  const { record, query } = useOpenedRecord('medication', id);
  const history = useHistory(profileId, id);
  const leave = useLeave();
  if (!record || (!history && query.data))
    return <MissingRecord kind="medication" query={{ ...query, isFetching: query.isFetching || !!record }} />;

  /** The page behind this form shows the old dose, so it gives way to the new one. */
  function showEntry(newEntryId: string): void {
    if (navigation.getState().routes.at(-2)?.name === 'Record')
      navigation.popTo('Record', { profileId, kind: 'medication', id: newEntryId });
    else leave();
  }

  return <ChangeDoseForm medication={record} history={history ?? []} afterSave={showEntry} />;
}

function askToOverrule(open: Medication[], today: CalendarDate): Promise<boolean> {
  const dosing = open.map(({ data }) => joinParts(dosingWithStrength(data), timingOf(data, today))).join('; ');
  return confirm({
    title: t('medications.change.meanwhile'),
    message: dosing ? t('medications.change.meanwhileNow', { dosing }) : t('medications.change.meanwhileEnded'),
    confirmLabel: t('medications.change.meanwhileConfirm'),
    destructive: true,
  });
}

interface ChangeDoseFormProps {
  medication: Medication;
  history: Medication[];
  afterSave: (id: string) => void;
}

function ChangeDoseForm({
  medication: { profileId, data: before },
  history,
  afterSave,
}: ChangeDoseFormProps): ReactElement {
  const today = useToday();
  const { data: profile } = useRecord('profile', profileId);
  const [id] = useState(newId);
  const [historyAtOpening] = useState(history);
  const [lastOpen] = useState(() => openEntries(history, today).at(-1));
  // A course keeps its last day through a change of dose.
  const [defaultValues] = useState(() =>
    toFormValues('medication', { ...before, startDate: today, endDate: lastOpen?.data.endDate, stoppedAt: undefined }),
  );

  function check(values: FormValues): Problems {
    const { startDate, ...changed } = changedFields(toData(defaultValues), toData(values));
    const from = values.startDate as string | null;
    return {
      ...(lastOpen && Object.keys(changed).length === 0 && { dose: t('medications.change.same') }),
      ...((!from || from < calendarDateOf(new Date())) && { startDate: t('medications.change.notPast') }),
      ...problemsOf('medication', toData(values)),
    };
  }

  const form = useForm({ defaultValues, resolver: resolverOf(check) });
  const from = useWatch({ control: form.control, name: 'startDate' });

  async function write(values: FormValues): Promise<boolean> {
    const [seen, stored] = [historyAtOpening, history].map((entries) => entries.map(({ data }) => data));
    if (!sameJson(seen, stored) && !(await askToOverrule(openEntries(history, today), today))) return false;
    const { changes, undo } = changeDose(
      history,
      { id, profileId, data: toData(values) as RecordData<'medication'> },
      new Date().toISOString(),
    );
    return saveWithUndo(changes, undo, t(lastOpen ? 'medications.change.done' : 'medications.change.restarted'));
  }

  return (
    <FormScreen
      title={t(lastOpen ? 'medications.change.title' : 'medications.change.restart')}
      subtitle={profile?.data.name}
      form={form}
      onSave={write}
      afterSave={() => afterSave(id)}
    >
      <Notice
        tone="info"
        title={joinParts(before.name, before.strength)}
        text={t('medications.change.now', { dosing: dosingOf(before) })}
      />
      {overtakenBy(typeof from === 'string' ? from : today, history, today).map(({ id: plannedId, data }) => (
        <Notice
          key={plannedId}
          text={t('medications.change.overtakes', { date: formatDate(data.startDate ?? today), dose: data.dose })}
        />
      ))}
      <DosingFields focusOnDose />
      <Field
        name="startDate"
        label={t('medications.change.from')}
        hint={t('medications.change.fromHint')}
        optional={false}
      />
      <Field name="endDate" hint={t('medications.form.endHint')} />
      <Field name="prescriber" remember autoCapitalize="words" />
      <Field name="notes" />
    </FormScreen>
  );
}
