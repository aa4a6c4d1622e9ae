import { parseAtReferenceTime as parse } from './parseAtReferenceTime';

describe('repeats', () => {
  it.each([
    ['every evening at seven', { repeat: 'daily', date: '2027-03-10', time: '19:00' }],
    ['daily at 8 am', { repeat: 'daily', date: '2027-03-11', time: '08:00' }],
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

  it('does not take an adjective of the subject for a repeat', () => {
    expect(parse('send the monthly report tomorrow')).toMatchObject({
      title: 'Send the monthly report',
      repeat: 'none',
    });
  });
});
