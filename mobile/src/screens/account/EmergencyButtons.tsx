import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { useRecords } from '@/hooks/useBinder';

/** Emergency needs no session, so it stays one tap away while the binder waits for a sign-in. */
export function EmergencyButtons(): ReactElement | null {
  const navigation = useNavigation();
  const profiles = useRecords(null, 'profile').data?.records ?? [];
  if (profiles.length === 0) return null;
  return (
    <Stack gap="sm">
      {profiles.map(({ id, data: { name } }) => (
        <Button
          key={id}
          meaning="emergency"
          icon="alert-octagon"
          label={t('account.signIn.emergencyFor', { name })}
          onPress={() => navigation.navigate('EmergencySummary', { profileId: id })}
        />
      ))}
    </Stack>
  );
}
