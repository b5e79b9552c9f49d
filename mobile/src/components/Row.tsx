import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, tones, type Tone } from '@/constants/theme';
import { Pressable, View } from '@/platform/primitives';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowProps {
  title: string | ReactElement;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In the icon's place: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** A control of its own at the right, in the chevron's place. */
  trailing?: ReactNode;
  /** Under the subtitle: badges or more text, but no controls. */
  children?: ReactNode;
  onPress?: () => unknown;
}

export function Row({
  title,
  subtitle,
  icon,
  tone = 'info',
  leading,
  trailing,
  children,
  onPress,
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.disc, { backgroundColor: tones[tone].ground }]}>
          <Icon name={icon} size={22} color={tones[tone].ink} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="title">{title}</Text>
        {!!subtitle && <Text variant="detail">{subtitle}</Text>}
        {children}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  pressed: { backgroundColor: colors.tint },
  disc: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  words: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.md },
});
