import { itReads } from '../../__tests__/itReads';

itReads(
  'a paper boarding pass with a header row',
  'en-GB',
  `
  BRITISH AIRWAYS     BOARDING PASS
  FROM LONDON LHR     TO NEW YORK JFK
  FLIGHT    DATE     GATE   BOARDING   DEPARTS   SEAT
  BA 117    15MAR    B32    07:45      08:25     14A`,
  {
    title: 'Flight BA117 London LHR → New York JFK',
    date: '2027-03-15',
    time: '08:25',
    category: 'travel',
    note: 'Boarding 07:45 · Gate B32 · Seat 14A',
  },
);

itReads(
  'the boarding time when no departure is printed',
  'en-GB',
  `
  Lufthansa   Boarding Pass
  Flight    Date    Boarding time   Gate   Seat
  LH 921    02APR   0910            A18    22C`,
  { date: '2027-04-02', time: '09:10' },
);

itReads(
  'a departure printed after the gate closing time',
  'en-IE',
  `
  RYANAIR
  # DUB        STN
  Date          Gate closes    Departs
  20 Mar 2027   06:00          06:30
  Flight FR112   Seat 18F`,
  { title: 'Flight FR112 DUB → STN', date: '2027-03-20', time: '06:30' },
);

itReads(
  'US times with a one-letter meridiem',
  'en-US',
  `
  DELTA   BOARDING PASS
  FLIGHT   DATE    ORIGIN        DEPARTS
  DL1428   18MAR   ATLANTA       345P
  DESTINATION      BRD TIME      SEAT
  SEATTLE          305P          23C
  DEPARTURE GATE A12`,
  { date: '2027-03-18', time: '15:45', note: 'Boarding 15:05 · Gate A12 · Seat 23C' },
);

itReads(
  'an unlabelled departure that follows the boarding time',
  'en-US',
  `
  UNITED    Mar 16, 2027
  # SFO          ORD
  1:20 PM      7:35 PM

  BOARDS      FLIGHT    SEAT    GROUP
  12:40 PM    UA523     31D     4`,
  { title: 'Flight UA523 SFO → ORD', time: '13:20' },
);

itReads(
  'an e-ticket past its date of issue',
  'en-IN',
  `
  IndiGo   Itinerary   PNR: K8TR2Q
  Date of booking: 02 Mar 2027 11:14
  Date        From     To       Flight    Dep     Arr
  05 Apr 27   Delhi    Mumbai   6E 2131   17:55   20:05`,
  { date: '2027-04-05', time: '17:55' },
);

itReads(
  'the outbound leg of a return booking',
  'en-GB',
  `
  easyJet booking confirmed
  Bristol to Malaga   Flight EZY2711
  Departs: Fri 02 Apr 2027 07:15
  Arrives: Fri 02 Apr 2027 10:55
  Malaga to Bristol   Flight EZY2714
  Departs: Fri 09 Apr 2027 06:30`,
  { date: '2027-04-02', time: '07:15' },
);

itReads(
  'a date in the next year',
  'en-AU',
  `
  QANTAS   Boarding Pass
  QF 401   SYDNEY TO MELBOURNE
  04JAN   Departs 0600   Seat 27A`,
  { date: '2028-01-04', time: '06:00' },
);

itReads(
  'a seat beside the date as no year',
  'en-GB',
  `
  BOARDING PASS  ECONOMY
  KL1008 15 MAR 28A
  DEPARTURE TIME 11:4O`,
  { date: '2027-03-15', time: '11:40' },
);

itReads(
  'a bilingual Chinese boarding pass',
  'zh-CN',
  `
  登机牌 BOARDING PASS
  航班 FLIGHT    日期 DATE    座位号 SEAT NO
  CA 1501        19MAR        32L
  始发地 FROM    目的地 TO    登机口 GATE    登机时间 BDT
  北京           上海虹桥     C27            0750
  航班起飞前10分钟关闭登机口`,
  { title: '航班 CA1501 北京 → 上海虹桥', date: '2027-03-19', time: '07:50' },
);

itReads(
  'a Chinese booking message that wraps',
  'zh-CN',
  `
  【东方航空】您已购买MU5137航班,上海-成都,3
  月21日14:05起飞,17:20到达,请提前2小时到机场
  办理值机。`,
  { date: '2027-03-21', time: '14:05', category: 'travel' },
);

itReads(
  'a pass without a time as all day, flagged',
  'en-US',
  `
  AIR CANADA   BOARDING PASS
  Flight AC 759   Date 22MAR   Seat 19B`,
  { date: '2027-03-22', time: undefined, uncertainFields: ['time'] },
);

itReads(
  'a pass without a date as the next occurrence, flagged',
  'en-US',
  `
  Southwest Airlines   Boarding Pass
  Flight 2291   Gate 14   Seat 9C
  Departs 6:10 PM`,
  { date: '2027-03-10', time: '18:10', uncertainFields: ['date'] },
);

itReads(
  'a date that follows its time after a slash',
  'en-GB',
  `
  Boarding pass   Flight AF1681
  Departure
  09:35/21 APR`,
  { date: '2027-04-21', time: '09:35' },
);

itReads(
  'a meridiem below its time',
  'en-US',
  `
  Boarding pass
  Flight   Date     Departure
  UA 442   14 Mar   8:20
                    PM`,
  { time: '20:20' },
);

itReads(
  'a route below captions that are side by side',
  'en-GB',
  `
  Boarding pass   Flight AY12   14 Mar 08:20
  Origin   Destination
  Oulu     Vaasa`,
  { title: 'Flight AY12 Oulu → Vaasa' },
);

itReads(
  'a destination below its caption, and not a distant column',
  'en-GB',
  `
  Boarding pass   Flight AI12   14 Mar 08:20
  From
  Pune
  To                                Extras
  Kochi`,
  { title: 'Flight AI12 Pune → Kochi' },
);
