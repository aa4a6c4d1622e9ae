import { defineLabels } from '../text/assignLabels';
import { parseKeywordList } from '../text/keywordList';

const ISSUE_LABELS = `
  issued, issue date, date of issue, issued on, booked, booked on, booking date, date of booking, order date,
  ordered, purchased, purchase date, date of purchase, printed, printed on, sold, sent, transaction, paid on
  出票, 售票, 购票, 購票, 下单, 订单时间, 訂單時間, 支付时间, 打印, 发行, 填开, 开票, 售出, 交易时间, 预订时间, 挂号时间`;
const END_LABELS = `
  arrive, arrives, arrival, arriving, arr, eta, lands, landing, ends, end time, until, return, returning,
  cancel by, cancel before, rsvp by, 到达, 抵达, 到站, 降落, 散场, 散場, 结束, 返程, 退票, 改签`;
const START_LABELS = `
  depart, departs, departure, departing, dep, leaves, leaving, outbound, outward, std, etd, starts, start,
  begins, show, showtime, showing, performance, kick off, first pitch, tip off, curtain, appointment, appt,
  booked in, booked for, rescheduled to, moved to, 出发, 起飞, 开车, 发车, 乘车, 开航, 开演, 开场, 开始, 演出, 场次, 放映, 就诊, 预约, 复诊, 回诊`;

export const DATE_LABELS = defineLabels(
  {
    start: `${START_LABELS}, travel date, date of travel, date of journey, journey date, flight date, valid on,
      valid from, event date, next visit, 航班日期`,
    ignored: `${ISSUE_LABELS}, ${END_LABELS}, date of birth, dob, born, expires, 出生, 有效期至`,
    generic: 'date, when, 日期, 时间',
  },
  '出发, 发行, 到达, 售出',
);

/** `entry` is the time from which the holder is let in: boarding, or doors. */
export const TIME_LABELS = defineLabels(
  {
    start: `${START_LABELS}, 开`,
    entry:
      'boarding, boards, board, brd, bdt, boarding begins, boarding starts, doors, doors open, gates open, gate opens, 登机, 入场, 检票时间',
    ignored: `${ISSUE_LABELS}, ${END_LABELS}, gate closes, gate close, gates close, doors close, closes, boarding ends,
      boarding closes, bag drop, check in, duration, journey time, flight time, running time, curfew, opening hours,
      office hours, today, yesterday, 截止, 停止检票, 关闭, 值机, 历时, 取号, 到, 昨天`,
    generic: 'time, 时间',
  },
  '开, 到, 出发, 起飞, 发车, 到达, 抵达, 登机, 入场, 开演, 开场, 散场, 截止, 停止检票, 关闭, doors, show, kick off',
);

/** Print that marks a record of something that has already happened. */
export const RECORD_KEYWORDS = parseKeywordList(`
  receipt, invoice, total, subtotal, change due, cashier, delivered, verification code, transaction, 小票, 收银, 找零, 已签收, 验证码
`);

export const EVENT_KEYWORDS = parseKeywordList(`
  ticket, tickets, admit one, admission, doors, gates open, row, seat, seats, section, sec, stalls, balcony, concert,
  tour, live, presents, festival, theatre, theater, cinema, cinemas, screen, auditorium, showtime, imax, arena,
  stadium, venue, kick off, matinee, performance, event, exhibition, museum, box office, ticketmaster, eventbrite,
  电影, 影院, 影城, 影片, 号厅, 场次, 国语, 英语, 原版, 取票, 入场, 演唱会, 音乐会, 演出, 剧院, 剧场, 门票, 看台, 内场, 体育,
  座位, 票价, 展览, 博物, 参观, 副券
`);

export const EVENT_TITLE_LABELS = parseKeywordList(
  'event name, film, movie, 影片名称, 影片, 片名, 演出名称, 项目名称, 活动名称, 剧目',
);

export const VENUE_KEYWORDS = parseKeywordList(`
  theatre, theater, cinema, cinemas, cineworld, odeon, vue, amc, regal, hoyts, arena, stadium, hall, centre, center,
  garden, academy, museum, gallery, opera house, clinic, hospital, infirmary, surgery, practice, dental, dentistry, medical,
  opticians, salon, spa, studio, vets, veterinary, restaurant, 影院, 影城, 剧院, 剧场, 体育馆, 体育场, 音乐厅, 中心, 博物馆,
  博物院, 美术馆, 医院, 诊所, 门诊部, 卫生院
`);

/** Lines with these words are not the name of an event. */
export const TICKET_BOILERPLATE = parseKeywordList(`
  ticket, tickets, admit one, admission, doors, row, seat, seats, section, sec, gate, screen, price, order, booking,
  date, time, adult, scan, presents, ticketmaster, eventbrite, venue, 票, 号厅, 扫码, 入场, 订单, 座, 时间, 日期, 国语, 英语,
  副券, 影厅
`);

export const APPOINTMENT_KEYWORDS = parseKeywordList(`
  appointment, appt, next visit, booked in, check up, consultation, reservation, table for, interview, is scheduled,
  预约, 就诊, 复诊, 回诊, 挂号, 看诊, 面试, 体检, 接种
`);

export const APPOINTMENT_CONTEXT_KEYWORDS = parseKeywordList(`
  dr, doctor, clinic, outpatient, patient, dentist, hygienist, stylist, reschedule, cancel, unable to keep, confirm, 医生, 医师, 科室, 门诊, 患者
`);
