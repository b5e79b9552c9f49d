import { t } from '@care-binder/core/i18n';
import type { EmergencySummary } from '@care-binder/core/summaries';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { usePdf } from '@/hooks/usePdf';
import { useSettings } from '@/stores/settings';
import { useSyncStatus } from '@/stores/syncStatus';

import { syncNote } from './syncNote';

export function ShareButton({ summary }: { summary: Required<EmergencySummary> }): ReactElement {
  const pdf = usePdf();

  function share(): Promise<void> {
    const { emergencyNumber, homeCountry } = useSettings.getState();
    const options = { emergencyNumber, homeCountry, syncNote: syncNote(useSyncStatus.getState().lastSyncedAt) };
    return pdf.share((print) => print.emergencyDocument(summary, options));
  }

  return (
    <Button
      compact
      meaning="link"
      icon="share"
      label={t('emergency.share')}
      spokenLabel={t('emergency.shareSpoken')}
      busy={pdf.isBusy}
      onPress={share}
    />
  );
}
