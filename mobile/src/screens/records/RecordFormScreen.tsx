import { createElement, type ReactElement } from 'react';

import { viewsOf } from '@/navigation/areas';
import type { ScreenProps } from '@/navigation/types';

import { MissingRecord } from './MissingRecord';
import { useOpenedRecord } from './useOpenedRecord';

export function RecordFormScreen({ route }: ScreenProps<'RecordForm'>): ReactElement {
  const { profileId, kind, id, preset } = route.params;
  const { record, query } = useOpenedRecord(kind, id);
  const { form } = viewsOf(kind);
  if (!form || (id && !record)) return <MissingRecord kind={kind} query={query} />;
  return createElement(form(), { kind, profileId, record, preset });
}
