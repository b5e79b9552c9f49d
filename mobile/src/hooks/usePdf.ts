import { calendarDateOf } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import type * as Templates from '@care-binder/core/print';
import { useRef, useState } from 'react';

import { useSettings } from '@/stores/settings';
import { useSyncStatus } from '@/stores/syncStatus';
import { toast } from '@/stores/toast';

type Compose = (print: typeof Templates) => Templates.PrintDocument | Promise<Templates.PrintDocument>;

interface Pdf {
  isBusy: boolean;
  /** The share sheet on a phone, and the print dialog in a browser. A failure is shown. */
  share: (compose: Compose) => Promise<void>;
}

async function composeAndShare(compose: Compose): Promise<void> {
  const { templates, sharePdf } = await import('./printing');
  const isIncomplete = !useSyncStatus.getState().firstSyncDone;
  const printed = await compose(templates);
  await sharePdf(printed, {
    paper: templates.paperOf(useSettings.getState().homeCountry),
    today: calendarDateOf(new Date()),
    isIncomplete,
  });
}

export function usePdf(): Pdf {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function share(compose: Compose): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await composeAndShare(compose).catch((error: Error) => toast(t('print.failed', { reason: error.message })));
    isRunning.current = false;
    setBusy(false);
  }

  return { isBusy, share };
}
