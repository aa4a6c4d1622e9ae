import { TEST_NOW } from '../../../../test/buildRecords';
import { splitTranscript } from '../splitTranscript';

it('marks timing phrases at both ends of the text', () => {
  expect(splitTranscript('Tomorrow call Sam at five', TEST_NOW, 'en-GB')).toEqual([
    { text: 'Tomorrow', isTiming: true },
    { text: ' call Sam ', isTiming: false },
    { text: 'at five', isTiming: true },
  ]);
});

it('keeps text without timing as one segment', () => {
  expect(splitTranscript('Call Sam', TEST_NOW, 'en-GB')).toEqual([{ text: 'Call Sam', isTiming: false }]);
});
