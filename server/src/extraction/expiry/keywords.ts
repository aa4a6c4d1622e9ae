import { defineLabels } from '../text/assignLabels';
import { parseKeywordList } from '../text/keywordList';

export const EXPIRY_LABELS = defineLabels(
  {
    useBy: `use by, used by, use before, use or freeze by, freeze by, consume by, consume before, eat by, enjoy by,
      drink by, fresh until, good thru, good through, u/b, 此日期前食用, 前食用, 前饮用, 前使用, 消费期限`,
    bestBefore: `best before, best before end, best by, best if used by, best if used before, best when used by, best used by,
      better if used by, guaranteed fresh, bb, bbe, bbd, b.b, b.b.e, bb/ma, meilleur avant, a consommer, haltbar bis, consumir, consumarsi,
      best, before, 最佳食用, 此日期前最佳, 赏味`,
    expires: `exp, expiry, expires, expire, expiration, exp date, expiry date, exp dt, expdate, discard after, discard by, do not use after,
      use within, refills expire, 有效期, 有效期至, 有效日期, 有效期限, 保质期, 保质期至, 保存期限, 到期, 失效, 过期, 限用日期, 截止日期`,
    sellBy: 'sell by, sell thru, display until',
    produced: `mfg, mfd, mfg date, mfg dt, mfd on, manufactured, manufacture, manufacturing, date of manufacture, prod, pro, prd,
      production, produced, pkd, packed, pack date, packing, packaging, packaged, baked on, made on, roasted,
      生产日期, 生产日期/批号, 生产日期及批号, 生产, 制造日期, 包装日期, 灌装日期, 分装日期, 制作日期, 出厂日期`,
    ignored:
      'lot, lot no, batch, batch no, b.no, mrp, rs, filled, date filled, dispensed, disp, dob, 批号, 生产批号',
  },
  '前食用, 前饮用, 前使用, 到期, 过期',
);

export const SHELF_LIFE_LABELS = parseKeywordList(`
  shelf life, best before, best within, use by, use before, use within, consume within, expiry,
  保质期, 质期, 保质日期, 保存期, 保存期限, 有效期, 赏味期
`);

/** A scale label prints the unit in the caption: "保质期(天) 3". */
export const SHELF_DAYS_LABELS = ['保质期(天)', '保质天数'];

/** A period that counts from opening is not the shelf life. */
export const AFTER_OPENING_KEYWORDS = parseKeywordList('opening, opened, open, 开封, 开启, 开盖, 开袋');

export const BATCH_CAPTIONS = parseKeywordList('batch no, batch number, b.no, control no');

/** Things that expire but are neither food nor medicine. */
export const NON_PERISHABLE_KEYWORDS = parseKeywordList(`
  visa, mastercard, debit, credit card, cardholder, valid thru, passport, licence holder, driver license, driving licence,
  date of birth, membership, coupon, voucher, offer, promo, discount, certificate, inspection, insurance, registration, extinguisher,
  gift card, subscription, password, verification, permit, policy, warranty,
  ticket, meter, kwh, serial, parking, receipt, invoice, subtotal, cashier, parcel, locker, 身份证, 驾驶证, 护照, 会员, 优惠券, 验证码, 发票, 收银, 取件, 营业执照
`);
