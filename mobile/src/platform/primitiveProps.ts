import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, TextStyle, ViewStyle } from 'react-native';

type Aria = Pick<AccessibilityProps, Extract<keyof AccessibilityProps, `aria-${string}`> | 'role' | 'accessible'>;

/** As much of React Native's props as both twins of `primitives` honour. */
interface SharedProps extends Aria {
  id?: string;
  testID?: string;
  'aria-level'?: number;
  children?: ReactNode;
}

export interface ViewProps extends SharedProps {
  style?: StyleProp<ViewStyle>;
}

export interface TextProps extends SharedProps {
  style?: StyleProp<TextStyle>;
  selectable?: boolean;
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number | null;
}

export interface PressableProps extends SharedProps {
  style: (state: { pressed: boolean }) => StyleProp<ViewStyle>;
  disabled?: boolean;
  onPress: () => unknown;
}
