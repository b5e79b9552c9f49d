import { useIsFocused } from '@react-navigation/native';
import { createElement, useEffect, useRef, type ReactElement } from 'react';

import { useRecord } from '@/hooks/useBinder';
import { useLeave } from '@/hooks/useLeave';
import { viewsOf } from '@/navigation/areas';
import type { ScreenProps } from '@/navigation/types';

import { MissingRecord } from './MissingRecord';
import { RecordDetail } from './RecordDetail';

export function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { kind, id } = route.params;
  const query = useRecord(kind, id);
  const record = query.data;
  const isFocused = useIsFocused();
  const leave = useLeave();
  const wasShown = useRef(false);

  // A record that is deleted while it is open takes its screen with it.
  useEffect(() => {
    if (record) wasShown.current = true;
    else if (record === null && wasShown.current && isFocused) {
      wasShown.current = false;
      leave();
    }
  }, [record, isFocused, leave]);

  if (!record) return <MissingRecord kind={kind} query={query} />;
  return createElement(viewsOf(kind).detail?.() ?? RecordDetail, { key: id, record });
}
