import { parseAtReferenceTime as parse } from './parseAtReferenceTime';

describe('text that creates nothing', () => {
  it.each([
    'when is my haircut on friday',
    'have i got anything at 3 tomorrow',
    'will it snow on sunday',
    'remind me what i planned for tomorrow',
    "i'd like to hear my schedule for friday",
    'time left on the 8 minute timer',
    'lunch tomorrow?',
    'the when is my haircut on friday',
  ])('rejects the question "%s"', (text) => {
    expect(parse(text)).toEqual({ kind: 'none', uncertainFields: [] });
  });

  it.each([
    'please turn off my 7am alarm',
    'move the dentist to friday',
    'add 5 minutes to the timer',
    'take pottery on friday off the calendar',
    "don't remind me tomorrow at 5",
    'the rehearsal tomorrow is cancelled',
    'remind me to call at 5 pm never mind',
  ])('rejects the cancellation or change "%s"', (text) => {
    expect(parse(text)).toEqual({ kind: 'none', uncertainFields: [] });
  });

  it.each([
    'i went swimming on monday',
    'the film was two hours long',
    "it's a lovely day today",
    'see you tomorrow',
    'wait a minute',
    'play some jazz at 5',
  ])('rejects the remark "%s"', (text) => {
    expect(parse(text)).toEqual({ kind: 'none', uncertainFields: [] });
  });

  it.each([
    '',
    'remind me',
    'remind me tomorrow',
    'tomorrow at five',
    'start a timer',
    'alarm for tomorrow morning',
  ])('rejects the thin request "%s"', (text) => {
    expect(parse(text)).toEqual({ kind: 'none', uncertainFields: [] });
  });

  it.each([
    ['remind me to sharpen the knives', 'Sharpen the knives'],
    ['start a timer for the dough', 'Dough'],
  ])('returns the subject of "%s" for the manual form', (text, title) => {
    expect(parse(text)).toMatchObject({ kind: 'none', title });
  });

  it.each([
    'do the dishes at 5',
    'change the sheets on sunday',
    'check the oven in 10 minutes',
    'add friday to my calendar as sports day',
  ])('accepts the task "%s", which opens like a question or a change', (text) => {
    expect(parse(text).kind).toBe('reminder');
  });
});
