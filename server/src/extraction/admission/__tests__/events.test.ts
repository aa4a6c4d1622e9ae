import { itReads } from '../../__tests__/itReads';

itReads(
  'the show time, not the doors time',
  'en-US',
  `
  # THE PAPER KITES
  Fillmore Theatre
  FRI APR 2 2027   DOORS 7:00PM SHOW 8:00PM
  GENERAL ADMISSION`,
  {
    title: 'The Paper Kites',
    date: '2027-04-02',
    time: '20:00',
    placeName: 'Fillmore Theatre',
    note: 'Doors 19:00',
  },
);

itReads(
  'labels that follow their times',
  'en-US',
  `
  # Night Owls Live
  General admission ticket
  March 20, 2027
  8:00 PM Doors / 9:00 PM Show`,
  { time: '21:00' },
);

itReads(
  'the doors time when it is the only one',
  'en-GB',
  `
  # Maya Lane
  O2 Academy Leeds   Standing ticket
  Friday 14th May 2027
  Doors 7pm`,
  { date: '2027-05-14', time: '19:00' },
);

itReads(
  'a cinema stub past its sale time',
  'en-GB',
  `
  ODEON
  # The Long Winter
  12/03/2027 20:15
  Screen 4   Row F   Seat 12
  Sold 09/03/2027 13:02`,
  { title: 'The Long Winter', date: '2027-03-12', time: '20:15', note: 'Screen 4 · Row F · Seat 12' },
);

itReads(
  'a US cinema ticket',
  'en-US',
  `
  AMC Empire 25
  # Orbit 2
  7:30pm Sat 3/13/2027
  Auditorium 9   Seat H7   Admit one`,
  { date: '2027-03-13', time: '19:30' },
);

itReads(
  'a sports ticket with a header row',
  'en-US',
  `
  # Cubs vs Cardinals
  SECTION   ROW   SEAT
  214       8     11
  Tuesday, April 6, 2027 1:20 PM`,
  { title: 'Cubs vs Cardinals', time: '13:20', note: 'Section 214 · Row 8 · Seat 11' },
);

itReads(
  'a kick-off time with a full stop',
  'en-GB',
  `
  # Norwich City v Hull City
  Sat 20 Mar 2027   Kick off 15.00
  Block 112   Row K   Seat 87`,
  { date: '2027-03-20', time: '15:00' },
);

itReads(
  'an evening time without a meridiem, flagged',
  'en-GB',
  `
  # Hamlet
  Lyric Theatre   Stalls   Row D
  Thu 18 March 7:30`,
  { time: '19:30', uncertainFields: ['time'] },
);

itReads(
  "the start of a range by its end's meridiem",
  'en-US',
  `
  eventbrite   Ticket
  # Intro to Pottery
  Saturday, March 27, 2027 2:00-4:00 PM`,
  { date: '2027-03-27', time: '14:00' },
);

itReads(
  'a labelled event name',
  'en-AU',
  `
  E-TICKET
  Event name: Harbour Jazz Night
  Venue: Pier Two
  Date: 09/04/2027   Time: 6.30pm`,
  { title: 'Harbour Jazz Night', placeName: 'Pier Two', time: '18:30' },
);

itReads(
  'a day ticket without a time',
  'en-GB',
  `
  # Oceans Alive
  Science Museum exhibition ticket
  Valid on 10 April 2027`,
  { date: '2027-04-10', time: undefined, uncertainFields: ['time'] },
);

itReads(
  'a date with its spaces lost',
  'en-US',
  `
  # RIVER CITY FESTIVAL
  SATJUN5,2027 7:30PM
  ADMIT ONE`,
  { date: '2027-06-05', time: '19:30' },
);

itReads(
  'a day and month settled by the weekday',
  'en-US',
  `
  # Quiz Final
  Town Hall   Ticket   Row B
  Mon 05/04/2027 19:00`,
  { date: '2027-04-05', time: '19:00' },
);

itReads(
  'a Chinese cinema stub',
  'zh-CN',
  `
  万达影城
  影片:星河远征
  时间:2027-03-12 19:40
  影厅:3号厅   座位:7排9座
  售票时间:2027-03-10 09:12`,
  { title: '星河远征', date: '2027-03-12', time: '19:40', placeName: '万达影城' },
);

itReads(
  'a Chinese cinema order for tomorrow',
  'zh-CN',
  `
  # 长安旧事
  国语3D 1张
  明天 03-11 21:05-23:10
  2号厅 6排5座   取票码 8841 2290`,
  { date: '2027-03-11', time: '21:05' },
);

itReads(
  'a Chinese concert ticket',
  'zh-CN',
  `
  # 林夏巡回演唱会
  演出时间:2027.04.17 19:30
  场馆:南京奥体中心体育场
  看台 12区 8排21号   票价:580元`,
  { date: '2027-04-17', time: '19:30', placeName: '南京奥体中心体育场' },
);

itReads(
  'a Chinese time in words',
  'zh-CN',
  `
  # 话剧《茶馆》
  首都剧场 门票
  3月28日(周日)晚上七点半`,
  { date: '2027-03-28', time: '19:30' },
);

itReads(
  'a Chinese museum slot',
  'zh-CN',
  `
  # 古代青铜器展
  省博物馆 参观门票
  参观日期 2027/03/16   09:00-12:00`,
  { date: '2027-03-16', time: '09:00' },
);

itReads(
  'a poster with its title flagged',
  'en-GB',
  `
  # SPRING FAIR
  Saturday 24th April, 11am
  All welcome`,
  { title: 'Spring Fair', date: '2027-04-24', time: '11:00', uncertainFields: ['title'] },
);

itReads(
  'a past ticket with its date flagged',
  'en-US',
  `
  # Blue Hour Tour
  Nov 7, 2026 8:00 PM
  Section 3   Row A   Seat 2`,
  { date: '2026-11-07', uncertainFields: ['date'] },
);

itReads('a day stacked above its month', 'en-GB', '# Swan Lake\n20\nMAR\n7:30 PM\nRow C   Seat 14', {
  date: '2027-03-20',
  time: '19:30',
});
