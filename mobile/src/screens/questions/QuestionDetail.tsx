import { t } from '@care-binder/core/i18n';
import { isAhead, isOpen, type Question } from '@care-binder/core/visits';
import type { ReactElement } from 'react';

import { Card, Group } from '@/components/Card';
import { Text } from '@/components/Text';
import { useRecord } from '@/hooks/useBinder';
import { useNow } from '@/stores/clock';

import { RecordDetail } from '../records/RecordDetail';
import { useAgenda } from '../visits/useAgenda';
import { VisitRow } from '../visits/VisitRow';
import { AttachButtons } from './AttachButtons';
import { QuestionItem } from './QuestionItem';

export function QuestionDetail({ record: question }: { record: Question }): ReactElement {
  const { agenda } = useAgenda(question.profileId);
  const { data: visit } = useRecord('visit', question.data.visitId);
  const now = useNow();
  const isHeld = !!visit && isAhead(visit.data, now);
  const openLabel = isHeld ? 'askAt' : 'leftOpenAt';
  return (
    <RecordDetail record={question}>
      <Card flush>
        <QuestionItem question={question} />
      </Card>
      {isOpen(question) && <Text variant="caption">{t('visits.questions.tickHint')}</Text>}
      <Group label={t(`visits.questions.${isOpen(question) ? openLabel : 'askedAt'}`)}>
        {visit && <VisitRow visit={visit} />}
      </Group>
      {agenda && isOpen(question) && <AttachButtons question={question} agenda={agenda} isHeld={isHeld} />}
    </RecordDetail>
  );
}
