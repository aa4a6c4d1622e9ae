import { RecognitionError, type Recognizer } from '../../src/api/Recognizer';

export const FAKE_RECOGNIZER_MODES = ['canned', 'slow', 'unreachable', 'refusing', 'invalid'] as const;

const CANNED_BODY = '{"kind":"pickup","fields":{"carrier":"SF","code":"A-4821","pointName":"Locker 12"}}';
// A reminder without a date fails validation.
const INVALID_BODY = '{"kind":"reminder","fields":{"title":"Gas bill","category":"bill"}}';
const TYPICAL_DELAY_MS = 1500;
const PAST_TIMEOUT_DELAY_MS = 45_000;

/** Returns a recognizer that resolves with `outcome`, or rejects with it, after `delayMs`. */
export function createDelayedRecognizer(
  outcome: string | RecognitionError,
  delayMs = TYPICAL_DELAY_MS,
): Recognizer {
  return {
    recognize: ({ signal, onUploadProgress }) =>
      new Promise((resolve, reject) => {
        onUploadProgress(1);
        const timer = setTimeout(
          () => (typeof outcome === 'string' ? resolve(outcome) : reject(outcome)),
          delayMs,
        );
        signal.addEventListener('abort', () => {
          clearTimeout(timer);
          reject(new RecognitionError('cancelled'));
        });
      }),
  };
}

export function createFakeRecognizer(mode: (typeof FAKE_RECOGNIZER_MODES)[number]): Recognizer {
  switch (mode) {
    case 'canned':
      return createDelayedRecognizer(CANNED_BODY);
    case 'slow':
      return createDelayedRecognizer(CANNED_BODY, PAST_TIMEOUT_DELAY_MS);
    case 'unreachable':
      return createDelayedRecognizer(new RecognitionError('unreachable'));
    case 'refusing':
      return createDelayedRecognizer(new RecognitionError('busy'));
    case 'invalid':
      return createDelayedRecognizer(INVALID_BODY);
  }
}
