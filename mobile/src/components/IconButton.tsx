import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, TAP_SIZE } from '@/constants/theme';
import { Pressable } from '@/platform/primitives';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  look?: 'plain' | 'tinted' | 'floating';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, look = 'plain', disabled }: IconButtonProps): ReactElement {
  const floats = look === 'floating';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.plain,
        styles[look],
        pressed && (floats ? styles.floatingPressed : styles.pressed),
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={floats ? 26 : 22} color={floats ? 'onAction' : 'action'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  plain: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  tinted: { backgroundColor: colors.tint },
  floating: { width: 56, height: 56, backgroundColor: colors.action, boxShadow: '0 4px 12px rgba(15, 34, 42, 0.28)' },
  pressed: { backgroundColor: colors.hairline },
  floatingPressed: { backgroundColor: colors.actionPressed },
  disabled: { opacity: 0.35 },
});
