import type { TextStyle } from 'react-native';
import { useLanguageTag } from '../../hooks/useTranslation';
import { CHINESE_TEXT_STYLES, TEXT_STYLES, type TextVariant } from '../../theme/typography';

export function useTextStyle(variant: TextVariant): TextStyle {
  return useLanguageTag().startsWith('zh') ? CHINESE_TEXT_STYLES[variant] : TEXT_STYLES[variant];
}
