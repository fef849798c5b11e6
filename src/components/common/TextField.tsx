import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormField, type FieldProps } from './FormField';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import { countCharacters } from '@/domain/text';
import { useTheme } from '@/providers/ThemeProvider';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Controls inside the border, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  leading,
  trailing,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentFill : colors.controlBorder;
  const borderColor = error ? tones.danger.text : validBorderColor;
  const characterCount = countCharacters(inputProps.value ?? '');
  const counter = characterLimit !== undefined && (
    <Text variant="caption" tone={characterCount > characterLimit ? 'danger' : 'secondary'}>
      {characterCount}/{characterLimit}
    </Text>
  );

  return (
    <FormField
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        {icon && <Icon name={icon} tone={isFocused ? 'accent' : 'secondary'} />}
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTH,
  },
  multilineBox: { alignItems: 'flex-start', paddingVertical: SPACING.md },
  input: { flex: 1, alignSelf: 'stretch' },
});
