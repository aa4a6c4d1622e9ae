import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';
import { MAX_FONT_SCALES, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useTextStyle } from './useTextStyle';

export interface TextInputProps extends ComponentProps<typeof NativeTextInput> {
  label: string;
  variant?: TextVariant;
}

export function TextInput({ label, variant = 'label', style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const textStyle = useTextStyle(variant);
  // On iOS a line height moves the text of a single-line input off centre.
  const lineHeight = props.multiline ? textStyle.lineHeight : undefined;
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      style={[{ ...textStyle, lineHeight, color: colors.text }, styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
