import type { Kind, RecordData } from '@care-binder/core/records';

import type { Area } from '@/navigation/area';

import { RecordFormScreen } from './RecordFormScreen';
import { RecordScreen } from './RecordScreen';
import { SectionScreen } from './SectionScreen';

export interface RecordsParams {
  Section: { profileId: string; kind: Kind };
  Record: { profileId: string; kind: Kind; id: string };
  RecordForm: { [K in Kind]: { profileId: string; kind: K; id?: string; preset?: Partial<RecordData<K>> } }[Kind];
}

export const recordsArea: Area<RecordsParams> = {
  routes: {
    Section: { path: 'profiles/:profileId/list/:kind', screen: () => SectionScreen },
    Record: { path: 'profiles/:profileId/view/:kind/:id', screen: () => RecordScreen },
    RecordForm: { path: 'profiles/:profileId/form/:kind/:id?', screen: () => RecordFormScreen, isForm: true },
  },
};
