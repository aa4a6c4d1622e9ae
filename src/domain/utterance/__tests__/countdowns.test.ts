import { parseAtReferenceTime as parse } from './parseAtReferenceTime';

describe('countdowns', () => {
  it.each([
    ['could you begin a nineteen minute countdown', 1140],
    ['timer for an hour and a half', 5400],
    ['5min', 300],
    ['in 10 minutes', 600],
    ['give me eleven minutes', 660],
    ['tell me when it has been six minutes', 360],
    ['i want a second timer for 4 minutes', 240],
    ['start a twenty second timer', 20],
    ['add a 9 minute timer', 540],
    ['i was wondering if you could get a timer going for 14 minutes', 840],
  ])('reads "%s" as a countdown with no label', (text, durationSec) => {
    expect(parse(text)).toEqual({ kind: 'countdown', durationSec, uncertainFields: [] });
  });

  it.each([
    ['tea, three minutes', 'Tea', 'tea'],
    ['start a laundry timer for 50 minutes', 'Laundry', 'laundry'],
    ["i'm going to meditate for ten minutes", 'Meditate', 'meditation'],
    ['timer for an hour and a half of the rice', 'Rice', 'rice'],
    ['4 minute timer for the ramen please', 'Ramen', 'noodles'],
  ])('takes the label and built-in type from "%s"', (text, label, typeId) => {
    expect(parse(text)).toMatchObject({ kind: 'countdown', label, typeId });
  });

  it('keeps a timer that mentions a reminder as a countdown', () => {
    expect(parse('set a timer for 5 minutes to remind me to remove the tray')).toMatchObject({
      kind: 'countdown',
      label: 'Remove the tray',
    });
  });

  it('makes a countdown of a delay that a reminder time cannot hold', () => {
    expect(parse('remind me in 45 seconds to stir')).toMatchObject({ kind: 'countdown', durationSec: 45 });
  });

  it.each([
    ['set a timer for ten', 600],
    ['timer 1:30', 90],
    ['boil the eggs 6-7 minutes', 360],
  ])('flags the inexact length in "%s"', (text, durationSec) => {
    expect(parse(text)).toMatchObject({ durationSec, uncertainFields: ['durationSec'] });
  });

  it.each([
    ['set a timer for to minutes', 120],
    ['set a timer four ten minutes', 600],
    ['timer for twenty for minutes', 1440],
    ['start a for minute timer', 240],
    ['timer for an our and a half', 5400],
  ])('corrects the homophone in "%s"', (text, durationSec) => {
    expect(parse(text)).toEqual({ kind: 'countdown', durationSec, uncertainFields: [] });
  });

  it.each(['timer for 73 hours', 'timer for 0 minutes'])('creates nothing for the length in "%s"', (text) => {
    expect(parse(text).kind).toBe('none');
  });
});
