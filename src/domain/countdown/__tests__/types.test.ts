import { buildCountdownType } from '../../../../test/buildRecords';
import { listUnitAlternatives } from '../listUnitAlternatives';
import { buildCountdownType as buildFromDraft, findLastEmoji } from '../typeDraft';
import { listCountdownTypes, listHabits } from '../types';

describe('listCountdownTypes', () => {
  it('lists the seven built-in types before the custom ones', () => {
    const ids = listCountdownTypes([buildCountdownType({ id: 'eggs' })]).map(({ id }) => id);

    expect(ids).toEqual(['noodles', 'meditation', 'tea', 'laundry', 'rice', 'focus', 'nap', 'eggs']);
  });

  it('takes only the usage of a built-in type from storage', () => {
    const types = listCountdownTypes([buildCountdownType({ id: 'tea', useCount: 4, lastDurationSec: 240 })]);

    expect(types[2]).toMatchObject({ builtIn: true, emoji: '🍵', useCount: 4, lastDurationSec: 240 });
  });
});

describe('listHabits', () => {
  const listUseCounts = (useCounts) =>
    listHabits(useCounts.map((useCount) => buildCountdownType({ useCount }))).map(({ useCount }) => useCount);

  it('keeps the three most used types', () => {
    expect(listUseCounts([2, 9, 4, 7])).toEqual([9, 7, 4]);
  });

  it('leaves out a type that was used once', () => {
    expect(listUseCounts([1, 2])).toEqual([2]);
  });
});

describe('a custom type', () => {
  const draft = { name: ' Eggs ', emoji: '🥚', quickDurationsSec: [420, 360, 420] };

  it('stores its durations sorted and without repeats', () => {
    expect(buildFromDraft('eggs', draft).quickDurationsSec).toEqual([360, 420]);
  });

  it.each([{ name: '  ' }, { quickDurationsSec: [0] }, { quickDurationsSec: [72 * 3600 + 1] }])(
    'is refused with %j',
    (changes) => {
      expect(buildFromDraft('eggs', { ...draft, ...changes })).toBeUndefined();
    },
  );

  it.each([
    ['🥚🍕', '🍕'],
    ['🥚👩🏽‍🍳', '👩🏽‍🍳'],
    ['🥚🇬🇧', '🇬🇧'],
    ['🥚a', '🥚'],
    ['12', undefined],
  ])('takes its emoji from the input %s', (text, expected) => {
    expect(findLastEmoji(text)).toBe(expected);
  });
});

it.each([
  [85, [85, 5100]],
  [5100, [85, 5100]],
  [720, [12, 720, 43_200]],
])('listUnitAlternatives offers each reading of %d s', (durationSec, expected) => {
  expect(listUnitAlternatives(durationSec)).toEqual(expected);
});
