import { shiftDate } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import { medicationStatus, waitingOn } from '@care-binder/core/medications';
import { update, type Change, type Problems, type RecordData } from '@care-binder/core/records';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useToday } from '@/stores/clock';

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

function stoppedInFuture({ stoppedAt }: Partial<RecordData<'medication'>>): Problems | undefined {
  return stoppedAt && new Date(stoppedAt) > new Date() ? { stoppedAt: t('records.problems.future') } : undefined;
}

export function MedicationForm(props: KindFormProps<'medication'>): ReactElement {
  const { profileId, record, preset } = props;
  const navigation = useNavigation();
  const today = useToday();
  const history = useHistory(profileId, record?.id) ?? [];

  /** Moving a planned change moves the end of the dose before it, so that no gap or overlap opens. */
  function moveHandover({ startDate }: RecordData<'medication'>): Change[] {
    const before = record && waitingOn(record, history, today);
    return before && startDate ? [update(before, { endDate: shiftDate(startDate, -1) })] : [];
  }

  return (
    <RecordForm
      {...props}
      preset={{ use: 'daily', ...preset }}
      deletable={false}
      check={stoppedInFuture}
      alongside={moveHandover}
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
