import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { create } from '@care-binder/core/records';
import { attach, isAhead, isOpen, type Visit } from '@care-binder/core/visits';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Group, SectionLabel } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { newId, save } from '@/hooks/writes';
import { useNow } from '@/stores/clock';

import { QuestionItem } from '../../questions/QuestionItem';
import { questionsQuery } from '../queries';
import { ShortList } from '../ShortList';
import { useAgenda } from '../useAgenda';

export function VisitQuestions({ visit }: { visit: Visit }): ReactElement {
  const query = useQuery(questionsQuery(visit));
  const questions = query.data?.records ?? [];
  const isComing = isAhead(visit.data, useNow());
  return (
    <Stack gap="sm">
      {(isComing || questions.length > 0) && <SectionLabel>{kindLabel('question', 'many')}</SectionLabel>}
      <ReadState query={query} unreadable={query.data?.unreadable} />
      <Group>
        {questions.map((question) => (
          <QuestionItem key={question.id} question={question} editable />
        ))}
      </Group>
      {questions.some(isOpen) && (
        <Text variant="caption">{t(`visits.questions.${isComing ? 'tickHint' : 'leftOpen'}`)}</Text>
      )}
      {isComing && <NewQuestion visit={visit} />}
      {isComing && <WaitingQuestions visit={visit} />}
    </Stack>
  );
}

function NewQuestion({ visit }: { visit: Visit }): ReactElement {
  // The id is made ahead, so that two quick taps add one question.
  const [{ id, text }, setDraft] = useState(() => ({ id: newId(), text: '' }));
  const isBlank = text.trim() === '';
  useLeaveGuard(!isBlank);

  async function add(): Promise<void> {
    const data = { text: text.trim(), status: 'open', source: 'manual', visitId: visit.id } as const;
    if (!isBlank && (await save([create('question', id, visit.profileId, data)]))) setDraft({ id: newId(), text: '' });
  }

  return (
    <Input
      label={t('visits.questions.new')}
      placeholder={t('visits.questions.new')}
      autoCorrect={false}
      enterKeyHint="done"
      value={text}
      onChangeText={(typed) => setDraft({ id, text: typed })}
      onSubmitEditing={add}
      trailing={<IconButton icon="plus" label={t('visits.questions.addTyped')} disabled={isBlank} onPress={add} />}
    />
  );
}

function WaitingQuestions({ visit }: { visit: Visit }): ReactElement {
  const { agenda } = useAgenda(visit.profileId);
  return (
    <ShortList
      label={t('visits.questions.pool')}
      items={agenda?.pool ?? []}
      row={(question) => (
        <Row
          key={question.id}
          title={question.data.text}
          trailing={
            <IconButton
              look="tinted"
              icon="plus"
              label={t('visits.questions.askHere', { text: question.data.text })}
              onPress={() => save([attach(question, visit.id)])}
            />
          }
        />
      )}
    />
  );
}
