import { getRegion } from '../text/formatText';
import { parseKeywordList } from '../text/keywordList';
import { hasKeyword } from '../text/keywords';
import type { DateMatch } from './findDates';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU'];
const YEAR_FIRST_REGIONS = ['CN', 'TW', 'JP', 'KR', 'HU', 'LT', 'MN'];
/** Regions where several orders are in everyday use. */
const MIXED_ORDER_REGIONS = ['CA'];

const PRINTED_FORMATS: [DateOrder, readonly string[]][] = [
  ['ymd', parseKeywordList('yy/mm/dd, yyyy/mm/dd, 年/月/日')],
  ['mdy', parseKeywordList('mm/dd/yy, mm/dd/yyyy, month/day/year, 月/日/年')],
  ['dmy', parseKeywordList('dd/mm/yy, dd/mm/yyyy, day/month/year, 日/月/年')],
];
/** Terms that only the documents of day-first countries print. */
const DAY_FIRST_TERMS = parseKeywordList('sort code, vat reg, abn, bpay, gstin, fssai, nhs, national rail');

function getLocaleOrder(locale: string): DateOrder | undefined {
  const region = getRegion(locale);
  if (region === undefined) return /^(?:zh|ja|ko)\b/i.test(locale) ? 'ymd' : undefined;
  if (MIXED_ORDER_REGIONS.includes(region)) return undefined;
  if (YEAR_FIRST_REGIONS.includes(region)) return 'ymd';
  return MONTH_FIRST_REGIONS.includes(region) ? 'mdy' : 'dmy';
}

/** The order that the page's unambiguous numeric dates agree on, such as `dmy` for 26/02/2027. */
function getProvenOrder(dates: DateMatch[], captureYear: number): DateOrder | undefined {
  const orders = dates
    .filter(({ certainty, hasMonthName }) => certainty === 'certain' && !hasMonthName)
    .map(({ readings }) => readings.filter(({ year = captureYear }) => Math.abs(year - captureYear) <= 5))
    .flatMap((readings) => (readings.length === 1 ? readings.map(({ order }) => order) : []));
  const isDayFirst = orders.includes('dmy');
  if (isDayFirst === orders.includes('mdy')) return undefined;
  return isDayFirst ? 'dmy' : 'mdy';
}

/** Settles the order of day and month by the document's own evidence, then by `locale`. */
export function getDateOrder(
  pageText: string,
  dates: DateMatch[],
  { locale, captureYear }: { locale: string; captureYear: number },
): DateOrder | undefined {
  return (
    getProvenOrder(dates, captureYear) ??
    PRINTED_FORMATS.find(([, keywords]) => hasKeyword(pageText, keywords))?.[0] ??
    (hasKeyword(pageText, DAY_FIRST_TERMS) ? 'dmy' : getLocaleOrder(locale))
  );
}
