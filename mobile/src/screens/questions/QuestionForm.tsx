import { t } from '@care-binder/core/i18n';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { FieldFrame } from '@/forms/FieldFrame';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';

import { useAgenda } from '../visits/useAgenda';
import { VisitRow } from '../visits/VisitRow';
import { NoVisitRow, VisitChooser } from './VisitChooser';

const Field = fieldsOf('question');

export function QuestionForm(props: KindFormProps<'question'>): ReactElement {
  const { profileId, record, preset } = props;
  return (
    <RecordForm
      {...props}
      preset={{ status: 'open', source: 'manual', ...preset }}
      carryOver={({ visitId }) => ({ visitId })}
    >
      <Field name="text" autoFocus={!record} />
      {record?.data.status !== 'answered' && <VisitField profileId={profileId} />}
    </RecordForm>
  );
}

function VisitField({ profileId }: { profileId: string }): ReactElement | null {
  const { field } = useController({ name: 'visitId' });
  const { agenda } = useAgenda(profileId);
  const [isChoosing, setChoosing] = useState(false);
  if (!agenda?.ahead.length) return null;
  const { next, ahead } = agenda;
  const chosen = ahead.find(({ visit }) => visit.id === field.value)?.visit;
  const choose = (): void => setChoosing(true);
  return (
    <FieldFrame label={t('visits.questions.askAt')} optional>
      <Card flush>{chosen ? <VisitRow visit={chosen} onPress={choose} /> : <NoVisitRow onPress={choose} />}</Card>
      {next && (
        <Checkbox
          label={t('visits.questions.attachNext')}
          hint={next.data.provider}
          checked={chosen === next}
          onChange={(isChecked) => field.onChange(isChecked ? next.id : null)}
        />
      )}
      {isChoosing && (
        <VisitChooser
          agenda={agenda}
          onChoose={(visit) => field.onChange(visit?.id ?? null)}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}
