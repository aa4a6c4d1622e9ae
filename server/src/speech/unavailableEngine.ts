import type { SpeechEngine } from './SpeechEngine';

/** Refuses every session, so that the server runs without a speech engine. */
export function createUnavailableEngine(unavailableReason: string): SpeechEngine {
  return {
    name: 'none',
    unavailableReason,
    openSession() {
      throw new Error(unavailableReason);
    },
    close: () => Promise.resolve(),
  };
}
