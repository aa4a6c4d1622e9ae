/** The names of each weekday, from Sunday. A longer name comes before its prefix. */
export const WEEKDAY_NAMES = [
  ['sunday', 'sun', '周日', '周天'],
  ['monday', 'mon', '周一'],
  ['tuesday', 'tues', 'tue', '周二'],
  ['wednesday', 'wed', '周三'],
  ['thursday', 'thurs', 'thur', 'thu', '周四'],
  ['friday', 'fri', '周五'],
  ['saturday', 'sat', '周六'],
];

/** Spellings that are replaced, in this order, before the text is parsed. */
export const SYNONYMS: [RegExp, string][] = [
  [/[‐-―−~〜至到]|\b(?:to|till?|until|through|thru)\b/g, '-'],
  [/[、&和]|\band\b/g, ','],
  [/星期|礼拜/g, '周'],
  [/daily|every day|每天|每日/g, 'mon-sun'],
  [/weekdays|工作日/g, 'mon-fri'],
  [/weekends?|周末/g, 'sat-sun'],
  [/days\b/g, 'day'],
  [/([ap])\.m\b\.?/g, '$1m'],
  [/(?:12 ?)?(?:noon|midday)/g, '12pm'],
  [/(?:12 ?)?midnight/g, '12am'],
  [/休息|闭馆|闭店|不营业/g, 'closed'],
  [/(?:open )?24 hours|全天|24 ?小时/g, '00:00-24:00'],
];
