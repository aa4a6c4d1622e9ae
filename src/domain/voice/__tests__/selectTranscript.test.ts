import { selectTranscript } from '../selectTranscript';

const PARTIAL_TEXTS = ['Set a timer', 'Set a timer for ten'];

const selectFor = (finalText) =>
  selectTranscript(PARTIAL_TEXTS, finalText, new Date(2027, 2, 10, 10), 'en-GB');

it.each([
  ['one stray word', 'Set a timer for ten they'],
  ['two stray words', 'Set a timer for ten in a'],
])('keeps the partial request when the final text adds %s', (_title, finalText) => {
  expect(selectFor(finalText)).toBe('Set a timer for ten');
});

it.each([
  ['is a request', 'Set a timer for ten hours'],
  ['differs in an earlier word', 'Get a tire for ten they'],
  ['adds several words', 'Set a timer for ten grams of rice'],
  ['cancels the request', 'Set a timer for ten never mind'],
  ['is empty', ''],
])('keeps a final text that %s', (_title, finalText) => {
  expect(selectFor(finalText)).toBe(finalText);
});
