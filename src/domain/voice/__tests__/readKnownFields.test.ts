import { TEST_NOW } from '../../../../test/buildRecords';
import { readKnownFields } from '../readKnownFields';

it.each([
  ['a timer', 'tea three minutes', { durationSec: 180, typeId: 'tea' }],
  [
    'a reminder',
    'pay the gas bill on friday at six',
    { date: '2027-03-12', time: '18:00', category: 'bill' },
  ],
  ['a date that has no subject yet', 'remind me on friday', { date: '2027-03-12' }],
  ['a subject that has no date yet', 'remind me to call Sam', { title: 'Call Sam' }],
])('reads %s', (_, text, expected) => {
  expect(readKnownFields(text, TEST_NOW, 'en-GB').fields).toMatchObject(expected);
});

it.each(['', 'what is the weather tomorrow'])('reads nothing from "%s"', (text) => {
  expect(readKnownFields(text, TEST_NOW, 'en-GB').fields).toEqual({});
});
