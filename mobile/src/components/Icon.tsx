import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type Color } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: the words beside it carry the meaning. The box keeps its place while the font loads. */
export const Icon = memo(function Icon({ name, size = 20, color = 'action' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={colors[color]} />
    </View>
  );
});
