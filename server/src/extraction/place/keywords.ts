import { parseKeywordList } from '../text/keywordList';

export const HOURS_HEADINGS = parseKeywordList(`
  opening hours, opening times, open hours, business hours, trading hours, store hours, shop hours, office hours
  hours of operation, operating hours, operation hours, working hours, visiting hours, surgery hours, clinic hours
  library hours, lobby hours, our hours, new hours, summer hours, winter hours, fall hours, spring hours, timings
  营业时间, 开放时间, 办公时间, 工作时间, 服务时间, 开馆时间, 开园时间, 门诊时间, 上班时间, 供餐时间, 就餐时间, 营业中
  对外营业时间, 对外开放时间, 对外办公时间, 正常营业时间
`);

/** Words that suggest opening hours, although other signs print them too. */
export const OPENING_WORDS = parseKeywordList('open, opens, opening, hours, closed, 营业, 开放, 开门, 开馆');

/** Headings of hours that are not the place's own, when they follow those. */
export const SECONDARY_HOURS_HEADINGS = parseKeywordList(`
  happy hour, kitchen, drive thru, drive through, delivery hours, pharmacy, senior hour, holiday hours
  售票时间, 外卖时间, 配送时间
`);

/** Words of receipts, bills, tickets and packets, whose small print may give opening hours. */
export const DOCUMENT_WORDS = parseKeywordList(`
  subtotal, total, receipt, change due, cashier, vat, invoice, amount due, account number, due date, balance
  boarding, departure, depart, departs, arrival, arrives, flight, platform, seat, passenger, admit one, your appointment
  ingredients, nutrition, helpline, careline, best before, use by, net wt, tablets, dosage, customer care
  tracking, delivered, parcel, driver
  合计, 实付, 找零, 收银, 小票, 发票, 账单, 车次, 航班, 座位, 检票, 配料, 保质期, 快递员
`);

/** Words of traffic signs, whose days and times are those of a restriction. */
export const RESTRICTION_WORDS = parseKeywordList(`
  parking, no stopping, no standing, no waiting, no loading, loading only, loading zone, no return, permit, tow away
  bus lane, clearway, school zone, school days, speed limit, street cleaning, no turn, pay at machine
  禁止停车, 限行, 禁行, 专用道
`);

/** Lines that state a rule, a contact or a greeting, and so are not the name of a place. */
export const NON_NAME_WORDS = parseKeywordList(`
  please, thank you, thanks, sorry, we are, we're, come in, www, tel, phone, call, push, pull, no smoking, notice
  pay here, lunch, dinner, breakfast, last entry, appointment, am, pm, est, established, location
  请, 谢谢, 电话, 地址, 温馨提示, 通知, 公告, 禁止, 停止, 欢迎光临
`);

export const FEATURE_HEADINGS = parseKeywordList(`
  amenities, facilities, features, services, we offer, available here, 设施, 服务项目, 便民服务, 提供, 配套
`);

export const FEATURES = parseKeywordList(`
  wi-fi, parking, car park, toilet, toilets, restroom, restrooms, washroom, washrooms, shower, showers, baby change
  baby changing, changing room, changing rooms, wheelchair, accessible, step-free, disabled access, hearing loop
  elevator, lift, dog friendly, dogs welcome, pet friendly, pets welcome, pets allowed, family friendly, playground
  play area, picnic, bbq area, barbecue, drinking water, water refill, outdoor seating, beer garden, terrace
  air conditioning, air conditioned, takeaway, takeout, dine in, drive thru, atm, ev charging, charging points
  power outlets, bike rack, bike racks, cycle hire, bike hire, swimming pool, pool, gym, fitness center, fitness centre
  sauna, spa, laundry, lockers, luggage storage, gift shop, cafe, restaurant, car wash, camping, boat ramp, first aid
  live music, live sport, meeting rooms, study rooms, printing, prayer room, cards accepted, contactless, vending
  无线网, 停车, 卫生间, 洗手间, 厕所, 母婴室, 无障碍, 充电, 饮用水, 饮水, 热水, 开水, 休息区, 空调, 电梯, 寄存, 储物柜
  宠物友好, 可带宠物, 儿童乐园, 儿童区, 健身房, 游泳池, 淋浴, 洗衣房, 包间, 包厢, 外卖, 堂食, 雨伞, 轮椅, 医药箱
  急救, 微波炉, 打印, 阅览, 自习, 吸烟区, 餐厅, 便利店, 加油, 洗车
`);
