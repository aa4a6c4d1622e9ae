import { itReads } from '../../__tests__/itReads';

itReads(
  'a Chinese paper train ticket',
  'zh-CN',
  `
  Z31K052971            检票:12A
  北京南站    G123    上海虹桥站
  2027年03月15日08:00开    05车12F号
  ¥553.0元    网    二等座
  限乘当日当次车`,
  {
    title: '列车 G123 北京南站 → 上海虹桥站',
    date: '2027-03-15',
    time: '08:00',
    note: '检票口 12A · 座位 05车12F号',
  },
);

itReads(
  'a Chinese ticket whose small print is illegible',
  'zh-CN',
  `
  郑州站   K180次   北京西站
  2027年03月18日 21:36开`,
  { date: '2027-03-18', time: '21:36', category: 'travel' },
);

itReads(
  'a Chinese railway order past its order time',
  'zh-CN',
  `
  订单详情
  下单时间:2027.03.08 07:41
  # 09:12      D2281      13:40
  杭州东     经停站     厦门北
  发车时间:2027年03月20日 星期六
  二等座 07车 03A号`,
  { date: '2027-03-20', time: '09:12' },
);

itReads(
  'a Chinese railway message',
  'zh-CN',
  `
  【铁路12306】王先生您已购3月17日G7316次6车8D号,
  南京南站16:25开,检票口B9。`,
  { date: '2027-03-17', time: '16:25', category: 'travel' },
);

itReads(
  'a Taiwanese ticket with a Minguo year',
  'zh-TW',
  `
  臺灣鐵路   116.03.16
  自強 123次   5車 18號
  臺北 10:20開
  臺中 12:31到`,
  { date: '2027-03-16', time: '10:20', category: 'travel' },
);

itReads(
  'a British advance ticket',
  'en-GB',
  `
  Advance Single    Adult Standard Class
  From  London Euston
  To    Manchester Piccadilly
  Date of travel  19-MAR-27
  Depart 09:20   Coach C   Seat 42
  Printed 14:02 on 01-MAR-27`,
  {
    title: 'Train London Euston → Manchester Piccadilly',
    date: '2027-03-19',
    time: '09:20',
    note: 'Coach C · Seat 42',
  },
);

itReads(
  'an open ticket as all day',
  'en-GB',
  `
  Off-Peak Day Single   National Rail
  Leeds to York
  Valid on 13 Mar 2027`,
  { date: '2027-03-13', time: undefined, uncertainFields: ['time'] },
);

itReads(
  'an Amtrak e-ticket',
  'en-US',
  `
  AMTRAK   eTicket
  PURCHASED 03/01/2027
  TRAIN 171   Boston, MA to Washington, DC
  Apr 6, 2027    DEPARTS     ARRIVES
                 8:15 AM     4:22 PM`,
  { title: 'Train 171 Boston → Washington', date: '2027-04-06', time: '08:15' },
);

itReads(
  'an Indian Railways reservation',
  'en-IN',
  `
  IRCTC Electronic Reservation Slip
  Train No. 12952    Class 3A    PNR 2419087765
  Date of Booking: 05-03-2027 10:02
  Date of Journey: 03-04-2027
  Departure 16:55    Arrival 08:35`,
  { date: '2027-04-03', time: '16:55' },
);

itReads(
  'times that stand above their captions',
  'en-GB',
  `
  Eurostar   Train 9018   Fri 26 March
  # 10:31        13:47
  London       Paris
  Coach 7   Seat 55`,
  { date: '2027-03-26', time: '10:31' },
);

itReads(
  'a coach ticket',
  'en-GB',
  `
  national express
  Service 040
  From: London Victoria
  To: Bristol
  Departure: Sun 14/03/2027 13:30
  Arrive: Sun 14/03/2027 16:10`,
  { title: 'Coach 040 London Victoria → Bristol', date: '2027-03-14', time: '13:30' },
);

itReads(
  'an overnight bus',
  'en-US',
  `
  GREYHOUND   Bus ticket
  Fri, Mar 12   11:15 PM   Dallas, TX
  Sat, Mar 13   4:05 AM    Houston, TX
  Seat 12   One way`,
  { date: '2027-03-12', time: '23:15', category: 'travel' },
);

itReads(
  'a Chinese coach ticket',
  'zh-CN',
  `
  四川省公路客运汽车票
  起点站    到达站    票价
  成都      乐山      46.00
  乘车日期      发车时间    班次    座号
  2027-03-11    14:30       2046    17`,
  { title: '客车 2046 成都 → 乐山', date: '2027-03-11', time: '14:30' },
);

itReads(
  'a ferry booking past its check-in time',
  'en-GB',
  `
  Irish Ferries   Foot passenger
  Holyhead to Dublin
  Check-in 08:00   Sailing departs 08:45
  01/05/2027`,
  { date: '2027-05-01', time: '08:45', category: 'travel' },
);

itReads(
  'the month code of a British rail ticket',
  'en-GB',
  'ANYTIME DAY S\nStart date   Route\n19-MCH-27    ANY PERMITTED',
  { date: '2027-03-19', category: 'travel', uncertainFields: ['time'] },
);

itReads(
  'spaced station names and a split train number',
  'zh-CN',
  `
  西 安站   K2 46   洛 阳站
  2027年03月18日09:15开   05车012号`,
  { title: '列车 K246 西安站 → 洛阳站' },
);
