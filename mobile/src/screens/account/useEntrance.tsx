import { useState, type ReactElement } from 'react';

import { enterRemovingBinder, enterWithOwnBinder, holdsAnotherBinder, type Arrival } from '@/account/enter';
import { countUnsent, isAnythingUnsent } from '@/account/leave';

import { OtherBinderSheet, type OtherBinder } from './OtherBinderSheet';

interface Entrance {
  enter: (arrival: Arrival) => Promise<void>;
  /** To be rendered: it asks first when entering would cost the device another account's binder. */
  question: ReactElement | undefined;
}

export function useEntrance(): Entrance {
  const [other, setOther] = useState<OtherBinder>();

  async function enter(arrival: Arrival): Promise<void> {
    if (!(await holdsAnotherBinder(arrival))) return enterWithOwnBinder(arrival);
    const unsent = await countUnsent();
    if (!isAnythingUnsent(unsent)) return enterRemovingBinder(arrival);
    setOther({ arrival, unsent });
  }

  return { enter, question: other && <OtherBinderSheet {...other} onClose={() => setOther(undefined)} /> };
}
