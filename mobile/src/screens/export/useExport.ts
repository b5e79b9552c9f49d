import type { ExportSelection } from '@care-binder/core/exporting';
import { t } from '@care-binder/core/i18n';
import { useState } from 'react';

import { binder } from '@/db';
import { usePdf } from '@/hooks/usePdf';
import { useSettings } from '@/stores/settings';

export interface Progress {
  label: string;
  fraction: number;
}

/** Where the bar stands as each stage begins. The print engine reports nothing, and takes the rest. */
const STAGES = { reading: 0.05, writing: 0.2, layingOut: 0.6 };
const REDRAW_MS = 100;

export function useExport(profileId: string): {
  progress?: Progress;
  start: (selection: ExportSelection) => Promise<void>;
} {
  const pdf = usePdf();
  const [progress, setProgress] = useState<Progress>();

  function start(selection: ExportSelection): Promise<void> {
    let drawnAt = Date.now();
    async function show(stage: keyof typeof STAGES, fraction = STAGES[stage]): Promise<void> {
      setProgress({ label: t(`exporting.${stage}`), fraction });
      await new Promise((drawn) => setTimeout(drawn));
      drawnAt = Date.now();
    }

    void show('reading');
    return pdf.share(async (print) => {
      const printed = await print.binderDocument(binder, {
        ...selection,
        profileId,
        now: new Date().toISOString(),
        homeCountry: useSettings.getState().homeCountry,
        async onProgress(done) {
          if (Date.now() - drawnAt > REDRAW_MS)
            await show('writing', STAGES.writing + done * (STAGES.layingOut - STAGES.writing));
        },
      });
      await show('layingOut');
      return printed;
    });
  }

  return { progress: pdf.isBusy ? progress : undefined, start };
}
