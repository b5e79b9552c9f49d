import type { ComponentType, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Pressable as NativePressable,
  Text as NativeText,
  View as NativeView,
} from 'react-native';

import type { PressableProps, TextProps, ViewProps } from './primitiveProps';

export const View: ComponentType<ViewProps> = NativeView;
export const Text: ComponentType<TextProps> = NativeText;
export const Pressable: ComponentType<PressableProps> = NativePressable;

export function ViewAboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
