import { CARDINAL_WORDS_PATTERN, parseNumber } from '@snapdue/common/numberWords';
import type { Duration } from 'date-fns';
import type { TextPage } from '../../ocr/TextLine';
import { CHINESE_NUMBER_PATTERN, parseChineseNumber } from '../dates/parseChineseNumber';
import { repairConfusions } from '../dates/repairConfusions';
import { hasKeyword } from '../text/keywords';
import { findLabelledValues } from '../text/labelledValues';
import { AFTER_OPENING_KEYWORDS, SHELF_DAYS_LABELS, SHELF_LIFE_LABELS } from './keywords';

const UNITS: [RegExp, keyof Duration][] = [
  [/^(?:day|天|日)/i, 'days'],
  [/^(?:week|周|週)/i, 'weeks'],
  [/month|月/i, 'months'],
  [/year|年/i, 'years'],
];
// "12个月", "nine months"; not the "2027年" or "3月" of a date
const PERIOD = new RegExp(
  `(?<![\\d年月])(?:(?<count>${CHINESE_NUMBER_PATTERN})|(?<words>${CARDINAL_WORDS_PATTERN})|半) ?` +
    '(?<unit>days?|weeks?|months?|years?|天|日|周|週|[个個]月|(?:月|年)(?! ?\\d))',
  'i',
);
const MAX_YEARS = 10;

/** Parses the first period of days, weeks, months or years in `text`. */
export function parsePeriod(text: string): Duration | undefined {
  const groups = PERIOD.exec(repairConfusions(text))?.groups;
  const unit = UNITS.find(([pattern]) => pattern.test(groups?.unit ?? ''))?.[1];
  if (!groups || !unit) return undefined;
  if (!groups.count && !groups.words) return unit === 'years' ? { months: 6 } : { days: 15 };
  const count = groups.count
    ? parseChineseNumber(groups.count)
    : parseNumber((groups.words ?? '').toLowerCase());
  return count && count > 0 && (unit !== 'years' || count <= MAX_YEARS) ? { [unit]: count } : undefined;
}

/** Lists the printed shelf lives; a packet may state one for each storage temperature. */
export function findShelfLives(page: TextPage): Duration[] {
  const dayCounts = findLabelledValues(page, SHELF_DAYS_LABELS, (text) => /^\W*(\d{1,3})$/.exec(text)?.[1]);
  if (dayCounts.length > 0) return dayCounts.map(({ value }) => ({ days: Number(value) }));
  return findLabelledValues(page, SHELF_LIFE_LABELS, (text) => {
    const [clause = ''] = text.split(/[。;]|\. /);
    return hasKeyword(clause, AFTER_OPENING_KEYWORDS) ? undefined : parsePeriod(clause);
  })
    .filter(({ line }) => !/^(?:once|after) open|^开/i.test(line.text))
    .map(({ value }) => value);
}
