import { CARDINAL_WORDS_PATTERN, ORDINAL_WORDS_PATTERN, parseNumber } from '../numberWords';

describe('number words', () => {
  it.each([
    ['seven', 7],
    ['Seventeen', 17],
    ['seventy', 70],
    ['forty-five', 45],
    ['twentyfive', 25],
    ['a hundred and twenty', 120],
    ['three hundred six', 306],
  ])('matches and parses the cardinal "%s"', (phrase, expected) => {
    expect(phrase).toMatch(new RegExp(`^${CARDINAL_WORDS_PATTERN}$`, 'i'));
    expect(parseNumber(phrase)).toBe(expected);
  });

  it.each([
    ['third', 3],
    ['twelfth', 12],
    ['twentieth', 20],
    ['thirty first', 31],
  ])('matches and parses the ordinal "%s"', (phrase, expected) => {
    expect(phrase).toMatch(new RegExp(`^${ORDINAL_WORDS_PATTERN}$`));
    expect(parseNumber(phrase)).toBe(expected);
  });

  it.each([
    ['21st', 21],
    ['1.5', 1.5],
  ])('parses the digits "%s"', (phrase, expected) => {
    expect(parseNumber(phrase)).toBe(expected);
  });
});
