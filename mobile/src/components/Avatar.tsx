import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { avatarColors, radius } from '@/constants/theme';
import { View } from '@/platform/primitives';

import { Text } from './Text';

interface AvatarProps {
  /** Picks the colour, so that it stays with the person through a change of name. */
  id: string;
  name: string;
  size: number;
  /** A photo, drawn over the initials. */
  children?: ReactNode;
}

export function Avatar({ id, name, size, children }: AvatarProps): ReactElement {
  const initials = (name.match(/(?<=^|\s)\p{L}/gu) ?? []).slice(0, 2).join('').toUpperCase();
  const backgroundColor = avatarColors[parseInt(id.slice(0, 6), 16) % avatarColors.length];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        color="onAction"
        weight="800"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initials}
      </Text>
      {!!children && <View style={StyleSheet.absoluteFill}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
