import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { colors, column, space, TAP_SIZE } from '@/constants/theme';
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

/** A sideways row of filter chips, as wide as the screen. On a wide one they wrap, since a mouse cannot swipe. */
export function ChipBar({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const isWide = useWindowDimensions().width > column.maxWidth;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.barContent, isWide && styles.wrapping]}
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
    paddingVertical: 6,
    borderRadius: TAP_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  wrapping: { width: '100%', flexWrap: 'wrap' },
  barContent: { gap: space.sm, paddingHorizontal: space.lg },
});
