import { t } from '@care-binder/core/i18n';
import { attach, type Agenda, type Question, type Visit } from '@care-binder/core/visits';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { saveWithUndo } from '@/hooks/writes';

import { VisitChooser } from './VisitChooser';

interface AttachButtonsProps {
  question: Question;
  agenda: Agenda;
  /** A visit ahead has it already. */
  isHeld?: boolean;
}

/** To the next visit in one tap, or to any other. */
export function AttachButtons({ question, agenda, isHeld }: AttachButtonsProps): ReactElement | null {
  const [isChoosing, setChoosing] = useState(false);
  const { text, visitId } = question.data;
  const { next, ahead } = agenda;
  if (ahead.length === 0) return null;

  function moveTo(visit?: Visit): Promise<boolean> {
    return saveWithUndo(
      [attach(question, visit?.id)],
      [attach(question, visitId)],
      visit ? t('visits.questions.attached', { provider: visit.data.provider }) : t('visits.questions.detached'),
    );
  }

  return (
    <Inline wrap gap="xs">
      {next && !isHeld && (
        <Button
          compact
          meaning="secondary"
          label={t('visits.questions.attachNext')}
          spokenLabel={t('visits.questions.attachNextSpoken', { text })}
          onPress={() => moveTo(next)}
        />
      )}
      <Button
        compact
        meaning="link"
        label={t('visits.questions.choose')}
        spokenLabel={t('visits.questions.chooseSpoken', { text })}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <VisitChooser agenda={agenda} onChoose={moveTo} onClose={() => setChoosing(false)} />}
    </Inline>
  );
}
