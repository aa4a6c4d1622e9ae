import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTranslation } from '../../hooks/useTranslation';
import { MOTION_DURATION_MS, RADIUS } from '../../theme/spacing';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';

const MAX_HALO_SIZE = 152;
const HALO_TO_WINDOW_RATIO = 0.2;
const DISC_TO_HALO_RATIO = 0.74;
const RESTING_HALO_SCALE = 0.86;

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

export type MicrophoneButtonState = 'disabled' | 'ready' | 'listening' | 'cancelPending' | 'finishing';

interface MicrophoneButtonProps {
  state: MicrophoneButtonState;
  holdHandlers: ViewProps;
  /** A screen reader's double tap, which starts or stops the recording. */
  onActivate(): void;
}

export function MicrophoneButton({ state, holdHandlers, onActivate }: MicrophoneButtonProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const size = Math.min(MAX_HALO_SIZE, useWindowDimensions().height * HALO_TO_WINDOW_RATIO);
  const discSize = size * DISC_TO_HALO_RATIO;
  const isCancelPending = state === 'cancelPending';
  const isRecording = state === 'listening' || isCancelPending;
  const isEnabled = isRecording || state === 'ready';
  const haloScale = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(isRecording ? 1 : RESTING_HALO_SCALE, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  // VoiceOver reports a double tap through onAccessibilityTap, and TalkBack as the "activate" action.
  const handlers = { ...holdHandlers, onAccessibilityTap: onActivate, onAccessibilityAction: onActivate };

  return (
    <View
      accessible
      role="button"
      aria-label={t(isRecording ? 'voice.stopRecording' : 'voice.startRecording')}
      aria-disabled={!isEnabled}
      accessibilityActions={ACTIVATE_ACTIONS}
      style={[styles.centred, { width: size, height: size }, state === 'disabled' && styles.disabled]}
      {...(isEnabled && handlers)}
    >
      <Animated.View style={[styles.halo, isCancelPending && styles.cancelHalo, haloScale]} />
      <View
        aria-hidden
        style={[
          styles.centred,
          styles.disc,
          isCancelPending && styles.cancelDisc,
          { width: discSize, height: discSize },
        ]}
      >
        {state === 'finishing' ? (
          <ActivityIndicator size="large" color={colors.onAccent} />
        ) : (
          <Icon
            name={isCancelPending ? 'close' : 'mic'}
            size={Math.round(discSize * 0.4)}
            color={isCancelPending ? 'onInverse' : 'onAccent'}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  halo: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, backgroundColor: colors.selection },
  disc: { borderRadius: RADIUS.pill, backgroundColor: colors.accent, pointerEvents: 'none' },
  cancelHalo: { backgroundColor: colors.fill },
  cancelDisc: { backgroundColor: colors.inverse },
}));
