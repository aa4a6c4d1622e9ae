import { parseAtReferenceTime as parse } from './parseAtReferenceTime';

describe('repeats', () => {
  it.each([
    ['every evening at seven', { repeat: 'daily', date: '2027-03-10', time: '19:00' }],
    ['daily at 8 am', { repeat: 'daily', date: '2027-03-11', time: '08:00' }],
    ['daily 8:30am', { repeat: 'daily', time: '08:30' }],
    ['everyday at 8 am', { repeat: 'daily', time: '08:00' }],
    ['on mondays', { repeat: 'weekly', date: '2027-03-15' }],
    ['every wednesday at 9 am', { repeat: 'weekly', date: '2027-03-17' }],
    ['once a week on friday', { repeat: 'weekly', date: '2027-03-12' }],
    ['on the fifth of each month', { repeat: 'monthly', date: '2027-04-05' }],
    ['on the last day of every month', { repeat: 'monthly', date: '2027-03-31' }],
    ['every day at 8 am for 7 days', { date: '2027-03-11', repeatUntil: '2027-03-17' }],
    ['every day until march 20', { date: '2027-03-10', repeatUntil: '2027-03-20' }],
  ])('reads "%s"', (phrase, expected) => {
    expect(parse(`mist the fern ${phrase}`)).toMatchObject({
      title: 'Mist the fern',
      uncertainFields: [],
      ...expected,
    });
  });

  it.each([
    ['every other week', 'weekly', '2027-03-10'],
    ['every second tuesday', 'weekly', '2027-03-16'],
    ['every monday and thursday', 'weekly', '2027-03-11'],
    ['on weekdays at 6 am', 'daily', '2027-03-11'],
    ['monday through friday', 'daily', '2027-03-10'],
    ['every day except sunday', 'daily', '2027-03-10'],
    ['twice a day', 'daily', '2027-03-10'],
    ['every 2 hours', 'daily', '2027-03-10'],
    ['on the first thursday of every month', 'monthly', '2027-04-01'],
    ['on the 1st and 15th of every month', 'monthly', '2027-03-15'],
    ['1st and 15th of every month', 'monthly', '2027-03-15'],
    ['every first and fifteenth', 'monthly', '2027-03-15'],
    ['monthly on the 1st, 12th and the 20th', 'monthly', '2027-03-12'],
    ['every year on june 3', 'none', '2027-06-03'],
  ])('flags "%s", which a reminder cannot hold, and keeps it in the note', (phrase, repeat, date) => {
    const text = `mist the fern ${phrase}`;

    expect(parse(text)).toMatchObject({
      title: 'Mist the fern',
      repeat,
      date,
      note: text,
      uncertainFields: ['repeat'],
    });
  });

  it('flags a repeat that has no interval', () => {
    expect(parse('set a recurring alarm for 7 am').uncertainFields).toEqual(['repeat']);
  });

  it('flags a month-end repeat that starts before a 31st', () => {
    const item = parse('invoices on the last day of every month', { now: new Date(2027, 3, 2) });

    expect(item).toMatchObject({ date: '2027-04-30', uncertainFields: ['repeat'] });
  });

  it('skips an occurrence whose lead has passed', () => {
    const item = parse('remind me 2 hours before physio every day at 11am');

    expect(item).toMatchObject({ date: '2027-03-11', time: '09:00', uncertainFields: [] });
  });
});

describe('a frequency before a noun', () => {
  it.each(['Send the monthly report', 'Buy a weekday pass'])('is only part of the title in "%s"', (title) => {
    expect(parse(`${title} tomorrow`)).toMatchObject({ title, repeat: 'none', uncertainFields: [] });
  });

  it.each([
    'Cancel monthly subscription',
    'Buy a monthly pass',
    'Submit weekly report',
    'Buy everyday shoes',
    'Book yearly checkup',
  ])('stays in "%s" and flags the repeat without setting it', (title) => {
    expect(parse(`remind me to ${title} on Friday`)).toMatchObject({
      title,
      repeat: 'none',
      uncertainFields: ['repeat'],
    });
  });

  it.each([
    ['daily standup at 9am', 'Daily standup', 'daily'],
    ['schedule a weekly review on monday', 'Weekly review', 'weekly'],
  ])('sets a flagged repeat when it starts the name of the event in "%s"', (text, title, repeat) => {
    expect(parse(text)).toMatchObject({ title, repeat, uncertainFields: ['repeat'] });
  });

  it.each([
    'daily standup every day at 9am',
    'set a daily pill reminder at 9am',
    'remind me daily take pills at 9am',
  ])('leaves the stated repeat of "%s" unflagged', (text) => {
    expect(parse(text)).toMatchObject({ repeat: 'daily', uncertainFields: [] });
  });
});
