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
    'move the dentist to 4 pm',
    'push lunch on friday to 2',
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
    'book a cheap flight to oslo on friday',
    "i'd like to reserve a table for two tonight",
    'get me an uber at 5',
    'i need a cab in 20 minutes',
    'order a large pizza for 7 pm',
    'turn the porch lights off in 5 minutes',
    'at 6 pm set the thermostat to 70',
    'run the fan for 20 minutes',
    'put on some music for an hour',
  ])('rejects "%s", a command for a general assistant', (text) => {
    expect(parse(text)).toEqual({ kind: 'none', uncertainFields: [] });
  });

  it.each([
    'remind me to book a flight on friday',
    'i have to book a flight on friday',
    'book club on thursday',
    'book a dentist appointment tomorrow',
    'book a car service on friday',
    'order coffee beans on friday',
    'find a gift for the train fan tomorrow',
    'taxi to the airport tomorrow at 6 am',
    'play rehearsal on friday',
    'buy rain boots tomorrow',
    'on friday print the recipe',
  ])('accepts the task "%s", which shares words with such a command', (text) => {
    expect(parse(text).kind).toBe('reminder');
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
    'change the sheets on sunday at 9',
    'move the car at 8 am tomorrow',
    'status report due friday',
    'resume due friday',
    'check the oven in 10 minutes',
    'add friday to my calendar as sports day',
  ])('accepts the task "%s", which opens like a question or a change', (text) => {
    expect(parse(text).kind).toBe('reminder');
  });
});
