import { t } from '@care-binder/core/i18n';
import { useState } from 'react';

import { pick, type Picked, type Source } from '@/platform/pickers';

export interface Refusal {
  name: string;
  reason: string;
}

export interface Intake {
  choose: (source: Source) => Promise<void>;
  /** For files that came some other way than through a picker. */
  take: (files: readonly Picked[], source: Source) => Promise<void>;
  isBusy: boolean;
  isCameraDenied: boolean;
  refusals: Refusal[];
}

/** Picks files and hands each to `accept` in turn. One that `accept` rejects is reported, and spares the rest. */
export function useIntake(accept: (picked: Picked, source: Source) => Promise<void>, multiple: boolean): Intake {
  const [batches, setBatches] = useState(0);
  const [isCameraDenied, setCameraDenied] = useState(false);
  const [refusals, setRefusals] = useState<Refusal[]>([]);

  async function take(files: readonly Picked[], source: Source): Promise<void> {
    if (files.length === 0) return;
    setRefusals([]);
    setBatches((count) => count + 1);
    for (const picked of files) {
      await accept(picked, source).catch(({ message }: Error) =>
        setRefusals((others) => [...others, { name: picked.name, reason: message }]),
      );
    }
    setBatches((count) => count - 1);
  }

  async function choose(source: Source): Promise<void> {
    const files = await pick(source, multiple).catch(() => {
      setRefusals([{ name: '', reason: t('documents.sources.failed') }]);
      return [];
    });
    setCameraDenied(files === 'denied');
    if (files !== 'denied') await take(files, source);
  }

  return { choose, take, isBusy: batches > 0, isCameraDenied, refusals };
}
