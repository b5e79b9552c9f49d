import type { Visit } from '@care-binder/core/visits';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { TopFirst } from '@/components/TopFirst';

import { RecordDetail } from '../../records/RecordDetail';
import { ConflictRow } from '../../sync/ConflictRow';
import { useConflicts } from '../useConflicts';
import { AfterVisit } from './AfterVisit';
import { Booking } from './Booking';
import { LastTime } from './LastTime';
import { VisitCard } from './VisitCard';
import { VisitDocuments } from './VisitDocuments';
import { VisitQuestions } from './VisitQuestions';
import { VisitText } from './VisitText';

/** One page in the order of the day: before, in the room, after. */
export function VisitDetail({ record: visit }: { record: Visit }): ReactElement {
  const [conflict] = useConflicts(visit);
  return (
    <RecordDetail record={visit}>
      <TopFirst count={3}>
        <VisitCard visit={visit} />
        <LastTime visit={visit} />
        <VisitQuestions visit={visit} />
        <VisitText visit={visit} field="notes" lines={5} />
        <VisitText visit={visit} field="nextSteps" lines={2} />
        {/* Under the notes, so that it never pushes them from under a finger. */}
        <Group>{conflict && <ConflictRow conflict={conflict} />}</Group>
        <VisitDocuments visit={visit} />
        <AfterVisit visit={visit} />
        <Booking visit={visit} />
      </TopFirst>
    </RecordDetail>
  );
}
