import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { MAX_FONT_SCALES, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useTextStyle } from './useTextStyle';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
