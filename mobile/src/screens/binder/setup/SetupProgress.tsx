import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

import type { SetupStep } from './useSetup';

export function SetupProgress({ steps }: { steps: SetupStep[] }): ReactElement {
  const done = steps.filter(({ isDone }) => isDone).length;
  return (
    <Stack gap="xs">
      <Text variant="caption">{t('binder.setup.progress', { done, total: steps.length })}</Text>
      <ProgressBar label={t('binder.setup.title')} fraction={done / steps.length} />
    </Stack>
  );
}
