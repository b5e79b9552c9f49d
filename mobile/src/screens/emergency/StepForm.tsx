import { nextStepOrder, situationsOf } from '@care-binder/core/escalation';
import { t } from '@care-binder/core/i18n';
import { LIMITS } from '@care-binder/core/records';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecords } from '@/hooks/useBinder';

const Field = fieldsOf('escalationStep');

export function StepForm(props: KindFormProps<'escalationStep'>): ReactElement {
  const steps = useRecords(props.profileId, 'escalationStep').data?.records ?? [];
  const situations = situationsOf(steps).flatMap(({ name }) => name || []);
  return (
    <RecordForm
      {...props}
      complete={({ order }) => ({ order: order ?? nextStepOrder(steps) })}
      carryOver={({ situation }) => ({ situation })}
    >
      <Field
        name="situation"
        hint={t('emergency.steps.situationHint')}
        suggestions={situations}
        autoFocus={!props.record}
      />
      <StepText isNew={!props.record} />
    </RecordForm>
  );
}

/** Counts rather than limits, since a limit would silently cut what is pasted. */
function StepText({ isNew }: { isNew: boolean }): ReactElement {
  // With a situation carried over, only the step is left to type.
  const hasSituation = !!useFormContext().formState.defaultValues?.situation;
  const text: string = useWatch({ name: 'text' }) ?? '';
  const hint = t('emergency.steps.length', { length: text.trim().length, limit: LIMITS.stepCharacters });
  return <Field name="text" hint={hint} autoFocus={isNew && hasSituation} />;
}
