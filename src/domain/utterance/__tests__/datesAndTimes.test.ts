import { parseAtReferenceTime as parse } from './parseAtReferenceTime';

describe('dates', () => {
  it.each([
    ['today', '2027-03-10'],
    ['tmrw', '2027-03-11'],
    ['the day after tomorrow', '2027-03-12'],
    ['on Sat', '2027-03-13'],
    ['next week on tuesday', '2027-03-16'],
    ['a week from friday', '2027-03-19'],
    ['in a fortnight', '2027-03-24'],
    ['the 28th', '2027-03-28'],
    ['on the twenty second', '2027-03-22'],
    ['on the ninth', '2027-04-09'],
    ['on the 20th of next month', '2027-04-20'],
    ['at the end of the month', '2027-03-31'],
    ['on the third of june', '2027-06-03'],
    ['12 April', '2027-04-12'],
    ['january eight', '2028-01-08'],
    ['june first twenty twenty nine', '2029-06-01'],
    ['2027-08-09', '2027-08-09'],
    ['on christmas eve', '2027-12-24'],
    ['two days before march 20', '2027-03-18'],
  ])('reads "%s" as an all-day date', (phrase, date) => {
    expect(parse(`remind me to oil the gate ${phrase}`)).toEqual({
      kind: 'reminder',
      title: 'Oil the gate',
      date,
      repeat: 'none',
      category: 'general',
      uncertainFields: [],
    });
  });

  it.each([
    ['en-US', '2027-05-06'],
    ['en-GB', '2027-06-05'],
    ['zh-Hans-CN', '2027-05-06'],
  ])('orders a numeric date as %s does', (locale, date) => {
    expect(parse('Dentist 5/6', { locale }).date).toBe(date);
  });

  it('skips a month that lacks the day', () => {
    expect(parse('meter reading on the 31st', { now: new Date(2027, 3, 2) }).date).toBe('2027-05-31');
  });

  it.each([
    ['dentist next friday', '2027-03-19'],
    ['dentist on wednesday', '2027-03-17'],
    ['dentist next month', '2027-04-10'],
    ['dentist monday march 16', '2027-03-16'],
    ['dentist on the 1st and 15th', '2027-03-15'],
    ['dentist today at 8 am', '2027-03-10'],
  ])('flags the doubtful date in "%s"', (text, date) => {
    expect(parse(text)).toMatchObject({ date, uncertainFields: ['date'] });
  });

  it('keeps a second date in the title and flags the date', () => {
    expect(parse('remind me tomorrow to buy tickets for friday')).toMatchObject({
      title: 'Buy tickets for friday',
      date: '2027-03-11',
      uncertainFields: ['date'],
    });
  });

  it('leaves a list of ordinals before a counted noun in the title', () => {
    expect(parse('clean the first and second floor tomorrow').title).toBe('Clean the first and second floor');
  });

  it.each(['on february 30 at 5 pm', 'yesterday', 'on may 3 2020'])('creates nothing for "%s"', (phrase) => {
    expect(parse(`remind me to oil the gate ${phrase}`)).toMatchObject({
      kind: 'none',
      title: 'Oil the gate',
    });
  });
});

describe('times', () => {
  it.each([
    ['at six thirty pm', '18:30'],
    ['at 6:30 P.M.', '18:30'],
    ['18:30', '18:30'],
    ['at 1830', '18:30'],
    ['at half past three', '15:30'],
    ['at a quarter to one', '12:45'],
    ['at seven minutes past two', '14:07'],
    ['at four oh five', '16:05'],
    ['at midday', '12:00'],
    ['at eleven', '11:00'],
    ['at eight in the evening', '20:00'],
    ['from 2 to 4 pm', '14:00'],
    ['in an hour and a half', '11:30'],
    ['30 minutes before 3pm', '14:30'],
    ['at to p m', '14:00'],
    ['at for thirty', '16:30'],
    ['and forty minutes', '10:40'],
    ['at eleven fifteen an', '11:15'],
  ])('reads "%s" as a time today', (phrase, time) => {
    expect(parse(`remind me to oil the gate ${phrase}`)).toMatchObject({
      title: 'Oil the gate',
      date: '2027-03-10',
      time,
      uncertainFields: [],
    });
  });

  it.each([
    ['stretch at ate a m', '08:00'],
    ['stretch at five i am', '05:00'],
    ['stretch at 07:15', '07:15'],
    ['lock up at midnight', '00:00'],
    ['check the kiln tonight at one', '01:00'],
    ['wake me at half six', '06:30'],
    ['dinner tomorrow at eight', '20:00'],
    ['dentist three thirty tomorrow', '15:30'],
  ])('reads "%s" as a time tomorrow', (text, time) => {
    expect(parse(text)).toMatchObject({ date: '2027-03-11', time, uncertainFields: [] });
  });

  it.each([
    ['call the garage tomorrow at eight', '08:00'],
    ['set an alarm for 7', '19:00'],
    ['call the garage tomorrow morning', '09:00'],
    ['call the garage at lunchtime', '12:00'],
    ['call the garage at 3 pm est', '15:00'],
  ])('flags the guessed time in "%s"', (text, time) => {
    expect(parse(text)).toMatchObject({ time, uncertainFields: ['time'] });
  });

  it('prefers the time of the request to a time in its subject', () => {
    expect(parse('remind me about my 3pm call at 2')).toMatchObject({ title: '3pm call', time: '14:00' });
  });

  it('moves a delay past midnight to the next day', () => {
    const now = new Date(2027, 11, 31, 23, 50);

    expect(parse('remind me in 20 minutes to toast', { now })).toMatchObject({
      date: '2028-01-01',
      time: '00:10',
    });
  });

  it.each([
    [21, '22:00'],
    [23, '23:59'],
  ])('moves "tonight" said at %d:30 to %s and flags it', (hour, time) => {
    const item = parse('remind me to read tonight', { now: new Date(2027, 2, 10, hour, 30) });

    expect(item).toMatchObject({ date: '2027-03-10', time, uncertainFields: ['time'] });
  });

  it.each([
    ['1', '2027-03-10', '01:00'],
    ['11', '2027-03-10', '23:00'],
    ['midnight', '2027-03-11', '00:00'],
  ])('reads "tonight at %s" said at 00:30 as its next occurrence', (hour, date, time) => {
    const item = parse(`remind me tonight at ${hour} to lock up`, { now: new Date(2027, 2, 10, 0, 30) });

    expect(item).toMatchObject({ date, time, uncertainFields: [] });
  });

  it('flags a lead that puts the reminder in the past', () => {
    const item = parse('remind me 2 hours before dentist at 11am');

    expect(item).toMatchObject({ date: '2027-03-10', time: '09:00', uncertainFields: ['time'] });
  });
});

describe('two numbers joined by "to"', () => {
  it.each([
    ['2 to 4', '14:00'],
    ['two to four pm', '14:00'],
    ['10:10 to 11', '10:10'],
    ['10 to 11:30', '10:00'],
    ['20 to 22', '20:00'],
    ['from 10 to noon', '10:00'],
    ['ten to twelve', '11:50'],
    ['at 20 to 4', '15:40'],
  ])('have one reading in "%s"', (phrase, time) => {
    expect(parse(`class tomorrow ${phrase}`)).toMatchObject({ title: 'Class', time, uncertainFields: [] });
  });

  it.each([
    ['class tomorrow 5 to 9 pm', '17:00'],
    ['class tomorrow 10 to 12', '10:00'],
    ['class tomorrow 10 to 11 am', '10:00'],
    ['class 10 to 12 tomorrow', '10:00'],
    ['class tomorrow at 10 to 4', '15:50'],
  ])('are flagged in "%s", which has two readings', (text, time) => {
    expect(parse(text)).toMatchObject({ title: 'Class', time, uncertainFields: ['time'] });
  });

  it.each(['Buy 10 to 12 eggs', 'Read chapters 2 to 4'])('stay in the title "%s"', (title) => {
    expect(parse(`${title} tomorrow`).title).toBe(title);
  });

  it('create nothing in a request to move an item', () => {
    expect(parse('move my 3 to 4pm').kind).toBe('none');
  });
});

describe('a typed "a" or "p" after a number', () => {
  it.each([
    ['call mum tmrw 6p', '18:00'],
    ['call mum at 6a', '06:00'],
    ['call mum 7:15p', '19:15'],
  ])('is am or pm in "%s"', (text, time) => {
    expect(parse(text)).toMatchObject({ title: 'Call mum', time, uncertainFields: [] });
  });

  it('stays in the title when nothing marks the number as a time', () => {
    expect(parse('view flat 10a tomorrow').title).toBe('View flat 10a');
  });
});
