import type { BinderRecord, Kind, RecordData } from '@care-binder/core/records';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { RootNavigation, RootParams } from '@/navigation/types';

import { handOn } from './useBinder';

type Located = Pick<BinderRecord, 'profileId' | 'kind' | 'id'>;

interface RecordLinks {
  list: (profileId: string, kind: Kind) => void;
  open: (record: Located | BinderRecord) => void;
  edit: (record: Located) => void;
  add: <K extends Kind>(profileId: string, kind: K, preset?: Partial<RecordData<K>>) => void;
}

/** The ways to a kind's list, a record and its form. */
export function useRecordLinks(): RecordLinks {
  const navigation = useNavigation<RootNavigation>();
  return useMemo(() => {
    /** Pushes, so that one record can lead to another; but only once, however often it is tapped. */
    function push<Name extends 'Section' | 'Record' | 'RecordForm'>(name: Name, params: RootParams[Name]): void {
      if (navigation.isFocused()) navigation.push(...([name, params] as Parameters<RootNavigation['push']>));
    }
    return {
      list: (profileId, kind) => push('Section', { profileId, kind }),
      open(record) {
        const { profileId, kind, id } = record;
        if ('data' in record) handOn(record);
        push('Record', { profileId, kind, id });
      },
      edit: ({ profileId, kind, id }) => push('RecordForm', { profileId, kind, id }),
      add: (profileId, kind, preset) => push('RecordForm', { profileId, kind, preset } as RootParams['RecordForm']),
    };
  }, [navigation]);
}
