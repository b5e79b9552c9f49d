import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, space, TAP_SIZE } from '@/constants/theme';
import { Pressable } from '@/platform/primitives';

import { Text } from './Text';

interface ChipProps {
  label: string;
  spokenLabel?: string;
  /** Given at all, it makes the chip one of a set of choices. */
  chosen?: boolean;
  onPress: () => void;
}

export function Chip({ label, spokenLabel, chosen, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-label={spokenLabel}
      aria-checked={chosen}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, pressed && styles.pressed, chosen && styles.chosen]}
    >
      <Text variant="label" color={chosen ? 'onAction' : chosen === undefined ? 'action' : 'title'}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A sideways row of filter chips, as wide as the screen. */
export function ChipBar({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TAP_SIZE,
    minWidth: TAP_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  barContent: { gap: space.sm, paddingHorizontal: space.lg },
});
