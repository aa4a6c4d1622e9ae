import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
