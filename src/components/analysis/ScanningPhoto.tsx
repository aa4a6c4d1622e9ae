import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS } from '../../theme/spacing';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Photo } from '../photo/Photo';

const SWEEP_DURATION_MS = 1800;
const BEAM_HEIGHT = 120;

/** The photo under a line that sweeps down it. With reduced motion, Reanimated leaves the line out of view. */
export function ScanningPhoto({ uri }: { uri: string }): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);
  const sweep = useSharedValue(0);
  useEffect(() => sweep.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1)), [sweep]);
  const beamPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: sweep.get() * (height + BEAM_HEIGHT) - BEAM_HEIGHT }],
  }));

  return (
    <View style={styles.frame} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Photo uri={uri} label={t('common.sourcePhoto')} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.beam, beamPosition]}>
        <LinearGradient colors={[colors.scanStart, colors.scanEnd]} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, minHeight: 160, maxHeight: 440, borderRadius: RADIUS.photo, overflow: 'hidden' },
  beam: { height: BEAM_HEIGHT, borderBottomWidth: 3, borderBottomColor: colors.onMedia },
}));
