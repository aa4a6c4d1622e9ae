import { createFakeTranscriber as createModeTranscriber } from '../../dev/fakes/createFakeTranscriber';

/** `mode` is canned, slow, dropping, unreachable or refusing. `transcriptions` records the calls of each. */
export function createFakeTranscriber(mode = 'canned', transcript = undefined) {
  const transcriber = createModeTranscriber(mode, transcript);
  const transcriptions = [];
  return {
    transcriptions,
    open(listener) {
      const { sendAudio, endAudio, close } = transcriber.open(listener);
      transcriptions.push({
        sendAudio: jest.fn(sendAudio),
        endAudio: jest.fn(endAudio),
        close: jest.fn(close),
      });
      return transcriptions.at(-1);
    },
  };
}
