import type { Category } from '@snapdue/common/fields';

export type ColorScheme = 'light' | 'dark';

/** A hue that identifies a kind of record. */
export type Tone = Category | 'place' | 'pickup' | 'countdown';

interface ToneColors {
  foreground: string;
  background: string;
}

const lightColors = {
  background: '#F8F7F5',
  /** The clear end of a fade into the background. */
  backgroundClear: '#F8F7F500',
  surface: '#FFFFFF',
  fill: '#EFEDE9',
  border: '#E6E3DE',
  /** The border of what floats over other surfaces, where dark mode shows no shadow. */
  floatingBorder: '#E6E3DE',
  text: '#262422',
  textMuted: '#6B6864',
  accent: '#CF3A2A',
  onAccent: '#FFFFFF',
  selection: '#FFEDE9',
  onSelection: '#B92F21',
  warning: '#FDF0D9',
  onWarning: '#8F5700',
  /** The selected segment of a segmented control. */
  raised: '#FFFFFF',
  inverse: '#262422',
  onInverse: '#F8F7F5',
  backdrop: '#000000',
  shadow: 'rgba(38, 36, 34, 0.14)',
  // These lie over a photo or the camera preview, so both schemes share them.
  media: '#000000',
  mediaControl: 'rgba(26, 25, 24, 0.6)',
  onMedia: '#FFFFFF',
  badge: 'rgba(255, 255, 255, 0.92)',
  onBadge: '#262422',
  scanStart: 'rgba(255, 106, 95, 0)',
  scanEnd: 'rgba(255, 106, 95, 0.45)',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#1A1918',
  backgroundClear: '#1A191800',
  surface: '#282624',
  fill: '#353230',
  border: '#383532',
  floatingBorder: '#57534E',
  text: '#F8F7F5',
  textMuted: '#ABA7A1',
  accent: '#FF8B7B',
  onAccent: '#1A1918',
  selection: '#45241F',
  onSelection: '#FF8B7B',
  warning: '#43351A',
  onWarning: '#F3C064',
  raised: '#4C4845',
  inverse: '#F8F7F5',
  onInverse: '#262422',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const TONES: Record<ColorScheme, Record<Tone, ToneColors>> = {
  light: {
    countdown: { foreground: lightColors.onSelection, background: lightColors.selection },
    pickup: { foreground: lightColors.onSelection, background: lightColors.selection },
    travel: { foreground: '#1D5FC2', background: '#E4EEFD' },
    food: { foreground: '#23743A', background: '#E3F4E6' },
    medicine: { foreground: '#7440C4', background: '#F0E9FC' },
    bill: { foreground: '#8F5700', background: '#FDF0D9' },
    place: { foreground: '#0B6F70', background: '#DDF3F2' },
    general: { foreground: '#57534E', background: lightColors.fill },
    other: { foreground: '#57534E', background: lightColors.fill },
  },
  dark: {
    countdown: { foreground: darkColors.onSelection, background: darkColors.selection },
    pickup: { foreground: darkColors.onSelection, background: darkColors.selection },
    travel: { foreground: '#8DB8FF', background: '#22314A' },
    food: { foreground: '#84D69A', background: '#1F3A28' },
    medicine: { foreground: '#C5A6FA', background: '#352A4C' },
    bill: { foreground: '#F3C064', background: '#43351A' },
    place: { foreground: '#6FD4D2', background: '#183B3B' },
    general: { foreground: '#D6D2CC', background: darkColors.fill },
    other: { foreground: '#D6D2CC', background: darkColors.fill },
  },
};
