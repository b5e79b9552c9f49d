import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ProfileProps } from '@/navigation/area';

import { SetupProgress } from './SetupProgress';
import { hideSetup, useSetupShown, useSetupSteps } from './useSetup';

export function SetupCard({ profileId }: ProfileProps): ReactElement | null {
  const navigation = useNavigation();
  const steps = useSetupSteps(profileId);
  if (!useSetupShown(profileId)) return null;
  return (
    <Card>
      <Text variant="title" level={2}>
        {t('binder.setup.title')}
      </Text>
      <SetupProgress steps={steps} />
      <Inline wrap>
        <Button compact label={t('binder.setup.resume')} onPress={() => navigation.navigate('Setup', { profileId })} />
        <Button
          compact
          meaning="link"
          label={t('binder.setup.hide')}
          spokenLabel={t('binder.setup.hideSpoken')}
          onPress={() => hideSetup(profileId)}
        />
      </Inline>
    </Card>
  );
}
