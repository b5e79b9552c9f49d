import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { RecordCard, RecordDetail } from '../records/RecordDetail';

/** The stored order only sorts. It is not the number that the step is shown under. */
export function StepDetail({ record }: { record: BinderRecord<'escalationStep'> }): ReactElement {
  return (
    <RecordDetail record={record}>
      <RecordCard record={record} without={['order']} />
    </RecordDetail>
  );
}
