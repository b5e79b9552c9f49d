import { t } from '@care-binder/core/i18n';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { HeaderBar, HeaderTitles } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { TopFirst } from '@/components/TopFirst';
import { FormBoxes } from '@/components/useNextBox';
import { useLeave } from '@/hooks/useLeave';
import { toast } from '@/stores/toast';

import { useLeaveGuard } from './useLeaveGuard';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  /** Answers whether it worked. If not, the form stays as it is. */
  onSave: (values: Values) => Promise<boolean>;
  saveLabel?: string;
  /** Where to go after saving, if not back. */
  afterSave?: () => void;
  /** Given, it adds "Save and add another", and is called after that save. */
  onAnother?: () => void;
  /** Given, it adds a delete button, and answers whether the thing is gone. */
  onDelete?: () => Promise<boolean>;
  /** Unsaved work that the form's fields do not hold. */
  hasOtherWork?: boolean;
  children: ReactNode;
}

/** Cancel, title and Save over a column of fields. Leaving with changes asks first. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactElement {
  const {
    title,
    subtitle,
    form,
    onSave,
    saveLabel = t('common.save'),
    afterSave,
    onAnother,
    onDelete,
    hasOtherWork = false,
    children,
  } = props;
  const { isDirty } = useFormState({ control: form.control });
  const leave = useLeave();
  const liftGuard = useLeaveGuard(isDirty || hasOtherWork);
  const isBusy = useRef(false);
  const [boxes] = useState(() => new Set<TextInput>());

  /** Further taps do nothing while it runs, or once it has worked. */
  async function finish(work: () => Promise<boolean>, next: () => void): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    let worked = false;
    try {
      worked = await work();
    } finally {
      isBusy.current = worked;
    }
    if (!worked) return;
    liftGuard();
    next();
  }

  async function submit(): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(
      async (values) => void (isSaved = await onSave(values)),
      () => toast(t('common.form.check')),
    )();
    return isSaved;
  }

  const header = (
    <HeaderBar>
      <Button compact meaning="link" label={t('common.cancel')} onPress={leave} />
      <HeaderTitles centered variant="title" title={title} subtitle={subtitle} />
      <Button compact label={saveLabel} onPress={() => finish(submit, afterSave ?? leave)} />
    </HeaderBar>
  );
  const footer = onAnother && (
    <Button
      compact
      meaning="secondary"
      icon="plus"
      label={t('common.form.saveAndAdd')}
      onPress={() => finish(submit, onAnother)}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen plain header={header} footer={footer}>
        <FormBoxes value={boxes}>
          <TopFirst count={3}>
            {children}
            {onDelete && (
              <Button
                meaning="destructive"
                icon="trash-2"
                label={t('common.delete')}
                onPress={() => finish(onDelete, leave)}
              />
            )}
          </TopFirst>
        </FormBoxes>
      </Screen>
    </FormProvider>
  );
}
