import { deviceTimeZone } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import { bringAlong, isOpen, sameProviderAndPlace, type VisitData } from '@care-binder/core/visits';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Checkbox } from '@/components/Checkbox';
import { binder } from '@/db';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useBinderQuery } from '@/hooks/useBinder';

import { ProviderField } from './ProviderField';
import { WhenFields } from './WhenFields';

const Field = fieldsOf('visit');

/** For a run of therapy sessions. */
function carryOver(saved: VisitData): Partial<VisitData> {
  return { ...sameProviderAndPlace(saved), reason: saved.reason };
}

/** Notes and next steps are not here: they are written on the visit itself, where a new one opens. */
export function VisitForm(props: KindFormProps<'visit'>): ReactElement {
  const { profileId, record, preset } = props;
  const navigation = useNavigation();
  const followsId = preset?.followsId;
  const [bringsQuestions, setBringsQuestions] = useState(true);
  const { data: leftOpen = [] } = useBinderQuery(
    ['question'],
    ['leftOpen', followsId],
    async () => (await binder.list(profileId, 'question', { where: { visitId: followsId } })).records.filter(isOpen),
    { enabled: !!followsId },
  );

  function openNew(id: string): void {
    navigation.dispatch(StackActions.replace('Record', { profileId, kind: 'visit', id }));
  }

  return (
    <RecordForm
      {...props}
      title={followsId ? t('visits.form.followUp') : undefined}
      preset={{ type: 'appointment', ...preset, timeZone: preset?.timeZone ?? deviceTimeZone() }}
      carryOver={followsId ? false : carryOver}
      alongside={(_data, id) => (bringsQuestions ? bringAlong(leftOpen, id) : [])}
      afterSave={record ? undefined : openNew}
    >
      <ProviderField profileId={profileId} isNew={!record} />
      <Field name="type" />
      <WhenFields />
      <Field name="location" remember />
      <Field name="reason" />
      {leftOpen.length > 0 && (
        <Checkbox
          label={t('visits.form.bringAlong', { count: leftOpen.length })}
          hint={leftOpen.map(({ data }) => data.text).join('\n')}
          checked={bringsQuestions}
          onChange={setBringsQuestions}
        />
      )}
    </RecordForm>
  );
}
