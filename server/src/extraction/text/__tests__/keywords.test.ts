import assert from 'node:assert/strict';
import { it } from 'node:test';
import { findKeywords } from '../keywords';

const KEYWORDS = ['code', 'gate', 'gate closes', 'best before', 'service no', 'sos', '车次'];

const CASES: [title: string, text: string, expectedTexts: string[]][] = [
  ['a digit in place of a letter', 'Your c0de', ['c0de']],
  ['a keyword without its spaces', 'XBESTBEFORE12', ['BESTBEFORE']],
  ['one wrong letter in a long keyword', 'best bcfore', ['best bcfore']],
  ['a traditional form', '車次 826', ['車次']],
  ['the longer of two keywords', 'Gate closes 10:00', ['Gate closes']],
  ['no short keyword inside a word', 'Investigate the barcodes', []],
  ['no keyword in a number', 'Room 505', []],
  ['no keyword that takes a digit of its value', 'Service 040', []],
  ['no keyword across a line break', 'best\nbefore', []],
];

for (const [title, text, expectedTexts] of CASES) {
  it(`matches ${title}`, () => {
    const matchedTexts = findKeywords(text, KEYWORDS).map(({ start, end }) => text.slice(start, end));

    assert.deepEqual(matchedTexts, expectedTexts);
  });
}
