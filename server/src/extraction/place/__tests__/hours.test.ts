import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildPage, extractLayout } from '../../__tests__/buildPage';
import extractPlace from '../../scenes/place';

// Title, layout, hours.
// prettier-ignore
const SIGNS = [
  ['day ranges', 'OPENING HOURS\nMon-Fri 9am-6.30pm\nSat 10am-2pm\nSun Closed', 'Mon–Fri 09:00–18:30; Sat 10:00–14:00; Sun closed'],
  ['a table that starts on Sunday', 'Sunday       12 noon to 5 p.m.\nMonday       CLOSED\nTuesday      10 a.m. to 8 p.m.\nWednesday    10 a.m. to 8 p.m.', 'Mon closed; Tue–Wed 10:00–20:00; Sun 12:00–17:00'],
  ['Open and Close columns', 'BUSINESS HOURS\n        OPEN       CLOSE\nMON.    8:00 AM    5:00 PM\nTUES.   8:00 AM    5:00 PM\nWED.    9:00       1:00', 'Mon–Tue 08:00–17:00; Wed 09:00–13:00'],
  ['a separator in its own box', 'STORE HOURS\nMON    9:30    TO    5:30\nTUE    9:30    TO    7:00', 'Mon 09:30–17:30; Tue 09:30–19:00'],
  ['a column shifted by one row', 'Monday\nTuesday      9am-5pm\nWednesday    9am-6pm\nThursday     9am-7pm\n             9am-8pm', 'Mon 09:00–17:00; Tue 09:00–18:00; Wed 09:00–19:00; Thu 09:00–20:00'],
  ['days in a header row', 'Hours\nMon-Thu    Fri     Sat\n9-5        9-8     10-4', 'Mon–Thu 09:00–17:00; Fri 09:00–20:00; Sat 10:00–16:00'],
  ['days above their hours', 'Monday to Friday\n7:00 - 15:00\n\nWeekends\n8:00 - 14:00', 'Mon–Fri 07:00–15:00; Sat–Sun 08:00–14:00'],
  ['hours before their days', 'We are open\n9am-5pm Monday-Friday\n10am-1pm Saturday\nClosed Sundays and public holidays', 'Mon–Fri 09:00–17:00; Sat 10:00–13:00; Sun closed'],
  ['split shifts on one row', 'Surgery hours\nMon, Wed & Fri 9-12 and 2-6', 'Mon 09:00–12:00, 14:00–18:00; Wed 09:00–12:00, 14:00–18:00; Fri 09:00–12:00, 14:00–18:00'],
  ['split shifts on two rows', 'Tue-Sat    12:00-14:30\n           18:00-22:00\nSun        12:00-16:00', 'Tue–Sat 12:00–14:30, 18:00–22:00; Sun 12:00–16:00'],
  ['lunch and dinner sections', 'LUNCH\nMon-Fri 11:30-2:30pm\nDINNER\nMon-Sat 6-10pm', 'Mon–Fri 11:30–14:30, 18:00–22:00; Sat 18:00–22:00'],
  ['ranges past midnight', 'Sun-Thu 4pm-midnight\nFri & Sat 4pm-2am', 'Mon–Thu 16:00–24:00; Fri–Sat 16:00–02:00; Sun 16:00–24:00'],
  ['short day names', 'HOURS\nM-F 7a-7p\nSa 8a-noon', 'Mon–Fri 07:00–19:00; Sat 08:00–12:00'],
  ['times without colons', 'Opening times\nMon-Sat 0830-1800\nSun 1000 - 1600', 'Mon–Sat 08:30–18:00; Sun 10:00–16:00'],
  ['lost spaces and misread digits', 'OPENINGHOURS\nMondaytoFriday1lam-1Opm\nSATURDAY9:3oam-5prn', 'Mon–Fri 11:00–22:00; Sat 09:30–17:00'],
  ['a place that never closes', 'OPEN 24 HOURS', 'Mon–Sun 00:00–24:00'],
  ['an exception to daily hours', 'Open daily 10am-5pm\nClosed on Tuesdays', 'Mon 10:00–17:00; Tue closed; Wed–Sun 10:00–17:00'],
  ['stacked times', 'OPENING HOURS\nMON-FRI\n7AM\n3PM', 'Mon–Fri 07:00–15:00'],
  ['a meridiem before the time', '营业时间 AM10:00-PM9:30', 'Mon–Sun 10:00–21:30'],
  ['a sentence', 'We are open between 9am and 5pm', 'Mon–Sun 09:00–17:00'],
  ['shifts around a slash', '营业时间 11:00-14:00/17:00-21:00', 'Mon–Sun 11:00–14:00, 17:00–21:00'],
  ['a lost dash between days', 'Hours\nMon Fri 9am-5pm', 'Mon–Fri 09:00–17:00'],
  ['a day by appointment', 'Opening hours\nSunday by appointment\nMonday 9.00-17.30', 'Mon 09:00–17:30'],
  ['a blank row', 'Business hours\nTues.  9 AM  to  5 PM\nWed.         to\nThurs.  9 AM  to  7 PM', 'Tue 09:00–17:00; Thu 09:00–19:00'],
  ['an excepted day', 'Open daily except Monday 10am-5pm', 'Tue–Sun 10:00–17:00'],
  ['included holidays', 'Open every day including\nbank holidays\n8am-6pm', 'Mon–Sun 08:00–18:00'],
  ['a slogan above the table', 'OPEN 7 DAYS\nMon-Sat 8-6\nSun 10-4', 'Mon–Sat 08:00–18:00; Sun 10:00–16:00'],
  ['hours above a happy hour', 'Open Mon-Sun 11am-11pm\nHappy Hour\nMon-Fri 4pm-6pm', 'Mon–Sun 11:00–23:00'],
  ['hours beside a phone number', 'Office hours Mon-Fri 8:30-4:30\nCall 555-1030 or 212-555-0130', 'Mon–Fri 08:30–16:30'],
  ['holiday hours', 'Trading hours\nMon-Sat 9am-5pm\nPublic Holidays 10am-2pm', 'Mon–Sat 09:00–17:00'],
  ['an opening and a closing line', 'Park opens 7am\nCloses 9pm', 'Mon–Sun 07:00–21:00'],
  ['an open end', 'Open Wed-Sun 5pm till late', 'Wed–Sun 17:00–late'],
  ['seasons before their hours', 'Opening times\nApril - September\n9am-6pm\nOctober - March\n10am-4pm', 'April - September: Mon–Sun 09:00–18:00 | October - March: Mon–Sun 10:00–16:00'],
  ['seasons after their hours', 'Opening times\n7am-9pm (Summer)\n8am-5pm (Winter)', 'Summer: Mon–Sun 07:00–21:00 | Winter: Mon–Sun 08:00–17:00'],
  ['Chinese hours without days', '营业时间：10:00-22:00', 'Mon–Sun 10:00–22:00'],
  ['Chinese day ranges', '营业时间\n周一至周五 9:00-17:00\n周六、日 9:30-16:30', 'Mon–Fri 09:00–17:00; Sat–Sun 09:30–16:30'],
  ['Chinese periods of the day', '办公时间\n星期一至五\n上午8:30-12:00\n下午2:00-5:30', 'Mon–Fri 08:30–12:00, 14:00–17:30'],
  ['Chinese hour words', '营业时间 早8点半至晚10点', 'Mon–Sun 08:30–22:00'],
  ['a Chinese closing day', '开放时间 9:00-17:00（周一闭馆）\n16:30停止入馆', 'Mon closed; Tue–Sun 09:00–17:00'],
  ['a Chinese range into the next day', '營業時間 17:00~次日02:00', 'Mon–Sun 17:00–02:00'],
  ['a Chinese place that never closes', '24小时营业', 'Mon–Sun 00:00–24:00'],
];

// prettier-ignore
const DOUBTFUL_SIGNS = [
  ['a row whose day was not read', 'Opening hours\nMon    9am-5pm\n       9am-6pm\nWed    9am-5pm', 'Mon 09:00–17:00; Tue 09:00–18:00; Wed 09:00–17:00'],
  ['a range with no other word', 'Blue Door Bar\n10:00-22:00', 'Mon–Sun 10:00–22:00'],
  ['padded 12-hour times', 'Timings 09:00-06:00', 'Mon–Sun 09:00–18:00'],
  ['two sets of hours for the same days', 'Opening hours\nMuseum 10am-5pm\nShop 11am-4pm', 'Mon–Sun 10:00–17:00'],
];

// prettier-ignore
const OTHER_PAGES = [
  ['a parking restriction', 'Mon-Sat\n8 am - 6 pm\n2 hours\nNo return within 1 hour'],
  ['a bus lane sign', 'BUS LANE\nMon-Fri 7-10am'],
  ['a receipt', 'CORNER MART\nSubtotal 4.20\nTotal 4.50\nOpening hours Mon-Sun 7am-11pm'],
  ['a packet with a helpline', 'Ingredients: oats\nHelpline open Mon-Fri 9am-5pm'],
  ['a train ticket', 'Sat 13 Mar\n08:05 - 10:30\nSeat 42'],
  ['a dose interval', 'Take 1-2 every 4-6 hours\nNo more than 8 in 24 hours'],
  ['an appliance dial', 'Open\n30-40\n20-60'],
  ['a closed sign', "Sorry, we're CLOSED"],
];

describe('opening hours', () => {
  for (const [title, layout, hours] of SIGNS) {
    it(`reads ${title}`, () => {
      const { fields, uncertainFields } = extractLayout(layout);

      assert.deepEqual([fields.hours, uncertainFields], [hours, undefined]);
    });
  }

  for (const [title, layout, hours] of DOUBTFUL_SIGNS) {
    it(`flags ${title}`, () => {
      const { fields, uncertainFields } = extractLayout(layout);

      assert.deepEqual([fields.hours, uncertainFields], [hours, ['hours']]);
    });
  }

  for (const [title, layout] of OTHER_PAGES) {
    it(`finds no place in ${title}`, () => {
      assert.equal(extractPlace(buildPage(layout)), undefined);
    });
  }

  it('reads the name and the features beside the hours', () => {
    const { fields } = extractLayout('# HARBOUR CAFE\nOpen daily 8am-4pm\nFree WiFi · Dogs welcome');

    assert.deepEqual(fields, {
      name: 'Harbour Cafe',
      hours: 'Mon–Sun 08:00–16:00',
      features: 'Free Wi-Fi, Dogs welcome',
    });
  });

  it('takes the name from before the heading', () => {
    assert.equal(extractLayout('Leith Library opening hours\nMon-Sat 10-5').fields.name, 'Leith Library');
  });
});

it('does not take a wrapped heading for the name', () => {
  assert.equal(extractLayout('# BUSINESS\n# HOURS\nMon-Fri 9am-5pm\nAlder Books').fields.name, 'Alder Books');
});
