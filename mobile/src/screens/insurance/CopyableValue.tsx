import { t } from '@care-binder/core/i18n';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { Pressable } from '@/platform/primitives';
import { toast } from '@/stores/toast';

export function CopyableValue({ label, value }: { label: string; value: string }): ReactElement {
  async function copy(): Promise<void> {
    const isCopied = await setStringAsync(value).catch(() => false);
    toast(isCopied ? t('insurance.frontDesk.copied', { label }) : t('insurance.frontDesk.copyFailed'));
  }

  return (
    <Pressable
      role="button"
      aria-label={t('insurance.frontDesk.copy', { label, value })}
      onPress={copy}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Stack grow gap="none">
        <Text variant="caption">{label}</Text>
        <Text variant="pageTitle" color="title" weight="800" style={styles.value}>
          {value}
        </Text>
      </Stack>
      <Icon name="copy" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: colors.tint },
  value: { letterSpacing: 0.5 },
});
