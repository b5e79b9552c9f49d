import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { EmergencyBanner } from './EmergencyBanner';
import { EmptyState } from './EmptyState';
import { HeaderBar } from './Header';
import { Screen } from './Screen';
import { Stack } from './Stack';
import { Text } from './Text';

/** With no binder to show, the way to call for help still stands. */
export function LaunchFailure({ error }: { error: Error }): ReactElement {
  return (
    <Screen
      header={
        <HeaderBar>
          <Stack grow>
            <EmergencyBanner />
          </Stack>
        </HeaderBar>
      }
    >
      <EmptyState icon="alert-circle" title={t('common.launchFailed')} hint={t('common.launchFailedHint')} />
      <Text variant="caption" centered selectable>
        {error.message}
      </Text>
    </Screen>
  );
}
