import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

// Android does not select a weight within a font that is loaded at run time, so each weight is its own
// family and no style sets fontWeight.
export const FONT_ASSETS = {
  JakartaMedium: PlusJakartaSans_500Medium,
  JakartaSemiBold: PlusJakartaSans_600SemiBold,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  display: { fontFamily: 'JakartaExtraBold', fontSize: 68, lineHeight: 82, letterSpacing: -1.5, ...TABULAR },
  figure: { fontFamily: 'JakartaBold', fontSize: 30, lineHeight: 38, letterSpacing: -0.5, ...TABULAR },
  title: { fontFamily: 'JakartaExtraBold', fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: 'JakartaExtraBold', fontSize: 23, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: 'JakartaBold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: 'JakartaBold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'JakartaSemiBold', fontSize: 15, lineHeight: 21 },
  body: { fontFamily: 'JakartaMedium', fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: 'JakartaSemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'JakartaMedium', fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: 'JakartaSemiBold', fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

function buildSystemFontStyle(variant: TextVariant, fontWeight: TextStyle['fontWeight']): TextStyle {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return { fontSize, lineHeight, fontWeight };
}

/** The bundled font has no Chinese glyphs, and their fallback ignores its weight. Figures keep the bundled font. */
export const CHINESE_TEXT_STYLES: Record<TextVariant, TextStyle> = {
  display: TEXT_STYLES.display,
  figure: TEXT_STYLES.figure,
  title: buildSystemFontStyle('title', '700'),
  heading: buildSystemFontStyle('heading', '700'),
  section: buildSystemFontStyle('section', '700'),
  button: buildSystemFontStyle('button', '600'),
  label: buildSystemFontStyle('label', '500'),
  body: buildSystemFontStyle('body', '400'),
  captionStrong: buildSystemFontStyle('captionStrong', '500'),
  caption: buildSystemFontStyle('caption', '400'),
  micro: buildSystemFontStyle('micro', '500'),
};

/** How far the system's font size setting may enlarge each variant. Large text needs less. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1,
  figure: 1.2,
  title: 1.3,
  heading: 1.3,
  section: 1.5,
  button: 1.5,
  label: 1.6,
  body: 1.6,
  captionStrong: 1.6,
  caption: 1.6,
  micro: 1.2,
};

/** The cap for text that can neither wrap nor widen, such as a bar's title or a time column. */
export const CONFINED_TEXT_MAX_FONT_SCALE = 1.2;
