import { openStore } from '@care-binder/core/store';
import { randomUUID } from 'expo-crypto';

import { openConnection } from './connection';

export const {
  binder,
  replica,
  fileStates,
  onChange: onBinderChange,
} = openStore({
  connect: openConnection,
  now: () => Date.now(),
  newDeviceId: () => randomUUID().slice(0, 8),
});
