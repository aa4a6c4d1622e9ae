import { parseHours } from '../parseHours';

const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, FRIDAY, SATURDAY] = [0, 1, 2, 3, 5, 6];

function getDayHours(text, weekdayIndex) {
  return parseHours(text)
    .get(weekdayIndex)
    ?.map(({ opensAt, closesAt }) => `${opensAt}-${closesAt}`);
}

describe('parseHours', () => {
  it.each([
    'Mon–Fri 09:00–18:30; Sat 10:00–14:00; Sun closed',
    'mon-fri 09:00-18:30; SAT 10:00 - 14:00; sun CLOSED',
    'Monday to Friday: 9:00 to 18:30\nSaturday: 10:00–14:00\nSunday: Closed.',
    'Weekdays 09:00–18:30, Sat 10:00–14:00, Sun closed',
    'Mon-Fri 9am-6:30pm, Sat 10-2pm, closed Sundays',
    'Monday through Friday 9 a.m. until 6.30 P.M.; Saturdays 10 AM – 2 PM; Closed on Sunday.',
    '周一至周五 09:00–18:30；周六 10:00–14:00；周日休息',
    '星期一到星期五：９：００～１８：３０，星期六 10:00-14:00，星期天 closed。',
  ])('reads the whole week from %j', (text) => {
    const week = [MONDAY, FRIDAY, SATURDAY, SUNDAY].map((day) => getDayHours(text, day));

    expect(week).toEqual([['09:00-18:30'], ['09:00-18:30'], ['10:00-14:00'], []]);
  });

  it.each([
    ['Mon–Sun 09:00–12:00, 14:00–18:00', WEDNESDAY, ['09:00-12:00', '14:00-18:00']],
    ['Mon–Sun 00:00–24:00', SUNDAY, ['00:00-24:00']],
    ['Daily open 24 hours', SUNDAY, ['00:00-24:00']],
    ['Fri–Mon 16:00–02:00', SUNDAY, ['16:00-02:00']],
    ['Sat 18:00-2:00', SATURDAY, ['18:00-02:00']],
    ['Mon, Wed & Fri 08:00–12:00', WEDNESDAY, ['08:00-12:00']],
    ['每天 09:00-17:00；周一闭馆', MONDAY, []],
  ])('reads %j on weekday %d', (text, weekdayIndex, expected) => {
    expect(getDayHours(text, weekdayIndex)).toEqual(expected);
  });

  it.each([
    ['9am-5:30pm', ['09:00-17:30']],
    ['9-5pm', ['09:00-17:00']],
    ['1-5pm', ['13:00-17:00']],
    ['9-9pm', ['09:00-21:00']],
    ['8-2am', ['20:00-02:00']],
    ['08:00-10pm', ['08:00-22:00']],
    ['noon to midnight', ['12:00-24:00']],
    ['12am-12am', ['00:00-24:00']],
    ['9-12pm 2-5pm', ['09:00-12:00', '14:00-17:00']],
  ])('converts the 12-hour range %j', (ranges, expected) => {
    expect(getDayHours(`Mon-Fri ${ranges}`, WEDNESDAY)).toEqual(expected);
  });

  it('does not take a day that is not listed as closed', () => {
    expect(getDayHours('Mon, Wed 08:00–12:00', TUESDAY)).toBeUndefined();
  });

  it.each([
    '',
    'Ask at the desk',
    '09:00–18:00',
    'Mon–Fri 17:00–late',
    'Mon–Fri 9:00-5:00',
    'Mon–Fri 9am-5',
    'Mon–Fri 9am-25pm',
    'Mon–Fri 09:00–25:00',
    'Mon–Fri 09:00–18:00 except holidays',
    'Mon–Fri 09:00–12:00; Wed 14:00–18:00',
    'Summer: Mon–Sun 07:00–21:00 | Winter: Mon–Sun 08:00–16:00',
    'Mon, '.repeat(5000),
  ])('leaves text %# unparsed rather than guess', (text) => {
    expect(parseHours(text)).toBeUndefined();
  });
});
