import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  countdown: 'hourglass',
  pickup: 'cube',
  place: 'location',
  travel: 'airplane',
  food: 'restaurant',
  medicine: 'medkit',
  bill: 'receipt',
  general: 'notifications',
  other: 'bookmark',
};
