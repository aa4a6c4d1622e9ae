import { itReads } from '../../__tests__/itReads';

itReads(
  'a blister strip',
  'en-IN',
  `
  Paracetamol Tablets IP
  B.No.PT2291 MFG.10/2026 EXP.09/2028`,
  { title: 'Expires: Paracetamol Tablets', date: '2028-09-30', category: 'medicine' },
);

itReads(
  'a month name and a short year',
  'en-IN',
  `
  Cetirizine Tablets
  MFD.SEP.26   EXP.AUG.28`,
  { date: '2028-08-31' },
);

itReads(
  'a short year before a tablet count',
  'en-IN',
  `
  Pantoprazole Tablets
  EXP.DT.01/29.15 TABS`,
  { date: '2029-01-31' },
);

itReads(
  'a US carton',
  'en-US',
  `
  Ibuprofen 200 mg
  LOT 4KE1187   EXP 04/28`,
  { title: 'Expires: Ibuprofen 200 mg', date: '2028-04-30' },
);

itReads(
  'a year-first month',
  'en-US',
  `
  Allergy Relief Tablets
  EXP 2028-11`,
  { date: '2028-11-30' },
);

itReads(
  'a British carton with stacked labels and no separator, flagged',
  'en-GB',
  `
  Loratadine 10mg Tablets
  BN      EXP
  K4471   06 2029`,
  { date: '2029-06-30', uncertainFields: ['date'] },
);

itReads('a stamp alone by its form, flagged', 'en-GB', 'LOT A7731 EXP 05/2028', {
  date: '2028-05-31',
  category: 'medicine',
  uncertainFields: ['category'],
});

itReads(
  'the expiry of a when-required medicine',
  'en-US',
  `
  Ondansetron 4 mg
  Take 1 tablet every 8 hours as needed for nausea
  Filled 03/02/2027   Discard after 03/02/2028`,
  { date: '2028-03-02', repeat: 'none', time: undefined },
);

itReads(
  'the expiry of a medicine with a dosing range',
  'en-GB',
  `
  Paracetamol 500mg
  Take 2 tablets every 4-6 hours
  EXP 02/2029`,
  { date: '2029-02-28', repeat: 'none' },
);

itReads(
  'a Chinese carton',
  'zh-CN',
  `
  布洛芬缓释胶囊
  【产品批号】261104
  【生产日期】2026.11.08
  【有效期至】2028.10`,
  { title: '布洛芬缓释胶囊到期', date: '2028-10-31', category: 'medicine' },
);

itReads(
  'a Chinese production date plus validity',
  'zh-CN',
  `
  板蓝根颗粒   国药准字Z44023485
  生产日期:20261214   有效期:24个月`,
  { date: '2028-12-14', category: 'medicine' },
);

itReads(
  'a compact Chinese month',
  'zh-CN',
  `
  红霉素软膏   外用药
  有效期至 202903`,
  { date: '2029-03-31' },
);

itReads(
  'the expiry of a strip whose warning says "daily"',
  'en-IN',
  'Paracetamol Tablets\nTaking more than daily dose may cause liver damage\nEXP.07/2028',
  { date: '2028-07-31', repeat: 'none' },
);

itReads(
  'the expiry of a brand named after a time of day',
  'en-GB',
  'Cold Relief Night Capsules\nEXP 07/2028',
  { date: '2028-07-31', repeat: 'none' },
);
