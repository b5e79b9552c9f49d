import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { medicationStatus, waitingOn } from '@care-binder/core/medications';
import type { Problems, RecordData } from '@care-binder/core/records';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useToday } from '@/stores/clock';

import { askAboutEdit } from './askAboutEdit';
import { useHistory } from './useHistory';

const Field = fieldsOf('medication');

/** Doses and strengths are never suggested: one tap must not put another medication's dose here. */
export function DosingFields({ focusOnDose = false }: { focusOnDose?: boolean }): ReactElement {
  return (
    <>
      <Field
        name="dose"
        hint={t('medications.form.doseHint')}
        autoCapitalize="none"
        autoFocus={focusOnDose}
        selectTextOnFocus={focusOnDose}
      />
      <Field name="frequency" remember />
      <Field name="route" remember suggestions={t('medications.form.routes').split(', ')} />
      <Field name="strength" hint={t('medications.form.strengthHint')} autoCapitalize="none" />
    </>
  );
}

export function MedicationForm(props: KindFormProps<'medication'>): ReactElement {
  const { profileId, record, preset } = props;
  const navigation = useNavigation();
  const today = useToday();
  const history = useHistory(profileId, record?.id) ?? [];

  function checkDates({ startDate, stoppedAt }: Partial<RecordData<'medication'>>): Problems {
    const earliest = record && waitingOn(record, history, today)?.data.startDate;
    const isTooEarly = earliest && startDate && startDate <= earliest;
    return {
      ...(isTooEarly && { startDate: t('medications.form.afterPrevious', { date: formatDate(earliest) }) }),
      ...(stoppedAt && new Date(stoppedAt) > new Date() && { stoppedAt: t('records.problems.future') }),
    };
  }

  return (
    <RecordForm<'medication'>
      {...props}
      preset={{ use: 'daily', ...preset }}
      deletable={false}
      check={checkDates}
      alongside={record && ((edited) => askAboutEdit(record, edited, history, today))}
    >
      {record && medicationStatus(record.data, today) === 'current' && (
        <Notice tone="info" text={t('medications.form.correcting')}>
          <Button
            compact
            meaning="secondary"
            label={t('medications.change.title')}
            onPress={() => navigation.dispatch(StackActions.replace('ChangeDose', { profileId, id: record.id }))}
          />
        </Notice>
      )}
      <Field name="name" autoFocus={!record} />
      {/* In view without scrolling, or a rescue medication would be saved as daily unnoticed. */}
      <Field name="use" />
      <DosingFields />
      <Field name="purpose" remember />
      <Field name="startDate" />
      <Field name="endDate" hint={t('medications.form.endHint')} />
      {!!record?.data.stoppedAt && <Field name="stoppedAt" hint={t('medications.form.stoppedHint')} />}
      <Field name="prescriber" remember autoCapitalize="words" />
      <Field name="notes" />
    </RecordForm>
  );
}
