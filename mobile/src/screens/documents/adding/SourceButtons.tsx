import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Inline } from '@/components/Stack';
import type { Source } from '@/platform/pickers';

import type { Intake } from './useIntake';

export const SOURCE_ICONS: Record<Source, IconName> = { camera: 'camera', photos: 'image', files: 'folder' };

interface SourceButtonsProps {
  intake: Intake;
  sources?: readonly Source[];
  /** Tells one set of these buttons from another, for a screen reader. */
  purpose: string;
}

export function SourceButtons({
  intake,
  sources = ['camera', 'photos', 'files'],
  purpose,
}: SourceButtonsProps): ReactElement {
  return (
    <Inline wrap>
      {sources.map((source) => (
        <Button
          key={source}
          compact
          meaning="secondary"
          icon={SOURCE_ICONS[source]}
          label={t(`documents.sources.short.${source}`)}
          spokenLabel={t('common.form.part', { label: purpose, part: t(`documents.sources.short.${source}`) })}
          disabled={intake.isBusy}
          onPress={() => intake.choose(source)}
        />
      ))}
    </Inline>
  );
}
