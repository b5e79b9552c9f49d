import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, tones, type Tone } from '@/constants/theme';
import { View } from '@/platform/primitives';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'info', icon }: BadgeProps): ReactElement {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" weight="700" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.small,
  },
  label: { flexShrink: 1 },
});
