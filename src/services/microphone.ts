import { SAMPLE_RATE_HZ } from '@snapdue/common/transcription';
import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';

/** `samples` is mono PCM. Android may deliver another rate than the requested one. */
export type AudioListener = (samples: Int16Array, sampleRateHz: number) => void;

export interface Microphone {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it is needed and allowed. Resolves with whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Records until `signal` aborts, and resolves once the microphone is off. Rejects if it cannot start. */
  record(onAudio: AudioListener, signal: AbortSignal): Promise<void>;
}

interface DeviceMicrophone extends Microphone {
  /** Resolves once every recording requested so far has ended. */
  waitUntilIdle(): Promise<void>;
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}

async function hasPermission(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).granted;
}

async function streamAudio(onAudio: AudioListener, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE_HZ, channels: 1, encoding: 'int16' });
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
    if (!signal.aborted) onAudio(new Int16Array(data), sampleRate);
  });
  try {
    // `stop` does nothing until `start` has resolved, so an early abort takes effect after it.
    await stream.start();
    await waitForAbort(signal);
  } finally {
    stream.stop();
    subscription.remove();
    stream.release();
    // The stream leaves the iOS session in measurement mode, which lowers playback volume. Of the modes that
    // expo-audio can set, only one without category options resets it.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  }
}

export function createDeviceMicrophone(): DeviceMicrophone {
  let lastRecording = Promise.resolve();

  return {
    hasPermission,
    // On Android a request can pause the app even when permission is already granted.
    requestPermission: async () =>
      (await hasPermission()) || (await requestRecordingPermissionsAsync()).granted,
    record(onAudio, signal) {
      // Stopping a stream deactivates the shared iOS session, so recordings must not overlap.
      const recording = lastRecording.then(() => streamAudio(onAudio, signal));
      lastRecording = recording.catch(() => undefined);
      return recording;
    },
    waitUntilIdle: () => lastRecording,
  };
}
