import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { TONE_ICONS, type IconName } from '../../theme/icons';
import { useTheme } from '../../theme/useTheme';

export const TILE_SIZE = 40;
export const TILE_RADIUS_RATIO = 0.3;

interface IconTileProps {
  tone: Tone;
  icon?: IconName;
  size?: number;
}

export function IconTile({ tone, icon = TONE_ICONS[tone], size = TILE_SIZE }: IconTileProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: background }]}>
      <Ionicons name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
