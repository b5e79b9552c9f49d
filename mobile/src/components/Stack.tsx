import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { ViewProps } from '@/platform/primitiveProps';
import { View } from '@/platform/primitives';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
}

/** Children one under the other. */
export function Stack({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Inline({ gap = 'sm', wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack {...rest} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

const gaps = StyleSheet.create({
  none: {},
  ...Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
}) as Record<keyof typeof space | 'none', { gap?: number }>;
