import { nextStepOrder, situationsOf, stepsLeftBehind, type Step } from '@care-binder/core/escalation';
import { t } from '@care-binder/core/i18n';
import { LIMITS, update } from '@care-binder/core/records';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Checkbox } from '@/components/Checkbox';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecords } from '@/hooks/useBinder';

const Field = fieldsOf('escalationStep');

export function StepForm(props: KindFormProps<'escalationStep'>): ReactElement {
  const steps = useRecords(props.profileId, 'escalationStep').data?.records ?? [];
  const situations = situationsOf(steps).flatMap(({ name }) => name || []);
  const [renamesAll, setRenamesAll] = useState(true);
  const leftBehind = (name?: string): Step[] => (props.record ? stepsLeftBehind(props.record, name, steps) : []);
  return (
    <RecordForm
      {...props}
      complete={({ order }) => ({ order: order ?? nextStepOrder(steps) })}
      alongside={({ situation }) =>
        renamesAll ? leftBehind(situation).map((step) => update(step, { situation })) : []
      }
      carryOver={({ situation }) => ({ situation })}
    >
      <Field
        name="situation"
        hint={t('emergency.steps.situationHint')}
        suggestions={situations}
        autoFocus={!props.record}
      />
      <RenameAll leftBehind={leftBehind} checked={renamesAll} onChange={setRenamesAll} />
      <StepText isNew={!props.record} />
    </RecordForm>
  );
}

interface RenameAllProps {
  leftBehind: (name?: string) => Step[];
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** Correcting one step's situation must not split a procedure in two. */
function RenameAll({ leftBehind, ...box }: RenameAllProps): ReactElement | null {
  const name: string = useWatch({ name: 'situation' }) ?? '';
  const count = leftBehind(name.trim()).length + 1;
  if (count === 1) return null;
  return (
    <Checkbox label={t('emergency.steps.renameAll', { count })} hint={t('emergency.steps.renameAllHint')} {...box} />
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
