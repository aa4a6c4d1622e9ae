import assert from 'node:assert/strict';
import { it } from 'node:test';
import { buildPage } from '../../__tests__/buildPage';
import { findLabelledValue } from '../labelledValues';
import { groupRows, joinPhrases, joinWrappedLines } from '../layout';

const SEAT_LABELS = ['seat'];

function listTexts(lines: { text: string }[]) {
  return lines.map(({ text }) => text);
}

function buildLine(text: string, left: number, top: number) {
  return { text, confidence: 1, box: { left, top, width: 100, height: 30 } };
}

it('keeps a row together when it slopes', () => {
  const lines = [
    buildLine('c', 400, 20),
    buildLine('a', 0, 0),
    buildLine('b', 200, 10),
    buildLine('d', 0, 40),
  ];

  assert.deepEqual(listTexts(groupRows(lines)), ['a b c', 'd']);
});

it('joins wrapped lines with a space in English and without one in Chinese', () => {
  const { lines } = buildPage('see you\nsoon\n\n\n请凭取\n件码');

  assert.deepEqual(listTexts(joinWrappedLines(lines)), ['see you soon', '请凭取件码']);
});

it('rejoins a phrase that was split into boxes, and leaves a distant column apart', () => {
  const lines = [buildLine('2027 08', 0, 0), buildLine('15', 105, 2), buildLine('L42', 400, 0)];

  assert.deepEqual(listTexts(joinPhrases({ width: 600, height: 100, lines }).lines), ['2027 08 15', 'L42']);
});

for (const [position, layout] of Object.entries({
  after: 'Seat: 14A',
  beside: 'Seat      14A\nGate      22',
  below: 'Gate   Seat   Zone\n22     14A    3',
})) {
  it(`finds a value ${position} its label`, () => {
    assert.equal(
      findLabelledValue(buildPage(layout), SEAT_LABELS, (text) => /^\d+[A-F]?/.exec(text)?.[0]),
      '14A',
    );
  });
}

it('drops the characters that two overlapping boxes share', () => {
  const lines = [buildLine('BB 04/', 0, 0), buildLine('4/2029', 66, 0)];

  assert.deepEqual(listTexts(joinPhrases({ width: 600, height: 100, lines }).lines), ['BB 04/2029']);
});
