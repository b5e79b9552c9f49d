import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { View } from '@/platform/primitives';

import { Stack } from './Stack';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
}

export function Card({ children, flush }: CardProps): ReactElement {
  return <View style={[styles.card, !flush && styles.padded]}>{children}</View>;
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" level={2} style={styles.label}>
      {children}
    </Text>
  );
}

/** One card of rows with hairlines between them, under a label. Without rows it is nothing. */
export function Group({ label, children }: { label?: string; children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children) as ReactElement[];
  if (rows.length === 0) return null;
  return (
    <Stack gap="sm">
      {!!label && <SectionLabel>{label}</SectionLabel>}
      <Card flush>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  label: { marginTop: space.sm, marginHorizontal: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
