import {
  createDelayedRecognizer,
  createFakeRecognizer as createModeRecognizer,
} from '../../dev/fakes/createFakeRecognizer';

export const RECOGNITION_DELAY_MS = 1500;

function recordCalls(recognizer) {
  return { recognize: jest.fn(recognizer.recognize) };
}

/** `mode` is canned, slow, unreachable, refusing or invalid. */
export function createFakeRecognizer(mode = 'canned') {
  return recordCalls(createModeRecognizer(mode));
}

/** Answers every request with `outcome`: a response body, raw text, or a RecognitionError. */
export function createRecognizerAnswering(outcome) {
  const isBody = typeof outcome !== 'string' && !(outcome instanceof Error);
  return recordCalls(
    createDelayedRecognizer(isBody ? JSON.stringify(outcome) : outcome, RECOGNITION_DELAY_MS),
  );
}
