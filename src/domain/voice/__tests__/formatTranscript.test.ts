import { formatTranscript } from '../formatTranscript';

it.each([
  [' tea three minutes ', 'Tea three minutes'],
  ["remind me i'm out on friday", "Remind me I'm out on Friday"],
  ['bins on mondays until the third of june', 'Bins on Mondays until the third of June'],
  ['it may rain in two days', 'It may rain in two days'],
  [' ', ''],
])('formats "%s" as "%s"', (transcript, expected) => {
  expect(formatTranscript(transcript)).toBe(expected);
});
