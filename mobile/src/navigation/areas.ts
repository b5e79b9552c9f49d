import type { Kind } from '@care-binder/core/records';

import { accountArea } from '@/screens/account/routes';
import { assistantArea } from '@/screens/assistant/routes';
import { binderArea } from '@/screens/binder/routes';
import { documentsArea } from '@/screens/documents/routes';
import { emergencyArea } from '@/screens/emergency/routes';
import { exportArea } from '@/screens/export/routes';
import { insuranceArea } from '@/screens/insurance/routes';
import { journalArea } from '@/screens/journal/routes';
import { medicationsArea } from '@/screens/medications/routes';
import { profilesArea } from '@/screens/profiles/routes';
import { recordsArea } from '@/screens/records/routes';
import { visitsArea } from '@/screens/visits/routes';

import type { Area, KindViews, Route } from './area';
import type { RootParams } from './types';

/** In the order of their cards on the Binder's first screen. */
export function allAreas(): Area[] {
  return [
    profilesArea,
    accountArea,
    documentsArea,
    medicationsArea,
    visitsArea,
    binderArea,
    emergencyArea,
    insuranceArea,
    journalArea,
    assistantArea,
    exportArea,
    recordsArea,
  ];
}

export function allRoutes(): [keyof RootParams, Route<keyof RootParams>][] {
  return allAreas().flatMap(({ routes }) => Object.entries(routes)) as ReturnType<typeof allRoutes>;
}

export function viewsOf<K extends Kind>(kind: K): KindViews<K> {
  return allAreas().find(({ kinds }) => kinds?.[kind])?.kinds?.[kind] ?? {};
}
