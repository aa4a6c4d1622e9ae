import { parseKeywordList } from '../text/keywordList';

export type TravelMode = 'flight' | 'train' | 'coach' | 'ferry';

export const MODE_KEYWORDS: [TravelMode, readonly string[]][] = [
  [
    'flight',
    parseKeywordList(`
      boarding pass, flight, flt, airline, airlines, airways, air canada, air china, air france, air india, airport, economy, cabin bag, gate closes, boarding time,
      ryanair, easyjet, qantas, jetstar, lufthansa, emirates, indigo, delta, southwest, jetblue,
      登机, 登机牌, 登机口, 航班, 航空, 机场, 起飞, 经济舱, 舱位, 航站楼, 机票`),
  ],
  [
    'train',
    parseKeywordList(`
      train, trains, rail, railway, railways, railcard, platform, carriage, off peak, anytime, any permitted, advance single, berth,
      amtrak, eurostar, lner, avanti, gwr, trainline, irctc, 车次, 列车, 火车, 高铁, 动车, 铁路, 台铁, 二等座, 一等座, 商务座,
      硬座, 硬卧, 软卧, 无座, 车厢, 限乘当日, 12306, 自强, 莒光, 标准厢, 新空调`),
  ],
  [
    'coach',
    parseKeywordList(`
      bus, coaches, coach station, coach ticket, national express, megabus, greyhound, flixbus, citylink,
      客运, 汽车票, 汽车站, 大巴, 班次, 巴士`),
  ],
  ['ferry', parseKeywordList('ferry, ferries, sailing, vessel, foot passenger, 船票, 轮渡, 开航, 码头')],
];

export const JOURNEY_KEYWORDS = parseKeywordList(`
  depart, departs, departure, departing, dep, arrive, arrives, arrival, arr, boarding, boards, passenger, gate, seat,
  coach, car, bay, station, terminal, class, pnr, itinerary, outbound, one way, single, journey, destination, fare, travel,
  出发, 到达, 发车, 开车, 乘车, 检票, 乘客, 旅客, 座位, 单程, 始发, 目的地, 行程, 车票
`);

export const ORIGIN_LABELS = parseKeywordList(`
  from, origin, depart, departs, departing, departure, 始发地, 始发站, 出发地, 出发站, 起点站, 乘车站, 自
`);
export const DESTINATION_LABELS = parseKeywordList(`
  to, destination, arrive, arrives, arriving, arrival, 目的地, 到达站, 到达地, 终点站, 至
`);
export const NUMBER_LABELS = parseKeywordList(`
  flight, flight no, flight number, flt, train, train no, train number, service, service no, bus, trip, 航班, 航班号, 车次, 班次
`);
export const GATE_LABELS = parseKeywordList('gate, gate no, 登机口, 检票口, 检票');
export const PLATFORM_LABELS = parseKeywordList('platform, track, bay, 站台, 月台');
export const CARRIAGE_LABELS = parseKeywordList('coach, car, carriage, 车厢');

/** Text with one of these words is a caption, not the name of a city or station. */
export const CAPTION_KEYWORDS = parseKeywordList(`
  from, to, origin, destination, date, time, flight, gate, seat, class, name, passenger, boarding, depart, departs, departure, arrive,
  arrives, arrival, carrier, route, price, terminal, ticket, train, coach, pass, group, zone, welcome, subject, valid, prior, add, scan, tap,
  日期, 时间, 航班, 登机, 座位, 姓名, 舱位, 始发, 目的, 到达, 出发, 车次, 检票, 票
`);

/** Three-letter words on tickets that are not airport codes. */
export const NON_AIRPORT_CODES = parseKeywordList(`
  JAN, FEB, MAR, APR, MAY, JUN, JUL, AUG, SEP, OCT, NOV, DEC, MON, TUE, WED, THU, FRI, SAT, SUN, SEQ, PNR, TSA, PRE,
  AIR, MRS, DEP, ARR, STD, ETD, BDT, FLT, CAR, BUS, ROW, REF, USD, GBP, EUR, NEW, LOS, SAN, VIP, YES, ADT, BRD, TKT
`);
