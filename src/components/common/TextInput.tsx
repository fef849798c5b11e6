import type { Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE, MIN_TARGET_SIZE, TEXT_VARIANTS } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

const MIN_MULTILINE_HEIGHT = 3 * TEXT_VARIANTS.body.lineHeight;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a border or a visible label. A multiline one grows with its text. */
export function TextInput({
  multiline = false,
  style,
  ...inputProps
}: TextInputProps & { 'aria-label': string }) {
  const { colors, colorScheme } = useTheme();

  return (
    <NativeTextInput
      multiline={multiline}
      scrollEnabled={!multiline}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      // Android draws this color opaque behind the text; iOS makes it translucent.
      selectionColor={Platform.OS === 'android' ? colors.tintedBorder : colors.accentFill}
      selectionHandleColor={colors.accentFill}
      cursorColor={colors.accentText}
      style={[styles.input, multiline && styles.multiline, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: it misaligns the text of a single-line input on iOS.
  input: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: MIN_MULTILINE_HEIGHT,
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    textAlignVertical: 'top',
  },
});
