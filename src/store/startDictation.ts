import { MAX_AUDIO_SEC, SAMPLE_RATE_HZ } from '@snapdue/common/transcription';
import type { TranscriptionFailure } from '../api/Transcriber';
import { computeLevel } from '../domain/audio/computeLevel';
import { resample } from '../domain/audio/resample';
import type { Services } from '../services/Services';

const FINAL_TIMEOUT_MS = 10_000;

export type DictationFailure = TranscriptionFailure | 'timeout' | 'microphoneError';

interface DictationListener {
  onLevel(level: number): void;
  onPartial(text: string): void;
  /** The microphone is off, and the final text is pending. */
  onAudioEnd(): void;
  onFinal(text: string): void;
  onFailure(failure: DictationFailure): void;
}

export interface Dictation {
  /** Stops the microphone and requests the final text. */
  finish(): void;
  /** Stops the microphone. The listener is not called again. */
  abort(): void;
}

/** Streams the microphone to the transcriber, for at most MAX_AUDIO_SEC. Every outcome stops the microphone. */
export function startDictation(
  { microphone, transcriber }: Services,
  listener: DictationListener,
): Dictation {
  const recording = new AbortController();
  let remainingSampleCount = MAX_AUDIO_SEC * SAMPLE_RATE_HZ;
  let finalTimer: ReturnType<typeof setTimeout> | undefined;

  const transcription = transcriber.open({
    onPartial: listener.onPartial,
    onFinal(text) {
      abort();
      listener.onFinal(text);
    },
    onFailure: fail,
  });

  function abort(): void {
    recording.abort();
    transcription.close();
    clearTimeout(finalTimer);
  }

  function fail(failure: DictationFailure): void {
    abort();
    listener.onFailure(failure);
  }

  function finish(): void {
    if (recording.signal.aborted) return;
    recording.abort();
    finalTimer = setTimeout(() => fail('timeout'), FINAL_TIMEOUT_MS);
    listener.onAudioEnd();
    transcription.endAudio();
  }

  function sendAudio(input: Int16Array, sampleRateHz: number): void {
    const samples = resample(input, sampleRateHz, SAMPLE_RATE_HZ).subarray(0, remainingSampleCount);
    remainingSampleCount -= samples.length;
    transcription.sendAudio(samples);
    listener.onLevel(computeLevel(samples));
    if (remainingSampleCount === 0) finish();
  }

  microphone.record(sendAudio, recording.signal).catch(() => {
    if (!recording.signal.aborted) fail('microphoneError');
  });
  return { finish, abort };
}
