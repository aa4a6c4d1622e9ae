export type TranscriptionFailure = 'unreachable' | 'dropped' | 'busy' | 'unavailable';

/** A transcription ends with one call of `onFinal` or `onFailure`. Nothing is called during `open`. */
export interface TranscriptionListener {
  /** `text` is everything recognised so far, and replaces the previous partial. */
  onPartial(text: string): void;
  onFinal(text: string): void;
  onFailure(failure: TranscriptionFailure): void;
}

export interface Transcription {
  /** `samples` is mono PCM at SAMPLE_RATE_HZ. */
  sendAudio(samples: Int16Array): void;
  /** Requests the final text. */
  endAudio(): void;
  /** Abandons the transcription. The listener is not called again. */
  close(): void;
}

export interface Transcriber {
  open(listener: TranscriptionListener): Transcription;
}
