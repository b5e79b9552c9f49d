import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { dial } from '@/platform/dial';
import { useSettings } from '@/stores/settings';

import { Button } from './Button';
import { Inline } from './Stack';
import { Text } from './Text';

export function EmergencyBanner(): ReactElement {
  const number = useSettings(({ emergencyNumber }) => emergencyNumber);
  return (
    <Inline wrap style={styles.banner}>
      <Text variant="title" weight="800" color="emergency" style={styles.words}>
        {t('common.callEmergency')}
      </Text>
      <Button
        compact
        meaning="emergency"
        icon="phone"
        label={t('common.callNumber', { number })}
        onPress={() => dial({ phone: number })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.emergency,
    backgroundColor: colors.emergencyGround,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
