import { parseKeywordList } from '../text/keywordList';

/** Labels that name a pickup code wherever they appear. */
export const SPECIFIC_CODE_LABELS = parseKeywordList(`
  pickup code, pickup pin, pickup number, pickup no, pickup id, collection code, collection pin, collect code
  locker code, locker pin, parcel code, package code, retrieval code, shelf code, shelf number
  取件码, 取货码, 提货码, 提件码, 自提码, 自取码, 开箱码, 开柜码, 取包码, 取餐码, 取餐号, 取件号, 取货号, 提货号
  取件编号, 取货编号, 取件编码, 取货编码, 取件密码, 取货密码, 开箱密码, 开柜密码, 取件验证码, 提货验证码, 取件代码
`);

/** Labels that name a pickup code only on a page about collecting a parcel. */
export const GENERIC_CODE_LABELS = parseKeywordList(`
  code, pin, passcode, password, otp, access code, collection number, collection reference, collection ref
  collection id, enter, key in, type in, quote, shelf
  凭, 憑, 凭码, 请用, 使用, 输入, 出示, 验证码, 密码, 领取码, 提取码, 货架号, 货位号, 货架码, 货位, 货号, 编号, 编码
`);

/** Labels of the number on a missed-delivery card, which stands in for a code when the card has none. */
export const CARD_NUMBER_LABELS = parseKeywordList(`
  card number, card no, card id, card ref, notice number, notice no, infonotice, door tag, reference, ref, 通知单号
`);

/** Labels of numbers that are never a pickup code. Each outranks a code label that it contains. */
export const OTHER_NUMBER_LABELS = parseKeywordList(`
  order, order code, order reference, order ref, tracking, tracking code, tracking reference, tracking ref
  parcel number, consignment, article, waybill, barcode, phone, tel, call, postcode, postal code, zip code, zip
  area code, promo code, discount code, voucher code, coupon code, offer code, sort code, gate code, door code
  building code, item code, product code, batch code, error code, auth code, bank code
  ticket collection reference, ticket collection code, booking reference, booking code
  运单号, 订单号, 单号, 订单编号, 运单编号, 快递编号, 尾号, 电话, 手机, 邮编, 邮政编码, 寄件码, 取票码, 凭证, 柜机编号
`);

export const PARCEL_WORDS = parseKeywordList(`
  parcel, parcels, package, locker, delivery, your order, your item, shipment, courier, post office, we missed you
  something for you, click & collect, click and collect, curbside
  包裹, 快递, 快件, 驿站, 取件, 取货, 提货, 自提, 代收, 丰巢, 号柜, 邮件, 货架, 待取
`);

export const COLLECTION_WORDS = parseKeywordList(`
  collect, pickup, picked up, locker, waiting, retrieve, held at, holding, missed you, access point
  package room, parcel room, mail room, kiosk, is ready, parcelshop, hub, counter, compartment, post office
  来拿, 放在, 驿站, 代收
  取件, 取货, 提货, 自提, 领取, 来取, 取您, 取你, 取包, 取快, 取尾, 取运, 取走, 速取, 自取, 待取, 已到, 柜, 货架
`);

export const MISSED_DELIVERY_PHRASES = parseKeywordList(`
  missed you, something for you, you were out, attempted, tried to deliver, unable to deliver, could not deliver
  couldn't deliver, collect from, collect it, collect your, awaiting collection, ready for collection, ready to collect
  ready for pickup, 通知单, 未妥投
`);

/** Words of bills and tickets, which print codes and may also mention a delivery or a counter. */
export const OTHER_DOCUMENT_WORDS = parseKeywordList(`
  invoice, amount due, due date, account number, boarding, 发票, 账单, 缴费, 取票, 登机
`);

export const LOGIN_WORDS = parseKeywordList(`
  login, logging in, sign in, signing in, verify your, reset your, two-factor, authentication
  登录, 登入, 注册, 绑定, 身份验证, 重置密码, 修改密码, 支付验证
`);

export const COLLECTED_PHRASES = parseKeywordList(`
  has been collected, have been collected, was collected, has been picked up, was picked up, you picked up
  you collected, thanks for collecting, thank you for collecting, thanks for picking up
  已签收, 已被签收, 已取出, 已被取, 已取走, 已取件, 取件成功, 已领取, 已完成取件, 已凭, 已使用取件码
`);
