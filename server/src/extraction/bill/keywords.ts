import { defineLabels } from '../text/assignLabels';
import { parseKeywordList } from '../text/keywordList';

export const BILL_KEYWORDS = parseKeywordList(`
  invoice, bill, billing, statement, amount due, balance, total due, payment, account number, account no, remit, payable,
  subtotal, charges, kwh, direct debit, autopay, council tax, premium, rent, tuition, penalty, fine, bpay,
  owe, meter number, service address,
  账单, 缴费, 交费, 缴款, 应缴, 应付, 应还, 还款, 电费, 水费, 燃气, 物业, 话费, 户号, 金额, 违约金, 滞纳金, 付款
`);

export const DATE_LABELS = defineLabels(
  {
    due: `due, due date, date due, due on, due by, payment due, payment due date, pay by, pay by date, pay this by, amount by, pay on, 最后付款, 付款截止, 支付截止,
      pay before, paid by,
      payable by, payable on, please pay, pay on or before, on or before, no later than, last date, deadline, payment date due,
      received by, reach us by, to pay by, 缴费截止, 交费截止, 截止日期, 截止日, 截止时间, 缴费期限, 缴款期限, 付款期限, 缴纳期限, 最后还款日,
      到期还款日, 还款日, 最迟缴费, 最后缴费, 到期日, 限缴日期, 请于, 请在, 请您于, 请您在, 前缴, 前交, 前还, 前支付`,
    collected: `direct debit, collected on, collect, debited, will be taken, take your payment, on or around, on or after,
      autopay, auto pay, will be charged, drafted, withdrawn, payment date, 扣款日, 扣费日`,
    issued: `invoice date, date of invoice, bill date, billing date, statement date, issue date, date of issue, issued,
      date issued, tax point, dated, date mailed, 账单日, 开票日期, 出账日期, 通知日期, 打印日期, 发单日期`,
    ignored: `period, from, to, reading, read date, next read, previous, last payment, received, due after, paid after, past due,
      change due, order date, ship date, delivery date, service date, closing date, 周期, 抄表, 上期`,
    generic: 'date, 日期',
  },
  '前缴, 前交, 前还, 前支付',
);

export const AMOUNT_LABELS = defineLabels({
  due: `amount due, total due, balance due, total amount due, amount payable, total payable, amount to pay, total to pay,
    please pay, you owe, new balance, statement balance, amount owing, bill of, payment of, bill is, 应缴, 应交, 应付, 应还, 应收,
    本期应还, 账单金额, 欠费`,
  total: 'total, grand total, invoice total, total amount, amount, balance, 合计, 总计, 总金额, 金额',
  ignored: `subtotal, sub total, previous balance, last bill, past due, minimum payment, minimum due, tax, vat, gst,
    late fee, due after, amount paid, payment received, 最低还款, 上期, 违约金`,
});

/** A whole line of this text says that the bill is settled. */
export const PAID_STATUS =
  /^(?:status:? ?)?(?:paid|paid in full|paid with thanks|已支付|已付款|已缴费|已缴清|已结清|(?:缴费|支付|还款)成功)[.!]?$/i;

/** The statuses that invoices also print as the caption of an amount. */
export const PAID_CAPTION = /^(?:paid|已支付|已付款|已缴费)$/i;

/** The receipt for an invoice repeats its due date. A bill's tear-off receipt is never at its top. */
export const RECEIPT_HEADING = /^(?:.*\n)?(?:payment )?receipt(?:\n|$)/i;

export const PAYEE_LABELS = parseKeywordList(
  'payable to, pay to, remit to, payee, 收款单位, 收费单位, 缴费单位, 收款方',
);

export const COMPANY_KEYWORDS = parseKeywordList(`
  ltd, limited, inc, llc, plc, pty, corp, company, energy, electric, power, gas, water, utilities, telecom, mobile, wireless,
  broadband, bank, insurance, council, 公司, 电网, 电力, 供电, 水务, 自来水, 燃气集团, 银行, 移动, 联通, 电信
`);

/** Lines with these words are not the payee's name. */
export const BILL_BOILERPLATE = parseKeywordList(`
  invoice, bill, billed, statement, account, total, amount, balance, due, date, payment, logo, page, from, to, description,
  your, tax, qty, summary, charges, usage, customer, dear, hello, notice, terms, bank details, name of bank, address, phone,
  账单, 通知, 缴费, 金额, 户名, 地址
`);

export const RECIPIENT_LABELS = parseKeywordList(
  'bill to, billed to, ship to, sold to, invoice to, customer',
);
