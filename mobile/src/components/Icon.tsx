import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import type { Color } from '@/constants/theme';
import { Text } from '@/platform/primitives';
import { useIconFace } from '@/platform/typeface';

import { inks } from './Text';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

const boxes: Record<number, TextStyle> = {};

/** Decoration only: the words beside it carry the meaning. The box keeps its place while the font loads. */
export const Icon = memo(function Icon({ name, size = 20, color = 'action' }: IconProps): ReactElement {
  const face = useIconFace();
  const box = (boxes[size] ??= { width: size, height: size, fontSize: size, lineHeight: size });
  return (
    <Text aria-hidden allowFontScaling={false} style={[box, face, inks[color]]}>
      {face && String.fromCodePoint(glyphs[name])}
    </Text>
  );
});
