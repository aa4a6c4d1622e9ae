import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

type HapticKind = 'tap' | 'success' | 'warning';

export interface Feedback {
  playHaptic(kind: HapticKind): void;
  playChime(): Promise<void>;
}

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createDeviceFeedback(): Feedback {
  let chimePlayer: AudioPlayer | undefined;

  return {
    playHaptic: (kind) => void HAPTICS[kind](),
    async playChime() {
      // Like the system's timer, the chime sounds with the ringer off and does not stop the user's music.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      chimePlayer ??= createAudioPlayer(require('../../assets/sounds/times-up.wav'));
      await chimePlayer.seekTo(0);
      chimePlayer.play();
    },
  };
}
