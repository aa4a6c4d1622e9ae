import { findTimingRanges } from '../findTimingRanges';
import { REFERENCE_TIME } from './parseAtReferenceTime';

function listTimingTexts(text) {
  return findTimingRanges(text, REFERENCE_TIME, 'en-US').map(({ start, end }) => text.slice(start, end));
}

describe('findTimingRanges', () => {
  it('covers the repeat and the time, in order', () => {
    expect(listTimingTexts('at six thirty walk the dog every monday')).toEqual([
      'at six thirty',
      'every monday',
    ]);
  });

  it('covers the length of a timer', () => {
    expect(listTimingTexts('tea, three minutes')).toEqual(['three minutes']);
  });

  it('indexes the original text where normalization changed its length', () => {
    expect(listTimingTexts('  um “Zoë”  🎂 tmrw   at to p. m. please')).toEqual(['tmrw', 'at to p. m.']);
  });

  it('leaves out numbers and durations that belong to the title', () => {
    expect(listTimingTexts('Read The 9/11 Report for 20 minutes tomorrow')).toEqual(['tomorrow']);
  });

  it('finds nothing in a question', () => {
    expect(listTimingTexts('what is on tomorrow')).toEqual([]);
  });
});
