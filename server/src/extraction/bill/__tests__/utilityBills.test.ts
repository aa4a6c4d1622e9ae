import { itReads } from '../../__tests__/itReads';

itReads(
  'a US electricity bill',
  'en-US',
  `
  # Pacific Power       Statement Date: 03/05/2027
  Account No: 4471-22   Due Date: 03/26/2027
  Previous balance      $131.02
  Payment received 02/20/2027   -$131.02
  Total amount due      $142.18`,
  { title: 'Pay Pacific Power $142.18', date: '2027-03-26', time: undefined, category: 'bill' },
);

itReads(
  'a payment stub with a header row',
  'en-US',
  `
  CITY WATER
  Account number   Bill date    Due date     Amount due
  88120-4          03/08/2027   04/01/2027   $58.40`,
  { title: 'Pay City Water $58.40', date: '2027-04-01' },
);

itReads(
  'the due date, not the late-fee date',
  'en-US',
  `
  Metro Gas bill
  Amount due after 03/23/2027   $96.10
  Amount due by 03/22/2027      $91.52`,
  { date: '2027-03-22' },
);

itReads(
  'a request in a sentence',
  'en-GB',
  `
  # Thames Water
  Bill date 8 March 2027
  Billing period 1 Dec 2026 to 28 Feb 2027
  Please pay £86.40 by 29 March 2027`,
  { title: 'Pay Thames Water £86.40', date: '2027-03-29' },
);

itReads(
  'a direct debit',
  'en-GB',
  `
  # Octo Energy
  Your bill, 6 March 2027
  We will collect £112.00 by Direct Debit on or
  around 1 April 2027.`,
  { date: '2027-04-01' },
);

itReads(
  'an Australian bill with stacked boxes',
  'en-AU',
  `
  # Origin Energy
  Issue date     DUE DATE
  9 Mar 27       6 Apr 27
                 AMOUNT DUE
                 $412.77`,
  { title: 'Pay Origin Energy $412.77', date: '2027-04-06' },
);

itReads(
  'the next instalment',
  'en-GB',
  `
  Leeds City Council   Council tax bill
  Due 01/02/2027   148.00
  Due 01/03/2027   148.00
  Due 01/04/2027   148.00`,
  { date: '2027-04-01' },
);

itReads(
  'a card statement',
  'en-US',
  `
  Summit Bank
  Statement closing date 03/05/27
  Minimum payment   $35.00
  New balance       $1,204.75
  Payment due date  04/02/27`,
  { title: 'Pay Summit Bank $1,204.75', date: '2027-04-02' },
);

itReads('a text message', 'en-US', 'Your wireless bill of $74.99 is due on Mar 18.', {
  date: '2027-03-18',
  category: 'bill',
});

itReads(
  'an overdue bill',
  'en-US',
  `
  Valley Electric   Final notice
  Amount due $210.00   Due date March 1, 2027`,
  { date: '2027-03-01' },
);

itReads(
  'a Chinese electricity notice',
  'zh-CN',
  `
  国网江苏省电力公司
  电费通知单   户号:3201558841
  抄表日期:2027-03-01
  应缴金额:186.50元
  缴费截止日期:2027-03-25`,
  { title: '缴费：国网江苏省电力公司 186.50元', date: '2027-03-25' },
);

itReads(
  'a Chinese message',
  'zh-CN',
  `
  【深圳燃气】您2月燃气费92.40元,请于3月
  20日前缴纳,逾期将产生违约金。`,
  { title: '缴费：深圳燃气 92.40元', date: '2027-03-20' },
);

itReads(
  'a Chinese card statement',
  'zh-CN',
  `
  招商银行信用卡账单
  账单日        最后还款日    本期应还
  2027/03/09    2027/03/28    ¥3,280.15`,
  { date: '2027-03-28' },
);

itReads(
  'a Taiwanese water bill',
  'zh-TW',
  `
  台灣自來水公司 水費通知單
  繳費期限 116/03/21   應繳總金額 428元`,
  { date: '2027-03-21' },
);

itReads(
  'a payee that starts the heading',
  'zh-CN',
  '江北自来水公司水费通知单\n应缴水费:46.20元\n缴费期限:2027年3月30日',
  { title: '缴费：江北自来水公司 46.20元' },
);
