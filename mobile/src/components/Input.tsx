import { t } from '@care-binder/core/i18n';
import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { View } from '@/platform/primitives';
import { useTypeface } from '@/platform/typeface';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useNextBox } from './useNextBox';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** What a screen reader calls it. */
  label: string;
  invalid?: boolean;
  icon?: IconName;
  /** A button inside the box, at the right. */
  trailing?: ReactNode;
  /** The least height of a multiline box, in lines. */
  lines?: number;
  ref?: Ref<TextInput>;
}

/** The bare text box. Forms use the fields in `forms/`, which add the label and the error. */
export function Input({
  label,
  invalid,
  icon,
  trailing,
  lines = 3,
  onFocus,
  onBlur,
  ref,
  ...rest
}: InputProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const typeface = useTypeface('400');
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current!, []);
  const toNextBox = useNextBox(box);
  const hasOwnReturn = rest.multiline || rest.enterKeyHint;
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid, icon && styles.withIcon]}>
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        {...(!hasOwnReturn && toNextBox)}
        {...rest}
        ref={box}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, typeface, rest.multiline && [growing, { minHeight: 24 * (lines + 1) }]]}
      />
      {trailing}
    </View>
  );
}

export function SearchInput(props: InputProps & { value: string; onChangeText: (text: string) => void }): ReactElement {
  const clear = props.value !== '' && (
    <IconButton icon="x" label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
  );
  return (
    <Input
      icon="search"
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={clear}
      {...props}
    />
  );
}

// A phone's box grows with its text by itself. A browser's has to be told.
const growing = { textAlignVertical: 'top', fieldSizing: 'content' } as const;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
  },
  withIcon: { paddingLeft: space.md },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1.5px ${colors.action}` },
  invalid: { borderColor: colors.attention, backgroundColor: colors.attentionGround },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: space.md,
    fontSize: 17,
    color: colors.title,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
