// Bare elements, since react-native-web gives each of its own a dozen hooks for gestures and measuring, which made up
// half the cost of drawing a screen. Their resets are in public/index.html.
import { createElement, useState, type HTMLAttributes, type ReactElement } from 'react';

import { cssOf } from './css.web';
import type { PressableProps, TextProps, ViewProps } from './primitiveProps';

function element(
  tag: string,
  { style, testID, accessible, ...rest }: ViewProps | TextProps,
  own?: HTMLAttributes<Element>,
): ReactElement {
  return createElement(tag, Object.assign(rest, cssOf(style), own, { 'data-testid': testID }));
}

export function View(props: ViewProps): ReactElement {
  return element('div', props);
}

/** The browser makes room for its keyboard by itself. */
export const ViewAboveKeyboard = View;

export function Text({ selectable, allowFontScaling, maxFontSizeMultiplier, ...props }: TextProps): ReactElement {
  return element(props.role === 'heading' ? `h${props['aria-level']}` : 'span', props, { dir: 'auto' });
}

export function Pressable({ style, onPress, ...props }: PressableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const release = (): void => setPressed(false);
  return element(
    'button',
    { ...props, style: style({ pressed: pressed && !props.disabled }) },
    {
      onClick: onPress,
      onPointerDown: () => setPressed(true),
      onPointerUp: release,
      onPointerLeave: release,
      onPointerCancel: release,
    },
  );
}
