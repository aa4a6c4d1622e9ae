import { findDurationPhrases } from '../durationPhrases';

function listDurations(text) {
  return findDurationPhrases(text).map(({ durationSec }) => durationSec);
}

describe('findDurationPhrases', () => {
  it.each([
    ['5min', 300],
    ['90 s', 90],
    ['a 20-minute rest', 1200],
    ['Twenty-five Minutes', 1500],
    ['1.5 hours', 5400],
    ['1,5 h', 5400],
    ['1,200 seconds', 1200],
    ['a couple of hours', 7200],
    ['ten more minutes', 600],
    ['2 days', 172_800],
  ])('reads the single term in "%s"', (text, expected) => {
    expect(listDurations(text)).toEqual([expected]);
  });

  it.each([
    ['half an hour', 1800],
    ['a half hour', 1800],
    ['1/2 hour', 1800],
    ['a quarter of an hour', 900],
    ['three quarters of an hour', 2700],
    ['an hour and a half', 5400],
    ['two and a half minutes', 150],
    ['1 1/2 hours', 5400],
    ['a 1/2 hour', 1800],
    ['2½ min', 150],
  ])('reads the fraction in "%s"', (text, expected) => {
    expect(listDurations(text)).toEqual([expected]);
  });

  it.each([
    ['2 hours, 10 minutes and 5 seconds', 7805],
    ['1h30m', 5400],
    ['1h30', 5400],
    ['two minutes thirty', 150],
  ])('adds the descending units of "%s"', (text, expected) => {
    expect(listDurations(text)).toEqual([expected]);
  });

  it.each(['3-4 minutes', '3 – 4 mins', 'three to four minutes', '3 or 4 min'])(
    'takes the lower bound of the range "%s" and marks it approximate',
    (text) => {
      expect(findDurationPhrases(text)).toEqual([
        { start: 0, end: text.length, durationSec: 180, isApproximate: true },
      ]);
    },
  );

  it('returns separate durations with their character ranges', () => {
    const text = 'Boil 4 min, then stand for 1 minute.';

    const phrases = findDurationPhrases(text).map(({ start, end }) => text.slice(start, end));

    expect(phrases).toEqual(['4 min', '1 minute']);
  });

  it.each(['six a m', '500 ml', '2 small eggs', 'gate B12 h', 'at 6:30 h', 'an hourly rate'])(
    'finds no duration in "%s"',
    (text) => {
      expect(listDurations(text)).toEqual([]);
    },
  );
});
