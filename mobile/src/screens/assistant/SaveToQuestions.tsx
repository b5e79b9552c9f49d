import { questionsFrom, savedQuestionId } from '@care-binder/core/assistant';
import { t } from '@care-binder/core/i18n';
import { remove, replace, type BinderRecord } from '@care-binder/core/records';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRecords } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { saveWithUndo } from '@/hooks/writes';

interface SaveToQuestionsProps {
  reply: BinderRecord<'assistantMessage'>;
  /** The message that it answers. */
  asked?: string;
}

export function SaveToQuestions({ reply, asked }: SaveToQuestionsProps): ReactElement | null {
  const { id, profileId, data } = reply;
  const { list } = useRecordLinks();
  const saved = useRecords(profileId, 'question', { where: { source: 'assistant' } }).data?.records;
  const questions = useMemo(
    () => questionsFrom(data.text, asked).map((text, position) => ({ id: savedQuestionId(id, position), text })),
    [id, data.text, asked],
  );

  if (questions.length === 0) return null;
  if (saved?.some((one) => questions.some((question) => question.id === one.id))) {
    return (
      <Button
        meaning="link"
        icon="check"
        label={t('assistant.viewQuestions')}
        onPress={() => list(profileId, 'question')}
      />
    );
  }
  // Replaced rather than created, so that a reply can be saved again after its questions were deleted.
  const changes = questions.map(({ id: questionId, text }) =>
    replace({ kind: 'question', id: questionId, profileId, data: { text, status: 'open', source: 'assistant' } }),
  );
  return (
    <Button
      compact
      meaning="secondary"
      icon="plus"
      disabled={!saved}
      label={t('assistant.save', { count: questions.length })}
      onPress={() => saveWithUndo(changes, questions.map(remove), t('assistant.saved'))}
    />
  );
}
