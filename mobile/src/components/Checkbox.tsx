import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radius, space, TAP_SIZE } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function Checkbox({ label, hint, checked, onChange }: CheckboxProps): ReactElement {
  // Browsers press only buttons with the space bar, which is the key that people use on a checkbox.
  const spaceBar = {
    onKeyDown(event: { key: string; preventDefault: () => void }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onChange(!checked);
    },
  };
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      {...spaceBar}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={18} color="onAction" />}
      </View>
      <View style={styles.words}>
        <Text variant="title" weight="600">
          {label}
        </Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.small },
  pressed: { backgroundColor: colors.tint },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  words: { flex: 1 },
});
