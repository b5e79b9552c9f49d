import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  hint?: string;
  icon?: IconName;
  /** The action that fills it. */
  children?: ReactNode;
}

export function EmptyState({ title, hint, icon, children }: EmptyStateProps): ReactElement {
  return (
    <Stack style={styles.empty}>
      {icon && <Icon name={icon} size={36} />}
      <Text variant="largeTitle" level={2} centered>
        {title}
      </Text>
      {!!hint && (
        <Text color="muted" centered style={styles.hint}>
          {hint}
        </Text>
      )}
      {!!children && <Stack style={styles.actions}>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: 48, paddingHorizontal: space.lg },
  hint: { maxWidth: 360 },
  actions: { width: '100%', maxWidth: 360, marginTop: space.sm },
});
