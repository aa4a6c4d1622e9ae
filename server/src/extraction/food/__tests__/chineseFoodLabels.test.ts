import { itReads } from '../../__tests__/itReads';

itReads(
  'a production date plus months',
  'zh-CN',
  `
  产品名称:纯牛奶
  生产日期:2027年02月20日
  保质期:6个月`,
  { title: '纯牛奶到期', date: '2027-08-20', category: 'food' },
);

itReads(
  'a compact production stamp away from its label',
  'zh-CN',
  `
  # 苏打饼干
  生产日期:见包装喷码
  保质期:9个月
  20270115 A3`,
  { date: '2027-10-15' },
);

itReads(
  'days that cross a month',
  'zh-CN',
  `
  # 原味酸奶
  保质期   21天
  生产日期   2027/03/08 06:12`,
  { date: '2027-03-29' },
);

itReads(
  'a shelf life in Chinese numerals',
  'zh-CN',
  `
  # 生抽酱油
  保质期:十八个月   生产日期:2026.12.05`,
  { date: '2028-06-05' },
);

itReads(
  'half a year',
  'zh-CN',
  `
  配料:小麦粉   保质期:半年
  生产日期 2027-01-31`,
  { date: '2027-07-31' },
);

itReads(
  'a printed expiry, not a computed one',
  'zh-CN',
  `
  # 全麦吐司
  生产日期:2027.03.09   保质期:5天
  保质期至:2027.03.13`,
  { date: '2027-03-13' },
);

itReads(
  'a label that follows its date',
  'zh-CN',
  `
  # 鸡肉三明治
  请于2027年3月12日前食用`,
  { date: '2027-03-12' },
);

itReads(
  'one shelf life for each temperature, flagged',
  'zh-CN',
  `
  # 鲜肉水饺
  生产日期:20270309
  冷藏保质期:3天
  冷冻保质期:90天`,
  { date: '2027-03-12', uncertainFields: ['date'] },
);

itReads(
  'a Taiwanese label',
  'zh-TW',
  `
  品名:鮮乳
  保存期限:13天
  有效日期:2027.03.21`,
  { date: '2027-03-21' },
);

itReads(
  'a scale label with the unit in its caption',
  'zh-CN',
  '包装日期     保质期(天)   单价\n2027-03-09   3            9.80',
  { date: '2027-03-12', category: 'food' },
);

itReads(
  'a food whose name has the character for medicine',
  'zh-CN',
  '山药脆片\n生产日期/批号:20270109A1   保质期 12个月',
  { date: '2028-01-09', category: 'food' },
);
