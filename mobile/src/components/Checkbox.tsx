import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, TAP_SIZE } from '@/constants/theme';
import { Pressable, View } from '@/platform/primitives';

import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function Checkbox({ label, hint, checked, onChange }: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={18} color="onAction" />}
      </View>
      <View style={styles.words}>
        <Text variant="title">{label}</Text>
        {!!hint && <Text variant="detail">{hint}</Text>}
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
  words: { flex: 1, paddingVertical: space.xs },
});
