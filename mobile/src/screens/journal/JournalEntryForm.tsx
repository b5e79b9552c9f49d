import { choiceLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { isUnreadable } from '@care-binder/core/input';
import { questionIdOf, update, type Change, type RecordData } from '@care-binder/core/records';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecord } from '@/hooks/useBinder';

const Field = fieldsOf('journalEntry');

export function JournalEntryForm(props: KindFormProps<'journalEntry'>): ReactElement {
  const { record, preset } = props;
  const [openedAt] = useState(() => new Date().toISOString());
  const { data: question } = useRecord('question', record && questionIdOf(record.id));

  /** A correction reaches the entry's Question too, unless that has been answered or reworded since. */
  function correctQuestion({ category, note }: RecordData<'journalEntry'>): Change[] {
    const isUntouched = question?.data.status === 'open' && question.data.text === record?.data.note;
    return isUntouched && category === 'question' ? [update(question, { text: note })] : [];
  }

  return (
    <RecordForm
      {...props}
      preset={{ occurredAt: openedAt, ...preset }}
      complete={({ category }) => (category === 'sleep' ? {} : { sleepHours: undefined })}
      carryOver={({ occurredAt }) => ({ occurredAt })}
      alongside={correctQuestion}
    >
      <EntryFields />
    </RecordForm>
  );
}

function EntryFields(): ReactElement {
  const [category, sleepHours] = useWatch({ name: ['category', 'sleepHours'] });
  const asQuestion = { label: choiceLabel('question'), hint: t('journal.questionHint'), optional: false };
  return (
    <>
      <Field name="category" />
      {/* Unreadable text stops the save, so it stays in view whatever the category. */}
      {(category === 'sleep' || isUnreadable(sleepHours)) && <Field name="sleepHours" />}
      <Field name="note" {...(category === 'question' && asQuestion)} />
      <Field name="severity" />
      <Field name="occurredAt" />
      <Field name="tags" remember />
    </>
  );
}
