import { t } from '@care-binder/core/i18n';
import type { Agenda, Visit } from '@care-binder/core/visits';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';

import { ShortList } from '../visits/ShortList';
import { VisitRow } from '../visits/VisitRow';

interface VisitChooserProps {
  agenda: Agenda;
  /** With nothing for "no visit yet". */
  onChoose: (visit?: Visit) => unknown;
  onClose: () => void;
}

export function VisitChooser({ agenda, onChoose, onClose }: VisitChooserProps): ReactElement {
  function choose(visit?: Visit): void {
    onClose();
    onChoose(visit);
  }

  return (
    <Sheet title={t('visits.questions.askAt')} onClose={onClose}>
      <ShortList
        items={agenda.ahead}
        row={({ visit, questions }) => (
          <VisitRow key={visit.id} visit={visit} openQuestions={questions.length} onPress={() => choose(visit)} />
        )}
      />
      <Group>
        <NoVisitRow onPress={() => choose()} />
      </Group>
    </Sheet>
  );
}

export function NoVisitRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Row
      icon="inbox"
      title={t('visits.questions.noVisitYet')}
      subtitle={t('visits.questions.noVisitYetHint')}
      onPress={onPress}
    />
  );
}
