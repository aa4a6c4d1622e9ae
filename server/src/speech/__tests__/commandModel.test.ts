import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { ANY_WORD, formatArpaModel } from '../commandModel/arpa';
import { buildCommandModel } from '../commandModel/commandModel';
import { sampleSentences, splitPhrases } from '../commandModel/grammar';
import { parseArpaEntries } from './parseArpaEntries';

function sampleTexts(grammar, sentenceCount = 200) {
  return sampleSentences(grammar, 'start', sentenceCount).map((words) => words.join(' '));
}

describe('splitPhrases', () => {
  it('splits at commas and line breaks', () => {
    assert.deepEqual(splitPhrases('\n  green tea, rice\n  nap\n'), ['green tea', 'rice', 'nap']);
  });
});

describe('sampleSentences', () => {
  it('expands choices, optional parts and rule references', () => {
    const texts = sampleTexts({ start: ['(call|text) [my] {person}'], person: ['dad'] });

    assert.deepEqual(new Set(texts), new Set(['call dad', 'call my dad', 'text dad', 'text my dad']));
  });

  it('draws alternatives in proportion to their weights', () => {
    const texts = sampleTexts({ start: ['3: tea', 'rice'] }, 4000);

    assert.ok(Math.abs(texts.filter((text) => text === 'tea').length - 3000) < 100);
  });

  it('returns the same sentences on every call', () => {
    const grammar = { start: ['(a|b|c) (d|e|f)'] };

    assert.deepEqual(sampleTexts(grammar), sampleTexts(grammar));
  });

  it('names a rule that does not exist', () => {
    assert.throws(() => sampleTexts({ start: ['{tsak}'] }), /no rule named "tsak"/);
  });
});

describe('formatArpaModel', () => {
  const arpa = formatArpaModel(
    ['call dad today', 'call mom', `call ${ANY_WORD} today`, 'call dad'].map((text) => text.split(' ')),
  );
  const entries = parseArpaEntries(arpa);

  it('declares the count of entries of each order', () => {
    assert.ok(arpa.startsWith('\\data\\\nngram 1=6\nngram 2=7\nngram 3=6\n'));
    assert.equal(entries.size, 6 + 7 + 6);
  });

  it('interpolates a trigram with its bigram', () => {
    const expectedProbability = 0.7 * (1 / 2) + 0.3 * entries.get('dad today');

    assert.ok(Math.abs(entries.get('call dad today') - expectedProbability) < 1e-3);
  });

  it('gives unigram probability to the words that follow an unknown word', () => {
    assert.ok(entries.get('today') > 0.99);
    assert.ok(entries.get('call') < 0.001);
  });

  it('leaves the unknown word out of the model', () => {
    assert.ok(!arpa.includes(ANY_WORD));
  });
});

describe('buildCommandModel', () => {
  it('holds only plain words, so every bracket in the phrase lists is balanced', () => {
    const words = [...parseArpaEntries(buildCommandModel()).keys()].filter((ngram) => !ngram.includes(' '));

    assert.deepEqual(words.filter((word) => !/^[a-z']+$/.test(word)).sort(), ['</s>', '<s>']);
  });
});
