import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space, TAP_SIZE, type Color } from '@/constants/theme';
import { Pressable } from '@/platform/primitives';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Meaning = 'primary' | 'secondary' | 'destructive' | 'emergency' | 'link';

export interface ButtonProps {
  label: string;
  /** Said by a screen reader where the label alone is ambiguous. */
  spokenLabel?: string;
  onPress: () => unknown;
  meaning?: Meaning;
  icon?: IconName;
  /** As wide as its label, instead of a full-width pill. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

const looks: Record<Meaning, { ink: Color; fill: string; pressed: string; edge?: string }> = {
  primary: { ink: 'onAction', fill: colors.action, pressed: colors.actionPressed },
  secondary: { ink: 'action', fill: colors.card, pressed: colors.tint, edge: colors.hairline },
  destructive: { ink: 'attention', fill: colors.card, pressed: colors.attentionGround, edge: colors.hairline },
  emergency: { ink: 'onAction', fill: colors.emergency, pressed: colors.emergencyPressed },
  link: { ink: 'action', fill: 'transparent', pressed: colors.tint },
};

export function Button({
  label,
  spokenLabel,
  onPress,
  meaning = 'primary',
  icon,
  compact,
  busy,
  disabled,
}: ButtonProps): ReactElement {
  const { ink, fill, pressed: pressedFill, edge } = looks[meaning];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        (compact || meaning === 'link') && styles.low,
        compact && styles.compact,
        compact && meaning === 'link' && styles.tight,
        disabled && styles.disabled,
        { backgroundColor: pressed ? pressedFill : fill, borderColor: edge ?? 'transparent' },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'title'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  low: { minHeight: TAP_SIZE },
  compact: { minWidth: TAP_SIZE, maxWidth: '100%', paddingHorizontal: space.lg },
  tight: { paddingHorizontal: space.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
