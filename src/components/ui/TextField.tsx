import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { fonts, space, typeScale, useTheme } from '../../theme';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  /** For a VIN, an address or a number, which runs left to right in Arabic too. */
  latin?: boolean;
  ref?: Ref<TextInput>;
}

/** A themed text input with no box of its own. */
export function Input({ latin, style, ...props }: InputProps) {
  const { colors, dark, rtl } = useTheme();
  const look: TextStyle = {
    color: colors.text,
    textAlign: rtl ? 'right' : 'left',
    writingDirection: latin ? 'ltr' : undefined,
  };
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, look, style]}
      {...props}
    />
  );
}

export interface TextFieldProps extends FieldProps, InputProps {
  icon?: IconName;
  /** A unit or a counter, or a control, at the end of the box. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  hideNote,
  icon,
  suffix,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hint, error, hideLabel, hideNote }}>
      <View style={useFieldBox({ focused, error })}>
        {icon && <Icon name={icon} color="muted" />}
        <Input
          aria-label={label}
          // iOS scrolls the page to a multiline input's caret only if the input itself cannot scroll.
          scrollEnabled={!input.multiline}
          {...input}
          style={[input.multiline && styles.paragraph, input.style]}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {typeof suffix === 'string' ? (
          <Text variant="small" color="muted">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  paragraph: { minHeight: 128, textAlignVertical: 'top' },
});
