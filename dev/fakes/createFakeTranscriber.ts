import type { Transcriber, TranscriptionFailure } from '../../src/api/Transcriber';

export const FAKE_TRANSCRIBER_MODES = ['canned', 'slow', 'dropping', 'unreachable', 'refusing'] as const;

export const WORD_INTERVAL_MS = 200;
const CANNED_TRANSCRIPT = 'remind me to pay the gas bill on friday at six';
const PAST_TIMEOUT_DELAY_MS = 15_000;

interface TranscriptionScript {
  /** Arrives one word at a time, whatever the audio holds. */
  transcript?: string;
  finalDelayMs?: number;
  /** Follows the last word, in place of a final text. */
  failure?: TranscriptionFailure;
}

export function createScriptedTranscriber({
  transcript = '',
  finalDelayMs = WORD_INTERVAL_MS,
  failure,
}: TranscriptionScript): Transcriber {
  const words = transcript.split(' ').filter(Boolean);
  return {
    open({ onPartial, onFinal, onFailure }) {
      const timers = words.map((_, index) =>
        setTimeout(() => onPartial(words.slice(0, index + 1).join(' ')), (index + 1) * WORD_INTERVAL_MS),
      );
      if (failure) timers.push(setTimeout(() => onFailure(failure), (words.length + 1) * WORD_INTERVAL_MS));
      return {
        sendAudio: () => undefined,
        endAudio() {
          if (!failure) timers.push(setTimeout(() => onFinal(transcript), finalDelayMs));
        },
        close: () => timers.forEach((timer) => clearTimeout(timer)),
      };
    },
  };
}

export function createFakeTranscriber(
  mode: (typeof FAKE_TRANSCRIBER_MODES)[number],
  transcript = CANNED_TRANSCRIPT,
): Transcriber {
  switch (mode) {
    case 'canned':
      return createScriptedTranscriber({ transcript });
    case 'slow':
      return createScriptedTranscriber({ transcript, finalDelayMs: PAST_TIMEOUT_DELAY_MS });
    case 'dropping':
      return createScriptedTranscriber({ transcript, failure: 'dropped' });
    case 'unreachable':
      return createScriptedTranscriber({ failure: 'unreachable' });
    case 'refusing':
      return createScriptedTranscriber({ failure: 'busy' });
  }
}
