import type { AnalysisFailure } from '../domain/analysis';

export interface RecognitionRequest {
  imageUri: string;
  locale: string;
  /** The device's wall-clock time, `YYYY-MM-DDTHH:mm`. */
  capturedAt: string;
  signal: AbortSignal;
  onUploadProgress(fraction: number): void;
}

export interface Recognizer {
  /** Resolves with the response body, not yet validated. Rejects with a RecognitionError. */
  recognize(request: RecognitionRequest): Promise<string>;
}

export class RecognitionError extends Error {
  readonly failure: AnalysisFailure;

  constructor(failure: AnalysisFailure, options?: ErrorOptions) {
    super(`Recognition failed: ${failure}`, options);
    this.failure = failure;
  }
}
