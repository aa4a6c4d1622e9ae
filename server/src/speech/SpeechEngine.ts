/** One utterance. The caller awaits each call before the next, and always ends with `release`. */
export interface SpeechSession {
  /** Takes 16 kHz mono int16 little-endian PCM and resolves with the whole transcript so far. */
  acceptAudio(pcm: Uint8Array): Promise<string>;
  /** Resolves with the final transcript, which is empty when no word was recognised. */
  finish(): Promise<string>;
  /** Frees the session's decoder. Called once, in any state, including during a pending call. */
  release(): void;
}

export interface SpeechEngine {
  readonly name: 'pocketsphinx' | 'vosk' | 'none';
  /** One line for the operator that names what is missing. Set only when `name` is 'none'. */
  readonly unavailableReason?: string;
  /** Throws EngineBusyError when every decoder is in use. */
  openSession(): SpeechSession;
  close(): Promise<void>;
}

export class EngineBusyError extends Error {
  constructor(decoderCount: number) {
    super(`all ${decoderCount} speech decoders are in use`);
  }
}
