import { keepAmountsWhole } from '@care-binder/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { colors, textVariants, type Color, type FontWeight, type TextVariant } from '@/constants/theme';
import type { TextProps as PlainTextProps } from '@/platform/primitiveProps';
import { Text as PlainText } from '@/platform/primitives';
import { useTypeface } from '@/platform/typeface';

export interface TextProps extends PlainTextProps {
  variant?: TextVariant;
  color?: Color;
  weight?: FontWeight;
  centered?: boolean;
  /** Makes it a heading: 1 for a screen's title, 2 for its sections. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color,
  weight,
  centered,
  level,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const defaults = textVariants[variant];
  const typeface = useTypeface(weight ?? defaults.weight);
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <PlainText
      {...heading}
      {...rest}
      style={[sizes[variant], typeface, inks[color ?? defaults.color], centered && styles.centered, style]}
    >
      {typeof children === 'string' ? keepAmountsWhole(children) : children}
    </PlainText>
  );
}

function stylesFor<Name extends string, Token>(
  tokens: Record<Name, Token>,
  toStyle: (token: Token, name: string) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, toStyle(token, name)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

const sizes = stylesFor(textVariants, ({ fontSize, lineHeight }, name) => ({
  fontSize,
  lineHeight,
  // Right-to-left words stay in line with their labels.
  textAlign: 'left',
  ...(name === 'section' && { textTransform: 'uppercase', letterSpacing: 0.8 }),
}));

export const inks = stylesFor<Color, string>(colors, (color) => ({ color }));
