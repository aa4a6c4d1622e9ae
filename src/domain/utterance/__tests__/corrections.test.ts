import { parseAtReferenceTime as parse } from './parseAtReferenceTime';

describe('a correction word', () => {
  it.each([
    ['on friday no wait saturday', { date: '2027-03-13' }],
    ['at 5pm, sorry, I mean at 6pm', { time: '18:00' }],
    ['friday at 5pm no saturday no wait sunday', { date: '2027-03-14', time: '17:00' }],
  ])('replaces the earlier phrase in "%s"', (phrase, expected) => {
    expect(parse(`remind me ${phrase} to mow`)).toMatchObject({
      title: 'Mow',
      uncertainFields: [],
      ...expected,
    });
  });

  it.each([
    ['tomorrow at 9am to wait at 3pm for the courier', 'Wait at 3pm for the courier', '09:00'],
    ['at 5pm to say sorry tomorrow', 'Say sorry', '17:00'],
  ])('is part of the subject in "%s"', (phrase, title, time) => {
    expect(parse(`remind me ${phrase}`)).toMatchObject({ title, date: '2027-03-11', time });
  });

  it('leaves a later time in the subject', () => {
    expect(parse('remind me at 5pm no 6pm to prepare my 8pm call')).toMatchObject({
      title: 'Prepare my 8pm call',
      time: '18:00',
    });
  });
});
